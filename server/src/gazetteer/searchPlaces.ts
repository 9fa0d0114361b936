import type { Database } from '../database/connection.js';
import { measureDistanceM, type Coordinate } from '../geometry/track.js';
import { findPostcode } from './findPostcode.js';
import { parseQuery, type QueryReading } from './parseQuery.js';
import { isLocality, type Place, type PlaceMatch } from './place.js';
import { rankMatches } from './rankMatches.js';
import { searchEntries } from './searchEntries.js';
import { listQueryKeys, listTypoKeys } from './searchKeys.js';
import { searchTowns } from './towns.js';

const MAX_RESULT_COUNT = 8;
const MAX_QUALIFIER_MATCH_COUNT = 3;
const POSTCODE_RADIUS_M = 10_000;

/** About 2.5 km for a village, 10 km for a city and 30 km for London. */
function estimateRadiusM({ population }: PlaceMatch): number {
  return Math.max(2500, 150 * Math.cbrt(population));
}

async function searchName(database: Database, words: string[], near: Coordinate | null) {
  const keys = listQueryKeys(words);
  const typoKeys = keys.flatMap(listTypoKeys);
  return [...searchTowns(keys, typoKeys), ...(await searchEntries(database, keys, typoKeys, near))];
}

/** "Newport, Isle of Wight" is a town in a county; "Stow Hill, Newport" is a name near a town. */
async function searchQualifiedName(
  database: Database,
  { nameWords, qualifierWords }: QueryReading,
  near: Coordinate | null,
): Promise<PlaceMatch[]> {
  const townsInCounty = searchTowns(listQueryKeys(nameWords)).filter(
    town => town.quality === 'exact' && town.regionKey.includes(qualifierWords.join('')),
  );
  if (townsInCounty.length > 0) return rankMatches(townsInCounty, near, MAX_RESULT_COUNT);

  const localities = (await searchName(database, qualifierWords, near)).filter(isLocality);
  for (const locality of rankMatches(localities, near, MAX_QUALIFIER_MATCH_COUNT)) {
    const matches = (await searchName(database, nameWords, locality)).filter(
      match => measureDistanceM(match, locality) <= estimateRadiusM(locality),
    );
    if (matches.length > 0) return rankMatches(matches, locality, MAX_RESULT_COUNT);
  }
  return [];
}

async function searchReadings(
  database: Database,
  readings: QueryReading[],
  near: Coordinate | null,
) {
  for (const reading of readings) {
    const matches =
      reading.qualifierWords.length > 0
        ? await searchQualifiedName(database, reading, near)
        : rankMatches(await searchName(database, reading.nameWords, near), near, MAX_RESULT_COUNT);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Finds what `text` names, best first. `near` is where the user is, when that is known. */
export async function searchPlaces(
  database: Database,
  text: string,
  near: Coordinate | null,
): Promise<Place[]> {
  const { readings, postcode } = parseQuery(text);
  const postcodePlace = postcode && (await findPostcode(database, postcode));
  if (!postcodePlace) return searchReadings(database, readings, near);

  const matches = (await searchReadings(database, readings, postcodePlace)).filter(
    match => measureDistanceM(match, postcodePlace) <= POSTCODE_RADIUS_M,
  );
  // A postcode is more precise than the town or suburb that was typed with it.
  return [
    ...matches.filter(match => !isLocality(match)),
    postcodePlace,
    ...matches.filter(isLocality),
  ];
}
