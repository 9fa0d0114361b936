import { format } from 'date-fns';
import { limits } from '../../api/generated/limits';
import { isLongEnoughToSave, MIN_WALK_DISTANCE_M } from '../../recording/walkStatistics';
import { formatDistanceWithUnit, type Units } from '../../utils/formatMeasurements';
import type { Track } from '../../utils/geometry';

export function isLongEnoughToPublish(walk: { distanceM: number }): boolean {
  return walk.distanceM >= limits.routeDistanceM.min;
}

export function describeRouteMinimum(units: Units): string {
  const minimum = formatDistanceWithUnit(limits.routeDistanceM.min, units, units === 'km' ? 1 : 2);
  return `A route needs a walk of at least ${minimum}.`;
}

/** Completes "Others see …". */
export function describeVisiblePart(visibleTrack: Track, isPartlyHidden: boolean): string {
  if (visibleTrack.length === 0) {
    return 'no map, because all of this walk is close to its start, its end or your home.';
  }
  return isPartlyHidden
    ? 'only the coloured line. The grey part stays private.'
    : 'the whole route, including both ends.';
}

/** "Sat 1 May 2027, 10:00" */
export function formatWalkDate(startedAt: string): string {
  return format(new Date(startedAt), 'EEE d MMM yyyy, HH:mm');
}

/** A queued walk cannot be cropped, so one that the server would refuse must not be queued. */
export function describeLengthError(walk: { distanceM: number }, units: Units): string | null {
  if (walk.distanceM > limits.walkDistanceM.max) {
    const maxDistance = formatDistanceWithUnit(limits.walkDistanceM.max, units, 0);
    return `Crop this walk to ${maxDistance} or less to save it.`;
  }
  return isLongEnoughToSave(walk)
    ? null
    : `Keep at least ${MIN_WALK_DISTANCE_M} m to save this walk.`;
}
