CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  walk_id uuid REFERENCES walks ON DELETE SET NULL,
  route_id uuid REFERENCES routes ON DELETE SET NULL,
  caption text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- A point of the masked track, or the nearest locality.
  lat double precision,
  lng double precision,
  point geography(Point) GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX posts_author_index ON posts (author_id, created_at DESC, id DESC);
CREATE INDEX posts_point_index ON posts USING gist (point) WHERE NOT hidden;
CREATE INDEX posts_walk_index ON posts (walk_id) WHERE walk_id IS NOT NULL;
CREATE INDEX posts_route_index ON posts (route_id) WHERE route_id IS NOT NULL;

CREATE TRIGGER sync_media_attachments AFTER INSERT OR UPDATE OF photo_ids OR DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION sync_media_attachments();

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
