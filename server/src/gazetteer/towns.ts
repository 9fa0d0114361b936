import { readFileSync } from 'node:fs';
import { measureDistanceM, type Coordinate } from '../geometry/track.js';
import { NOMINAL_POPULATIONS, type MatchQuality, type Place, type PlaceMatch } from './place.js';
import { indexPoints } from './pointIndex.js';
import { listNameKeys, toSearchKey } from './searchKeys.js';

export const TOWNS_FILE_URL = new URL('../../data/towns.tsv', import.meta.url);

/** GeoNames' aliases include transliterations, whose short prefixes match unrelated towns. */
const MIN_ALIAS_PREFIX_LENGTH = 5;
const MAX_TOWN_RADIUS_M = 15_000;

export interface Town extends Place {
  population: number;
  /** The search key of the county and nation, for queries such as "Newport, Isle of Wight". */
  regionKey: string;
}

interface TownEntry {
  key: string;
  town: Town;
  isAlias: boolean;
}

function groupEntries(entries: TownEntry[], getGroupKey: (entry: TownEntry) => string) {
  const groups = new Map<string, TownEntry[]>();
  for (const entry of entries) {
    const group = groups.get(getGroupKey(entry)) ?? [];
    group.push(entry);
    groups.set(getGroupKey(entry), group);
  }
  return groups;
}

function loadTowns() {
  const towns: Town[] = [];
  const entries: TownEntry[] = [];
  for (const line of readFileSync(TOWNS_FILE_URL, 'utf8').split('\n')) {
    if (line === '' || line.startsWith('#')) continue;
    const [name = '', county = '', nation = '', lat, lng, population, ...aliases] =
      line.split('\t');
    const town: Town = {
      kind: 'town',
      name,
      context: county === '' || county === name ? nation : county,
      lat: Number(lat),
      lng: Number(lng),
      population: Math.max(Number(population), NOMINAL_POPULATIONS.town),
      regionKey: toSearchKey(county + nation),
    };
    towns.push(town);
    entries.push(
      ...listNameKeys(name).map(key => ({ key, town, isAlias: false })),
      ...aliases.flatMap(listNameKeys).map(key => ({ key, town, isAlias: true })),
    );
  }
  return {
    towns,
    entriesByKey: groupEntries(entries, ({ key }) => key),
    entriesByInitial: groupEntries(entries, ({ key }) => key.charAt(0)),
    findNearest: indexPoints(towns),
  };
}

// The towns are held in memory and read on first use, so no database has to be filled with them.
let townIndex: ReturnType<typeof loadTowns> | undefined;
const getTownIndex = () => (townIndex ??= loadTowns());

/** Returns the towns with a key that starts with one of `keys` or equals one of `typoKeys`. */
export function searchTowns(keys: string[], typoKeys: string[] = []): (Town & PlaceMatch)[] {
  const typoKeySet = new Set(typoKeys);

  function getQuality(townKey: string, isAlias: boolean): MatchQuality | null {
    if (keys.includes(townKey)) return 'exact';
    const minLength = isAlias ? MIN_ALIAS_PREFIX_LENGTH : 1;
    if (keys.some(key => key.length >= minLength && townKey.startsWith(key))) return 'prefix';
    return !isAlias && typoKeySet.has(townKey) ? 'typo' : null;
  }

  const { entriesByKey, entriesByInitial } = getTownIndex();
  const candidates = new Set([
    ...keys.flatMap(key => entriesByInitial.get(key.charAt(0)) ?? []),
    ...typoKeys.flatMap(key => entriesByKey.get(key) ?? []),
  ]);
  const matches: (Town & PlaceMatch)[] = [];
  for (const { key, town, isAlias } of candidates) {
    const quality = getQuality(key, isAlias);
    if (quality) matches.push({ ...town, quality });
  }
  return matches;
}

export function listTowns(): Town[] {
  return getTownIndex().towns;
}

export function findNearestTown(point: Coordinate, radiusM: number): Town | undefined {
  return getTownIndex().findNearest(point, radiusM, 1)[0];
}

/**
 * The town that `point` most plausibly belongs to. Distance is relative to each town's size, so the
 * edge of a city is not assigned to the village next to it.
 */
export function findEnclosingTown(point: Coordinate): Town | undefined {
  const getRelativeDistance = (town: Town) =>
    measureDistanceM(point, town) / Math.cbrt(town.population);
  return getTownIndex()
    .findNearest(point, MAX_TOWN_RADIUS_M, 8)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second))[0];
}
