import type { RouteFilters } from '../../runtime/routeFilters';
import { METRES_PER_UNIT, type Units } from '../../utils/formatMeasurements';

export type DistanceRange = Pick<RouteFilters, 'minDistanceM' | 'maxDistanceM'>;

/** In the user's units. The maximum stands for "no limit". */
export const DISTANCE_SCALES: Record<Units, { max: number; step: number }> = {
  km: { max: 20, step: 0.5 },
  mi: { max: 12.5, step: 0.25 },
};

export function convertToUnits(distanceM: number, units: Units): number {
  return Number((distanceM / METRES_PER_UNIT[units]).toFixed(2));
}

/** "1–3 km", "Up to 3 km" or "1+ km" */
export function formatDistanceRange(range: DistanceRange, units: Units): string {
  const min = convertToUnits(range.minDistanceM, units);
  if (range.maxDistanceM === null) {
    return `${min}+ ${units}`;
  }
  const max = convertToUnits(range.maxDistanceM, units);
  return min === 0 ? `Up to ${max} ${units}` : `${min}–${max} ${units}`;
}
