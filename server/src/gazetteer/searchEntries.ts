import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import { asPreparedStatement, hideFromPlanner } from '../database/preparedStatements.js';
import type { Coordinate } from '../geometry/track.js';
import type { MatchQuality, PlaceMatch } from './place.js';

const MAX_ROW_COUNT_PER_QUALITY = 20;
/** Shorter prefixes match too many streets to be useful or quick. */
const PREFIX_KEY_PATTERN = /\D{3}/;
const KM_PER_DEGREE = 111.2;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Orders rows as rankMatches does, with a planar distance that the covering index can supply. */
function buildRankExpression(near: Coordinate | null): RawBuilder<number> {
  if (!near) return sql`-population`;
  const lngScale = Math.cos((near.lat * Math.PI) / 180);
  const offset = sql`point((lng - ${near.lng}) * ${lngScale}, lat - ${near.lat})`;
  return sql`(1 + (${offset} <-> point(0, 0)) * ${KM_PER_DEGREE}) / population`;
}

/** A range, because `^@` uses the index only when the planner knows the prefix. */
function hasPrefix(prefix: string): RawBuilder<boolean> {
  const upperBound = prefix + LAST_CODE_POINT;
  return sql`search_key BETWEEN ${hideFromPlanner(prefix, 'text')} AND ${hideFromPlanner(upperBound, 'text')}`;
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
    selectBest('exact', sql`search_key = ANY (${hideFromPlanner(keys, 'text[]')})`),
    selectBest('typo', sql`search_key = ANY (${hideFromPlanner(typoKeys, 'text[]')})`),
    ...keys
      .filter(key => PREFIX_KEY_PATTERN.test(key))
      .map(key => selectBest('prefix', hasPrefix(key))),
  ];
  const { rows } = await sql<PlaceMatch>`
    SELECT kind, name, context, population, lat, lng, quality
    FROM (${sql.join(selections, sql` UNION ALL `)}) AS matches JOIN gazetteer_entries USING (id)
    ${asPreparedStatement}`.execute(database);
  return rows;
}
