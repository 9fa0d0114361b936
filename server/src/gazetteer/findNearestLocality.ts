import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { toGeography } from '../database/expressions.js';
import { measureDistanceM, type Coordinate } from '../geometry/track.js';
import { findNearestTown } from './towns.js';

const MAX_DISTANCE_M = 50_000;

export interface Locality extends Coordinate {
  name: string;
}

/**
 * Returns the nearest town, village or suburb within 50 km, bundled or imported. Hamlets are left
 * out, because their name or position would identify a handful of homes.
 */
export async function findNearestLocality(
  database: Database,
  point: Coordinate,
): Promise<Locality | null> {
  const { rows } = await sql<Locality>`
    SELECT name, lat, lng FROM gazetteer_entries WHERE kind IN ('town', 'suburb')
    ORDER BY ST_Point(lng, lat, 4326)::geography <-> ${toGeography(point)} LIMIT 1
  `.execute(database);
  const [nearest] = [...rows, findNearestTown(point, MAX_DISTANCE_M) ?? []]
    .flat()
    .filter(locality => measureDistanceM(point, locality) <= MAX_DISTANCE_M)
    .sort((first, second) => measureDistanceM(point, first) - measureDistanceM(point, second));
  return nearest ? { name: nearest.name, lat: nearest.lat, lng: nearest.lng } : null;
}
