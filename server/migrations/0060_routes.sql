-- Web Mercator metres. The projection is conformal, so within 50 km its distances rank routes as
-- true ones do to within 1%, and an index on `point` orders by them without a recheck.
-- Rounding to 1e-9 degrees stops a denormal argument from raising an underflow error.
CREATE FUNCTION project_to_mercator(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN point(
  6371008.8 * radians(round(lng * 1e9) / 1e9),
  6371008.8 * asinh(tan(radians(round(lat * 1e9) / 1e9))));

-- ST_LineFromEncodedPolyline drops repeated points, which shifts the segment starts, and adds up
-- steps in single precision, which drifts by metres. Either can move a line into a privacy zone.
CREATE FUNCTION decode_polyline(polyline text) RETURNS public.geometry[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  bytes CONSTANT bytea := convert_to(polyline, 'UTF8');
  points public.geometry[] := '{}';
  lat integer := 0;
  lng integer := 0;
  is_lat boolean := true;
  chunk integer;
  bits integer := 0;
  shift integer := 0;
BEGIN
  FOR byte_index IN 0 .. length(bytes) - 1 LOOP
    chunk := get_byte(bytes, byte_index) - 63;
    bits := bits | ((chunk & 31) << shift);
    shift := shift + 5;
    CONTINUE WHEN chunk >= 32;
    -- The lowest bit is the sign of the step.
    IF is_lat THEN
      lat := lat + ((bits >> 1) # -(bits & 1));
    ELSE
      lng := lng + ((bits >> 1) # -(bits & 1));
      points := array_append(points, public.ST_Point(lng / 1e5::float8, lat / 1e5::float8, 4326));
    END IF;
    is_lat := NOT is_lat;
    bits := 0;
    shift := 0;
  END LOOP;
  RETURN points;
END $$;

-- Returns {polyline, segmentStarts} with at most 64 points, which bounds the size of a list page.
CREATE FUNCTION simplify_track(polyline text, segment_starts integer[]) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  max_point_count CONSTANT integer := 64;
  points public.geometry[] := public.decode_polyline(polyline);
  -- In degrees; about 1 m.
  tolerance double precision := 0.00001;
  segments public.geometry;
  outline public.geometry;
BEGIN
  IF cardinality(points) <= max_point_count THEN
    RETURN jsonb_build_object('polyline', polyline, 'segmentStarts', segment_starts);
  END IF;

  SELECT public.ST_Collect(line ORDER BY segment_number) INTO segments FROM (
    SELECT segment_number, public.ST_MakeLine(points[start + 1 : next_start]) AS line
    FROM unnest(segment_starts, segment_starts[2:] || cardinality(points))
      WITH ORDINALITY AS bounds (start, next_start, segment_number)
  ) AS lines;
  -- The tolerance is bounded because a segment keeps both of its ends.
  LOOP
    outline := public.ST_Simplify(segments, tolerance, true);
    EXIT WHEN public.ST_NPoints(outline) <= max_point_count OR tolerance > 0.1;
    tolerance := tolerance * 1.5;
  END LOOP;

  RETURN (
    SELECT jsonb_build_object(
      'polyline', public.ST_AsEncodedPolyline(public.ST_MakeLine(geom ORDER BY ordinality)),
      'segmentStarts', jsonb_agg(ordinality - 1 ORDER BY ordinality) FILTER (WHERE path[2] = 1))
    FROM public.ST_DumpPoints(outline) WITH ORDINALITY);
END $$;

CREATE TABLE routes (
  id uuid PRIMARY KEY,
  -- Null is "Former member".
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  source_walk_id uuid UNIQUE REFERENCES walks ON DELETE SET NULL,
  name text NOT NULL,
  area_name text NOT NULL,
  -- Without full stops and apostrophes, so that "st marys" matches "St. Mary's".
  search_text text NOT NULL GENERATED ALWAYS AS (
    translate(normalize_search_text(name || ' ' || area_name), '.''', '')
  ) STORED,
  -- The masked track and its first point. A route never stores what others may not see.
  -- When a new home location masks all of it, the track is empty and the start is (0, 0).
  polyline text NOT NULL,
  segment_starts integer[] NOT NULL,
  outline jsonb NOT NULL GENERATED ALWAYS AS (simplify_track(polyline, segment_starts)) STORED,
  start_lat double precision NOT NULL,
  start_lng double precision NOT NULL,
  start_position point NOT NULL
    GENERATED ALWAYS AS (project_to_mercator(start_lat, start_lng)) STORED,
  is_start_public boolean NOT NULL DEFAULT false,
  is_end_public boolean NOT NULL DEFAULT false,
  is_partly_hidden boolean NOT NULL DEFAULT false,
  distance_m integer NOT NULL,
  -- What others see and filter on: the exact figure would give the length of the masked parts.
  shared_distance_m integer NOT NULL GENERATED ALWAYS AS ((distance_m + 50) / 100 * 100) STORED,
  elevation_gain_m integer,
  difficulty difficulty NOT NULL,
  surface surface NOT NULL,
  buggy_friendly boolean NOT NULL,
  step_free boolean NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  rating_avg double precision NOT NULL DEFAULT 0,
  review_count integer NOT NULL DEFAULT 0,
  tag_counts jsonb NOT NULL DEFAULT '{}',
  has_buggy_badge boolean NOT NULL GENERATED ALWAYS AS (
    buggy_friendly OR coalesce((tag_counts ->> 'buggy-friendly')::integer, 0) >= 3
  ) STORED,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX routes_search_text_index ON routes USING gin (search_text gin_trgm_ops);
CREATE INDEX routes_owner_index ON routes (owner_id);

ALTER TABLE walks ADD FOREIGN KEY (route_id) REFERENCES routes ON DELETE SET NULL;

CREATE TRIGGER sync_media_attachments AFTER INSERT OR UPDATE OF photo_ids OR DELETE ON routes
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments();

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  -- Null is "Former member".
  author_id uuid REFERENCES users ON DELETE SET NULL,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  tags text[] NOT NULL DEFAULT '{}',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, route_id)
);
CREATE INDEX reviews_route_index ON reviews (route_id, created_at DESC, id DESC);
CREATE INDEX reviews_with_photos_index ON reviews (route_id, created_at DESC, id DESC)
  WHERE photo_ids <> '{}';

CREATE TRIGGER sync_media_attachments AFTER INSERT OR UPDATE OF photo_ids OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments();

-- A deleted account's reviews remain and count; a hidden account's do not.
CREATE FUNCTION refresh_route_ratings(route_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM routes WHERE id = ANY (route_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE routes SET (rating_avg, review_count, tag_counts) = (
    WITH counted AS (
      SELECT reviews.id, rating, tags FROM reviews
      WHERE route_id = routes.id AND NOT reviews.hidden
        AND NOT EXISTS (
          SELECT FROM users WHERE users.id = author_id AND NOT is_active AND users.hidden)
    ), tag_totals AS (
      SELECT tag, count(DISTINCT id) AS total FROM counted, unnest(tags) AS tag GROUP BY tag
    )
    SELECT
      coalesce(avg(rating), 0),
      count(*),
      (SELECT coalesce(jsonb_object_agg(tag, total), '{}') FROM tag_totals)
    FROM counted
  )
  WHERE id = ANY (route_ids);
END $$;

CALL create_aggregate_triggers('reviews', 'route_id', 'author_id', 'refresh_route_ratings');

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, route_id)
);
CREATE INDEX favourites_route_index ON favourites (route_id);
CREATE INDEX favourites_user_index ON favourites (user_id, created_at DESC, route_id DESC);
