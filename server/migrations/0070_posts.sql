-- Cells measure 0.05 degrees of latitude by 0.1 of longitude: about 6 by 7 km in Britain.
CREATE FUNCTION get_grid_cell(lat double precision, lng double precision) RETURNS integer
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN floor((lat + 90) * 20)::integer * 3600 + floor((lng + 540) * 10)::integer % 3600;

-- The cells whose centre is within radius_km. Within 5 degrees of a pole, some are left out.
CREATE FUNCTION list_grid_cells(lat double precision, lng double precision, radius_km integer)
RETURNS SETOF integer LANGUAGE sql IMMUTABLE PARALLEL SAFE ROWS 60
BEGIN ATOMIC
  SELECT get_grid_cell(centre_lat, centre_lng)
  FROM generate_series(-radius_km / 5 - 1, radius_km / 5 + 1) AS row_offset,
    generate_series(-radius_km, radius_km) AS column_offset,
    LATERAL (
      SELECT (floor(lat * 20) + row_offset + 0.5) / 20 AS centre_lat,
        (floor(lng * 10) + column_offset + 0.5) / 10 AS centre_lng
    ) AS centre
  WHERE 111.2 * sqrt((centre_lat - lat) ^ 2 + ((centre_lng - lng) * cosd(lat)) ^ 2) <= radius_km;
END;

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  walk_id uuid REFERENCES walks ON DELETE SET NULL,
  route_id uuid REFERENCES routes ON DELETE SET NULL,
  caption text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- The nearest town or suburb.
  area_name text,
  area_lat double precision,
  area_lng double precision,
  -- The first visible point of the route or walk, or else the area. See locate_post.
  lat double precision,
  lng double precision,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX posts_author_index ON posts (author_id, created_at DESC, id DESC) INCLUDE (hidden);
CREATE INDEX posts_grid_cell_index ON posts (grid_cell, created_at DESC, id DESC)
INCLUDE (author_id) WHERE NOT hidden;
CREATE INDEX posts_newest_index ON posts (created_at DESC, id DESC)
INCLUDE (author_id, grid_cell) WHERE NOT hidden;
CREATE INDEX posts_walk_index ON posts (walk_id) WHERE walk_id IS NOT NULL;
CREATE INDEX posts_route_index ON posts (route_id) WHERE route_id IS NOT NULL;

CREATE TRIGGER sync_media_attachments AFTER INSERT OR UPDATE OF photo_ids OR DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments();

-- Triggers derive a post's location, so it cannot outlast the masked track that it came from.
CREATE FUNCTION locate_post() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  visible_track text;
  first_point geometry;
BEGIN
  NEW.route_id := coalesce(NEW.route_id, (SELECT id FROM routes WHERE source_walk_id = NEW.walk_id));
  visible_track := coalesce(
    (SELECT polyline FROM routes WHERE id = NEW.route_id AND NOT hidden AND polyline <> ''),
    (SELECT visible_polyline FROM walks WHERE id = NEW.walk_id AND visibility = 'public'));
  -- An encoded point takes at most 12 characters.
  first_point := (decode_polyline(left(visible_track, 12)))[1];
  NEW.lat := coalesce(ST_Y(first_point), NEW.area_lat);
  NEW.lng := coalesce(ST_X(first_point), NEW.area_lng);
  RETURN NEW;
END $$;

CREATE TRIGGER locate_new_post BEFORE INSERT ON posts
FOR EACH ROW WHEN (NEW.lat IS NULL) EXECUTE FUNCTION locate_post();
CREATE TRIGGER locate_post BEFORE UPDATE OF walk_id, route_id ON posts
FOR EACH ROW EXECUTE FUNCTION locate_post();

-- Assigning a column to itself fires locate_post.
CREATE FUNCTION relocate_posts_of_walk() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET walk_id = walk_id WHERE walk_id = NEW.id;
  RETURN NULL;
END $$;

CREATE FUNCTION relocate_posts_of_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET route_id = route_id WHERE route_id = NEW.id OR walk_id = NEW.source_walk_id;
  RETURN NULL;
END $$;

CREATE TRIGGER relocate_posts AFTER UPDATE OF visible_polyline, visibility ON walks
FOR EACH ROW EXECUTE FUNCTION relocate_posts_of_walk();
CREATE TRIGGER relocate_posts AFTER INSERT OR UPDATE OF polyline, hidden ON routes
FOR EACH ROW EXECUTE FUNCTION relocate_posts_of_route();

-- A walk is public only while a post shows it. Locking first lets a concurrent post be seen.
CREATE FUNCTION refresh_walk_visibility(posted_walk_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM walks WHERE id = posted_walk_id FOR NO KEY UPDATE;
  UPDATE walks SET visibility = CASE
    WHEN EXISTS (SELECT FROM posts WHERE walk_id = walks.id AND NOT hidden) THEN 'public'
    ELSE 'private'::walk_visibility
  END
  WHERE id = posted_walk_id;
END $$;

CREATE FUNCTION refresh_visibility_of_posted_walk() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_walk_visibility(NEW.walk_id);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_walk_visibility AFTER UPDATE OF hidden ON posts
FOR EACH ROW EXECUTE FUNCTION refresh_visibility_of_posted_walk();

CREATE FUNCTION delete_empty_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM posts WHERE id = NEW.id;
  RETURN NULL;
END $$;

-- Deleting a walk or route leaves a post its caption and photos, if it has any.
CREATE TRIGGER delete_empty_post AFTER UPDATE OF walk_id, route_id ON posts FOR EACH ROW
WHEN (NEW.walk_id IS NULL AND NEW.route_id IS NULL AND NEW.caption = '' AND NEW.photo_ids = '{}')
EXECUTE FUNCTION delete_empty_post();

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX comments_post_index ON comments (post_id, created_at, id);
CREATE INDEX comments_author_index ON comments (author_id);

CREATE FUNCTION refresh_comment_counts(post_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM posts WHERE id = ANY (post_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE posts SET comment_count = (
    SELECT count(*) FROM comments JOIN users ON users.id = comments.author_id
    WHERE post_id = posts.id AND NOT comments.hidden AND users.is_active
  )
  WHERE id = ANY (post_ids);
END $$;

CALL create_aggregate_triggers('comments', 'post_id', 'author_id', 'refresh_comment_counts');

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id);

CREATE FUNCTION refresh_like_counts(post_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM posts WHERE id = ANY (post_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE posts SET like_count = (
    SELECT count(*) FROM likes JOIN users ON users.id = likes.user_id
    WHERE post_id = posts.id AND users.is_active
  )
  WHERE id = ANY (post_ids);
END $$;

CALL create_aggregate_triggers('likes', 'post_id', 'user_id', 'refresh_like_counts');
