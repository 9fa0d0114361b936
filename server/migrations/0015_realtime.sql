-- Socket.IO's PostgreSQL adapter passes messages too large for NOTIFY through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
