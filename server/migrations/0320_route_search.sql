-- A facility counts when the map data or any review reports it.
ALTER TABLE routes ADD facilities text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
  CASE WHEN 'playground' = ANY (mapped_facilities) OR tag_counts ? 'playground nearby'
    THEN 'playground' END,
  CASE WHEN 'toilets' = ANY (mapped_facilities) OR tag_counts ? 'toilets' THEN 'toilets' END,
  CASE WHEN 'cafe' = ANY (mapped_facilities) OR tag_counts ? 'café' THEN 'cafe' END
], NULL)) STORED;

-- Includes every filtered column, so that a search reads the table only for the routes it returns.
-- The distance is a key, so that a search skips areas without a route of the requested length.
CREATE INDEX routes_start_position_index ON routes USING gist (start_position, shared_distance_m)
  INCLUDE (id, owner_id, start_lat, start_lng, difficulty, surface,
    has_buggy_badge, step_free, facilities)
  WHERE NOT hidden AND polyline <> '';
