CREATE TABLE map_regions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE,
  coverage geometry(MultiPolygon, 4326) NOT NULL,
  data_date date NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE map_features (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  layer text NOT NULL,
  kind text NOT NULL,
  style_class text NOT NULL,
  name text,
  -- NULL for a feature that is not drawn.
  min_zoom smallint,
  tags jsonb NOT NULL DEFAULT '{}',
  geometry geometry(Geometry, 4326) NOT NULL
);

CREATE INDEX map_features_region_index ON map_features (region_id, layer);
CREATE INDEX map_features_geometry_index ON map_features USING gist (geometry);
-- A low-zoom tile covers millions of buildings and addresses that it does not draw.
CREATE INDEX map_features_low_zoom_index ON map_features USING gist (geometry) WHERE min_zoom <= 12;

-- A cache of gzipped vector tiles. It can be emptied at any time.
CREATE UNLOGGED TABLE map_tiles (
  z smallint NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  region_ids integer[] NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (z, x, y)
);
