CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followers_index ON follows (followee_id, created_at DESC, follower_id DESC);
CREATE INDEX follows_following_index ON follows (follower_id, created_at DESC, followee_id DESC);

-- A view, because stored counters would deadlock when two users follow each other at once.
CREATE VIEW follow_counts AS
SELECT
  users.id AS user_id,
  (SELECT count(*)::integer FROM follows
   WHERE followee_id = users.id
     AND follower_id NOT IN (SELECT id FROM users WHERE NOT is_active)) AS follower_count,
  (SELECT count(*)::integer FROM follows
   WHERE follower_id = users.id
     AND followee_id NOT IN (SELECT id FROM users WHERE NOT is_active)) AS following_count
FROM users;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- Serves searches that are too short for the trigram index.
CREATE INDEX users_display_name_prefix_index
  ON users (normalize_search_text(display_name) text_pattern_ops);
