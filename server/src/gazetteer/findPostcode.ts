import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Coordinate } from '../geometry/track.js';
import { formatPostcode, type Postcode } from './parsePostcode.js';
import type { Place } from './place.js';
import { POST_TOWNS_BY_AREA } from './postTowns.js';
import { rankMatches } from './rankMatches.js';
import { toSearchKey } from './searchKeys.js';
import { findEnclosingTown, searchTowns } from './towns.js';

/** The mean position of the postcodes that start with `prefix`, from Code-Point if it has any. */
async function findCentre(database: Database, prefix: string): Promise<Coordinate | undefined> {
  const { rows } = await sql<Coordinate>`
    SELECT avg(lat) AS lat, avg(lng) AS lng FROM postcodes WHERE code ^@ ${prefix}
    GROUP BY region_id IS NULL ORDER BY region_id IS NULL DESC LIMIT 1
  `.execute(database);
  return rows[0];
}

/** From the most precise to the least: as typed, sector, district, then respellings. */
function listPrefixes({ outward, inward }: Postcode): string[] {
  const prefixes = [`${outward} ${inward}`, `${outward} ${inward.slice(0, 1)}`, `${outward} `];
  // "SW1" exists only as SW1A to SW1Y, and "LS61" is the start of LS6 1AA typed without its space.
  const unspacedSector = /\d\d$/.test(outward)
    ? `${outward.slice(0, -1)} ${outward.slice(-1)}`
    : [];
  return [...new Set([prefixes, `${outward}A`, inward === '' ? unspacedSector : []].flat())];
}

/** Answers every postcode of a known area, and says so in `context` when it had to approximate. */
export async function findPostcode(database: Database, postcode: Postcode): Promise<Place | null> {
  const createPlace = ({ lat, lng }: Coordinate, context: string): Place => ({
    kind: 'postcode',
    name: formatPostcode(postcode),
    context,
    lat,
    lng,
  });
  const postTownName = POST_TOWNS_BY_AREA[postcode.area] ?? '';

  for (const [index, prefix] of listPrefixes(postcode).entries()) {
    const centre = await findCentre(database, prefix);
    if (centre) {
      const townName = findEnclosingTown(centre)?.name ?? postTownName;
      return createPlace(centre, index === 0 ? townName : `${townName} (approximate)`);
    }
  }
  const namesakes = searchTowns([toSearchKey(postTownName)]).filter(
    town => town.name === postTownName,
  );
  const [postTown] = rankMatches(namesakes, null, 1);
  return postTown ? createPlace(postTown, `${postTownName} (approximate)`) : null;
}
