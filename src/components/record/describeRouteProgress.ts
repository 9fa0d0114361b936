import type { Route } from '../../api/routes';
import { findNextWaypoint, type RouteProgress } from '../../recording/routeMatcher';
import {
  formatDistanceWithUnit,
  formatEstimatedTime,
  formatShortDistance,
  type Units,
} from '../../utils/formatMeasurements';
import { FACILITY_LABELS, OBSTACLE_LABELS } from '../accessibility/accessibilityLabels';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

interface RouteHint {
  label: string;
  icon: IconName;
  tone: Tone;
}

const STATUS_HINTS: Partial<Record<RouteProgress['status'], RouteHint>> = {
  approaching: { label: 'Head for the route', icon: 'map-marker-path', tone: 'neutral' },
  offRoute: { label: 'Off route', icon: 'sign-direction', tone: 'warning' },
  inHiddenPart: {
    label: 'This part is hidden for privacy',
    icon: 'eye-off-outline',
    tone: 'neutral',
  },
};

export function describeRemainder(route: Route, progress: RouteProgress, units: Units): string {
  if (progress.status === 'arrived') {
    return route.isPartlyHidden ? 'End of the visible route' : 'Route complete. Well done!';
  }
  const distance = formatDistanceWithUnit(progress.remainingM, units, 2);
  const remainder = `${distance} to go · ${formatEstimatedTime(progress.remainingM)}`;
  return route.isPartlyHidden ? `At least ${remainder}` : remainder;
}

/** On the route, the next obstacle and the next toilets: one must not hide the other. */
export function listRouteHints(route: Route, progress: RouteProgress, units: Units): RouteHint[] {
  if (progress.status !== 'onRoute') {
    const hint = STATUS_HINTS[progress.status];
    return hint ? [hint] : [];
  }
  const { obstacles = [], facilities = [] } = route.accessibility ?? {};
  const obstacle = findNextWaypoint(obstacles, progress);
  const toilets = findNextWaypoint(
    facilities.filter(({ kind }) => kind === 'toilets'),
    progress,
  );

  const hints: RouteHint[] = [];
  if (obstacle) {
    const { label, icon } = OBSTACLE_LABELS[obstacle.waypoint.kind];
    const name = obstacle.waypoint.hasRamp ? `${label} with ramp` : label;
    const distance = formatShortDistance(obstacle.aheadM, units);
    hints.push({ label: `${name} in ${distance}`, icon, tone: 'warning' });
  }
  if (toilets) {
    const { label, icon } = FACILITY_LABELS.toilets;
    const distance = formatShortDistance(toilets.aheadM, units);
    hints.push({ label: `${label} in ${distance}`, icon, tone: 'accent' });
  }
  return hints;
}
