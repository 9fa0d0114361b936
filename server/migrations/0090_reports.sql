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
-- A repeated request adds nothing to the moderators' queue.
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, reporter_id, reason)
WHERE resolved_at IS NULL;

-- Everything that can be reported, in one shape.
CREATE VIEW report_targets (target_type, target_id, author_id, content, photo_ids, hidden) AS
SELECT 'post'::report_target_type, id, author_id, caption, photo_ids, hidden FROM posts
UNION ALL
SELECT 'comment'::report_target_type, id, author_id, text, '{}'::uuid[], hidden FROM comments
UNION ALL
SELECT 'review'::report_target_type, id, author_id, text, photo_ids, hidden FROM reviews
UNION ALL
SELECT 'route'::report_target_type, id, owner_id, name, photo_ids, hidden FROM routes
UNION ALL
SELECT 'event'::report_target_type, id, host_id,
  concat_ws(E'\n', title, meet_label, description), '{}'::uuid[], hidden
FROM events
UNION ALL
SELECT 'user'::report_target_type, id, id, concat_ws(E'\n', display_name, bio),
  array_remove(ARRAY[avatar_photo_id], NULL), hidden
FROM users;

-- The moderators' queue: one row for each reported target. See docs/moderation.md.
CREATE VIEW open_reports AS
SELECT
  reported.*,
  target.author_id,
  users.display_name AS author_name,
  target.content,
  target.photo_ids,
  target.hidden
FROM (
  SELECT
    target_type,
    target_id,
    count(DISTINCT reporter_id)::integer AS reporter_count,
    array_agg(DISTINCT reason) AS reasons,
    min(created_at) AS first_reported_at
  FROM reports
  WHERE resolved_at IS NULL
  GROUP BY target_type, target_id
) AS reported
JOIN report_targets AS target USING (target_type, target_id)
LEFT JOIN users ON users.id = target.author_id;
