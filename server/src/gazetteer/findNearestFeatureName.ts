import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { toGeography } from '../database/expressions.js';
import type { Coordinate } from '../geometry/track.js';

const STREET_RADIUS_M = 40;
/** A park is stored as one point inside it, which can be far from its edge. */
const PARK_RADIUS_M = 250;

/** Returns the name of the street at `point`, or else of a park around it. */
export async function findNearestFeatureName(
  database: Database,
  point: Coordinate,
): Promise<string | null> {
  const origin = toGeography(point);
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM map_features
    WHERE geometry && ST_Buffer(${origin}, ${PARK_RADIUS_M}::float)::geometry
      AND layer IN ('way', 'park') AND name IS NOT NULL
      AND ST_DWithin(geometry::geography, ${origin},
        CASE layer WHEN 'way' THEN ${STREET_RADIUS_M}::float ELSE ${PARK_RADIUS_M}::float END)
    ORDER BY layer = 'park', ST_Distance(geometry::geography, ${origin}) LIMIT 1
  `.execute(database);
  return rows[0]?.name ?? null;
}
