import { measureDistanceM, type Coordinate } from '../geometry/track.js';
import { isLocality, type MatchQuality, type PlaceMatch } from './place.js';
import { toSearchKey } from './searchKeys.js';

// Scores are in powers of ten: ten times the population makes up for ten times the distance.
const QUALITY_SCORES: Record<MatchQuality, number> = { exact: 0, prefix: -1.5, typo: -3 };
const DUPLICATE_LOCALITY_RADIUS_M = 5000;

function getScore(match: PlaceMatch, near: Coordinate | null): number {
  const distanceKm = near ? measureDistanceM(near, match) / 1000 : 0;
  return QUALITY_SCORES[match.quality] + Math.log10(match.population / (1 + distanceKm));
}

/** A town can be both bundled and imported, and a name can match under several keys. */
function isDuplicate(first: PlaceMatch, second: PlaceMatch): boolean {
  if (toSearchKey(first.name) !== toSearchKey(second.name)) return false;
  return isLocality(first) && isLocality(second)
    ? measureDistanceM(first, second) < DUPLICATE_LOCALITY_RADIUS_M
    : first.kind === second.kind && first.context === second.context;
}

/** Returns the best `maxCount` distinct matches, best first. */
export function rankMatches(
  matches: PlaceMatch[],
  near: Coordinate | null,
  maxCount: number,
): PlaceMatch[] {
  const hasExactMatch = matches.some(match => match.quality === 'exact');
  const scoredMatches = matches
    .filter(match => !hasExactMatch || match.quality !== 'typo')
    .map(match => ({ match, score: getScore(match, near) }))
    .sort((first, second) => second.score - first.score);
  const ranked: PlaceMatch[] = [];
  for (const { match } of scoredMatches) {
    if (ranked.length === maxCount) break;
    if (!ranked.some(other => isDuplicate(match, other))) ranked.push(match);
  }
  return ranked;
}
