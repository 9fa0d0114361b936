import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Coordinate } from '../geometry/track.js';
import type { MatchQuality, PlaceMatch } from './place.js';

const MAX_ROW_COUNT_PER_QUALITY = 20;
/** Shorter prefixes match too many streets to be useful or quick. */
const PREFIX_KEY_PATTERN = /\D{3}/;
const KM_PER_DEGREE = 111.2;

/** Orders rows as rankMatches does, with a planar distance that the covering index can supply. */
function buildRankExpression(near: Coordinate | null): RawBuilder<number> {
  if (!near) return sql`-population`;
  const lngScale = Math.cos((near.lat * Math.PI) / 180);
  const offset = sql`point((lng - ${near.lng}) * ${lngScale}, lat - ${near.lat})`;
  return sql`(1 + (${offset} <-> point(0, 0)) * ${KM_PER_DEGREE}) / population`;
}

/** Returns imported names with a key that starts with one of `keys` or equals one of `typoKeys`. */
export async function searchEntries(
  database: Database,
  keys: string[],
  typoKeys: string[],
  near: Coordinate | null,
): Promise<PlaceMatch[]> {
  const selectBest = (quality: MatchQuality, condition: RawBuilder<unknown>) => sql`(
    SELECT id, ${sql.lit(quality)} AS quality FROM gazetteer_entries WHERE ${condition}
    ORDER BY ${buildRankExpression(near)} LIMIT ${sql.lit(MAX_ROW_COUNT_PER_QUALITY)})`;
  const selections = [
    selectBest('exact', sql`search_key = ANY (${keys})`),
    selectBest('typo', sql`search_key = ANY (${typoKeys})`),
    ...keys
      .filter(key => PREFIX_KEY_PATTERN.test(key))
      .map(key => selectBest('prefix', sql`search_key ^@ ${key}`)),
  ];
  const { rows } = await sql<PlaceMatch>`
    SELECT kind, name, context, population, lat, lng, quality
    FROM (${sql.join(selections, sql` UNION ALL `)}) AS matches JOIN gazetteer_entries USING (id)
  `.execute(database);
  return rows;
}
