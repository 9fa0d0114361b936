-- A facility counts when the map data or any review reports it.
ALTER TABLE routes ADD facilities text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
  CASE WHEN 'playground' = ANY (mapped_facilities) OR tag_counts ? 'playground nearby'
    THEN 'playground' END,
  CASE WHEN 'toilets' = ANY (mapped_facilities) OR tag_counts ? 'toilets' THEN 'toilets' END,
  CASE WHEN 'cafe' = ANY (mapped_facilities) OR tag_counts ? 'café' THEN 'cafe' END
], NULL)) STORED;
