CREATE TYPE report_target_type AS ENUM ('post', 'comment', 'review', 'event', 'user', 'route');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  reason text NOT NULL,
  resolved_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_target_index ON reports (target_type, target_id);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
