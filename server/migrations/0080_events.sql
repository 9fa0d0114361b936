-- The API's status is derived from cancelled_at, starts_at and duration_min, so it is never stale.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  starts_at timestamptz(3) NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  -- The meeting point's IANA time zone.
  time_zone text NOT NULL DEFAULT 'Europe/London',
  meet_lat double precision NOT NULL,
  meet_lng double precision NOT NULL,
  meet_point geography(Point) NOT NULL
    GENERATED ALWAYS AS (ST_Point(meet_lng, meet_lat, 4326)::geography) STORED,
  meet_label text NOT NULL,
  route_id uuid REFERENCES routes ON DELETE SET NULL,
  -- Null is unlimited.
  capacity integer CHECK (capacity BETWEEN 2 AND 50),
  going_count integer NOT NULL DEFAULT 0,
  cancelled_at timestamptz(3),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX events_meet_point_index ON events USING gist (meet_point, starts_at) WHERE NOT hidden;
CREATE INDEX events_start_index ON events (starts_at, id) WHERE NOT hidden;
CREATE INDEX events_host_index ON events (host_id);
CREATE INDEX events_route_index ON events (route_id) WHERE route_id IS NOT NULL;

CREATE FUNCTION is_event_active(event events) RETURNS boolean LANGUAGE sql STABLE
RETURN event.cancelled_at IS NULL
  AND event.starts_at + make_interval(mins => event.duration_min) > now();

CREATE TABLE attendance (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX attendance_user_index ON attendance (user_id);

-- Users whom the host removed, and who therefore cannot join again.
CREATE TABLE attendance_removals (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX attendance_removals_user_index ON attendance_removals (user_id);

CREATE FUNCTION refresh_going_counts(event_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM events WHERE id = ANY (event_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE events SET going_count = (
    SELECT count(*) FROM attendance JOIN users ON users.id = attendance.user_id
    WHERE event_id = events.id AND users.is_active
  )
  WHERE id = ANY (event_ids);
END $$;

CALL create_aggregate_triggers('attendance', 'event_id', 'user_id', 'refresh_going_counts');
