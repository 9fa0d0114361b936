CREATE TABLE route_accessibility (
  route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
  version integer NOT NULL,
  -- Null when no imported region covers any of the route, or it is too long to analyse.
  report jsonb,
  -- The track's bounding box and the regions that overlapped it. A re-imported region has a new id,
  -- so comparing these with map_regions finds every report that is out of date.
  extent geometry(Geometry, 4326) NOT NULL,
  region_ids integer[] NOT NULL
);

-- Summaries of the report, for lists and filters. Steps with a ramp are left out.
ALTER TABLE routes
  ADD mapped_obstacles text[] NOT NULL DEFAULT '{}',
  ADD mapped_facilities text[] NOT NULL DEFAULT '{}';
