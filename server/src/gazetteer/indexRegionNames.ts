import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Coordinate } from '../geometry/track.js';
import { joinLabel, NOMINAL_POPULATIONS, type PlaceKind } from './place.js';
import { indexPoints } from './pointIndex.js';
import { listNameKeys } from './searchKeys.js';
import { findEnclosingTown } from './towns.js';

const BATCH_SIZE = 2000;
const SUBURB_RADIUS_M = 1500;
/** Ways of one name within about 300 m of each other are one street. */
const STREET_GAP_DEGREES = 0.004;

interface NamedFeature extends Coordinate {
  kind: PlaceKind;
  name: string;
  aliases: string[];
  taggedPopulation: string | null;
}

const TAG_COLUMNS = sql`
  ARRAY(SELECT value FROM jsonb_each_text(tags) WHERE key ~ '^(alt_name|name:)') AS aliases,
  tags ->> 'population' AS tagged_population`;

function selectLocalities(regionId: number): RawBuilder<NamedFeature> {
  return sql`
    SELECT
      CASE
        WHEN kind IN ('city', 'town', 'village') THEN 'town'
        WHEN kind IN ('suburb', 'quarter') THEN 'suburb'
        ELSE 'neighbourhood'
      END AS kind,
      name, ${TAG_COLUMNS}, ST_Y(geometry) AS lat, ST_X(geometry) AS lng
    FROM map_features WHERE region_id = ${regionId} AND layer = 'place' AND name IS NOT NULL`;
}

function selectOtherFeatures(regionId: number): RawBuilder<NamedFeature> {
  return sql`
    SELECT kind, name, ${TAG_COLUMNS}, ST_Y(point) AS lat, ST_X(point) AS lng FROM (
      SELECT 'park' AS kind, name, tags, geometry AS point
      FROM map_features WHERE region_id = ${regionId} AND layer = 'park'
      UNION ALL
      SELECT 'address',
        (tags ->> 'addr:housenumber') || ' ' || coalesce(tags ->> 'addr:street', tags ->> 'addr:place'),
        '{}', geometry
      FROM map_features WHERE region_id = ${regionId} AND layer = 'address'
      UNION ALL
      SELECT 'street', name, '{}', ST_ClosestPoint(ST_Collect(geometry), ST_Centroid(ST_Collect(geometry)))
      FROM (
        SELECT name, geometry,
          ST_ClusterDBSCAN(geometry, ${STREET_GAP_DEGREES}, 1) OVER (PARTITION BY name) AS cluster
        FROM map_features WHERE region_id = ${regionId} AND layer = 'way' AND name IS NOT NULL
      ) AS ways GROUP BY name, cluster
    ) AS features WHERE name IS NOT NULL`;
}

function toEntries(feature: NamedFeature, suburbName: string | undefined) {
  const { kind, name, aliases, taggedPopulation, lat, lng } = feature;
  const town = findEnclosingTown(feature);
  const contextParts = kind === 'town' ? [town?.context] : [suburbName, town?.name];
  const context = joinLabel(...contextParts.filter(part => part !== name));
  const isCount = /^\d{1,8}$/.test(taggedPopulation ?? '');
  const population = Math.max(isCount ? Number(taggedPopulation) : 0, NOMINAL_POPULATIONS[kind]);
  const names = [name, ...aliases.flatMap(alias => alias.split(';'))];
  const keys = [...new Set(names.flatMap(listNameKeys))];
  return keys.map(key => ({ key, kind, name, context, population, lat, lng }));
}

async function insertEntries(transaction: Database, regionId: number, entries: object[]) {
  await sql`
    INSERT INTO gazetteer_entries (region_id, search_key, kind, name, context, population, lat, lng)
    SELECT ${regionId}, * FROM json_to_recordset(${JSON.stringify(entries)}) AS entries (
      key text, kind text, name text, context text, population integer, lat float, lng float)
  `.execute(transaction);
}

async function insertPostcodes(transaction: Database, regionId: number) {
  await sql`
    INSERT INTO postcodes (code, region_id, lat, lng)
    SELECT parts[1] || ' ' || parts[2], ${regionId}, avg(ST_Y(geometry)), avg(ST_X(geometry))
    FROM map_features,
      regexp_match(upper(tags ->> 'addr:postcode'), '^([A-Z]{1,2}[0-9][A-Z0-9]?) ?([0-9][A-Z]{2})$')
        AS parts
    WHERE region_id = ${regionId} AND layer = 'address' AND parts IS NOT NULL
    GROUP BY 1
  `.execute(transaction);
}

/** Adds a region's localities, parks, streets, addresses and postcodes to the gazetteer. */
export async function indexRegionNames(transaction: Database, regionId: number): Promise<void> {
  const { rows: localities } = await selectLocalities(regionId).execute(transaction);
  const findSuburbs = indexPoints(localities.filter(({ kind }) => kind !== 'neighbourhood'));
  const listEntries = (feature: NamedFeature) =>
    toEntries(feature, findSuburbs(feature, SUBURB_RADIUS_M, 1)[0]?.name);
  await insertEntries(transaction, regionId, localities.flatMap(listEntries));

  await sql`DECLARE named_features CURSOR FOR ${selectOtherFeatures(regionId)}`.execute(
    transaction,
  );
  const fetchBatch = sql<NamedFeature>`FETCH ${sql.lit(BATCH_SIZE)} FROM named_features`;
  for (;;) {
    const { rows } = await fetchBatch.execute(transaction);
    if (rows.length === 0) break;
    await insertEntries(transaction, regionId, rows.flatMap(listEntries));
  }
  await sql`CLOSE named_features`.execute(transaction);
  await insertPostcodes(transaction, regionId);
}
