CREATE TYPE difficulty AS ENUM ('easy', 'moderate', 'hard');
CREATE TYPE surface AS ENUM ('paved', 'gravel', 'grass', 'mixed');
CREATE TYPE walk_visibility AS ENUM ('private', 'public');

-- Only saved walks reach the server; the other states exist on the phone.
CREATE TABLE walks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  note text,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  moving_seconds integer NOT NULL,
  distance_m double precision NOT NULL,
  elevation_gain_m integer,
  -- The whole track, for the owner only.
  polyline text NOT NULL,
  segment_starts integer[] NOT NULL,
  -- Per point, for GPX export: seconds since started_at, and metres. Empty when unknown.
  time_offsets_seconds jsonb NOT NULL DEFAULT '[]',
  altitudes_m jsonb NOT NULL DEFAULT '[]',
  -- The ends that cropping removed, as {lat, lng}. Masking still protects them.
  uncropped_start jsonb,
  uncropped_end jsonb,
  -- What maskTrack lets others see.
  visible_polyline text NOT NULL DEFAULT '',
  visible_segment_starts integer[] NOT NULL DEFAULT '{}',
  difficulty difficulty,
  surface surface,
  buggy_friendly boolean,
  step_free boolean,
  -- The route that was followed.
  route_id uuid,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  visibility walk_visibility NOT NULL DEFAULT 'private',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX walks_owner_index ON walks (owner_id, started_at DESC, id DESC);
CREATE INDEX walks_route_index ON walks (route_id) WHERE route_id IS NOT NULL;

CREATE TRIGGER sync_media_attachments AFTER INSERT OR UPDATE OF photo_ids OR DELETE ON walks
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments();
