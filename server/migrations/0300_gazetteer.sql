-- One row for each search key of each named feature in an imported region.
CREATE TABLE gazetteer_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  region_id integer NOT NULL REFERENCES map_regions ON DELETE CASCADE,
  search_key text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  context text NOT NULL,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
-- Covers ranking, so that only the winning rows are read from the table.
CREATE INDEX gazetteer_entries_search_index
  ON gazetteer_entries (search_key) INCLUDE (id, population, lat, lng);
CREATE INDEX gazetteer_entries_region_index ON gazetteer_entries (region_id);
CREATE INDEX gazetteer_entries_locality_index
  ON gazetteer_entries USING gist ((ST_Point(lng, lat, 4326)::geography))
  WHERE kind IN ('town', 'suburb');

CREATE TABLE postcodes (
  -- Upper case with one space: 'NP20 4EZ'.
  code text COLLATE "C" NOT NULL,
  -- Null for Code-Point Open; otherwise the region whose addresses supplied the position.
  region_id integer REFERENCES map_regions ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX postcodes_code_index ON postcodes (code);
CREATE INDEX postcodes_region_index ON postcodes (region_id) WHERE region_id IS NOT NULL;
