import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { formatDistanceWithUnit, type Units } from '../../utils/formatMeasurements';

type Report = Schemas['AccessibilityReport'];
type CheckedRoute = Pick<Schemas['Route'], 'distanceM' | 'isPartlyHidden'>;

const OBSTACLE_PHRASES: Record<Schemas['ObstacleKind'], string> = {
  steps: 'steps',
  stile: 'a stile',
  kissingGate: 'a kissing gate',
  ford: 'a ford',
};
const START_RADIUS_M = 100;
const MAX_LISTED_POSITION_COUNT = 2;
/** Shorter unmatched stretches are GPS error rather than a departure from the path. */
const MIN_UNCHECKED_M = 25;

/** "a, b and c" */
export function joinPhrases(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

/** "steps and a stile" */
export function describeObstacleKinds(kinds: Schemas['ObstacleKind'][]): string {
  return joinPhrases([...new Set(kinds)].map(kind => OBSTACLE_PHRASES[kind]));
}

function formatLength(lengthM: number, units: Units): string {
  return formatDistanceWithUnit(lengthM, units, lengthM < START_RADIUS_M ? 2 : 1);
}

/** "Near the start, 0.4 km and 3 more" */
export function describePositions(distancesM: number[], units: Units): string {
  const positions = distancesM.map(distanceM =>
    distanceM < START_RADIUS_M ? 'the start' : formatDistanceWithUnit(distanceM, units),
  );
  const listed = [...new Set(positions)];
  const omitted = listed.splice(MAX_LISTED_POSITION_COUNT);
  return `At ${joinPhrases(omitted.length > 0 ? [...listed, `${omitted.length} more`] : listed)}`;
}

/** One sentence for each reason that part of the route was not checked. */
export function listUncheckedNotes(route: CheckedRoute, report: Report, units: Units): string[] {
  const { checkedM, offPathM, outsideMapM } = report;
  const hiddenM = route.distanceM - checkedM - offPathM - outsideMapM;
  const parts: [lengthM: number, reason: string][] = [
    [route.isPartlyHidden ? Math.max(hiddenM, MIN_UNCHECKED_M) : 0, 'hidden for privacy'],
    [outsideMapM, 'outside our detailed maps'],
    [offPathM, 'away from mapped paths'],
  ];
  return parts
    .filter(([lengthM]) => lengthM >= MIN_UNCHECKED_M)
    .map(([lengthM, reason]) => `${formatLength(lengthM, units)} not checked: ${reason}`);
}

/** Why a route has no report. */
export function describeMissingReport({ distanceM }: CheckedRoute, units: Units): string {
  const reason =
    distanceM > limits.analyzedRouteM.max ? 'too long to check' : 'outside our detailed maps';
  return `This ${formatDistanceWithUnit(distanceM, units)} route is ${reason}. Reviews may mention steps or stiles.`;
}

/** Never speaks for the whole route unless all of it was checked. */
export function describeFinding(route: CheckedRoute, report: Report, units: Units): string {
  if (report.obstacles.length > 0) {
    return `The map shows ${describeObstacleKinds(report.obstacles.map(({ kind }) => kind))}`;
  }
  if (report.checkedM < MIN_UNCHECKED_M) {
    return 'We couldn’t check this route';
  }
  return listUncheckedNotes(route, report, units).length > 0
    ? `No obstacles mapped on the ${formatLength(report.checkedM, units)} we checked`
    : 'No obstacles mapped';
}
