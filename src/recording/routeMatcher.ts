import type { LocationFix } from '../services/location';
import { measureDistanceM } from '../utils/geometry';
import { projectOntoLine, type RouteLine } from './routeLine';

const MIN_UPDATE_STEP_M = 10;
/** Added to the fix's accuracy. The route is a GPS recording too. */
const ROUTE_TOLERANCE_M = 25;
const LINE_END_RADIUS_M = 20;
/** Costs are in metres of disagreement between the walk and the route. */
const JUMP_COST = 100;
const REVERSE_START_COST = 15;

/** 1 follows the route as it was recorded, and -1 walks it from the other end. */
type Direction = 1 | -1;

export interface RouteProgress {
  status: 'approaching' | 'onRoute' | 'offRoute' | 'inHiddenPart' | 'arrived';
  alongM: number;
  direction: Direction;
  remainingM: number;
}

interface Hypothesis {
  alongM: number;
  direction: Direction;
  cost: number;
}

interface RouteMatcher {
  addPosition(position: LocationFix): void;
  /** Returns the same object until the progress changes. */
  getProgress(): RouteProgress;
}

/**
 * Matches positions to a route with the Viterbi algorithm. Where the route passes a place twice,
 * the nearest point is ambiguous, so each nearby point is scored by how well it continues the walk.
 */
export function createRouteMatcher(line: RouteLine): RouteMatcher {
  let hypotheses: Hypothesis[] = [
    { alongM: 0, direction: 1, cost: 0 },
    { alongM: line.lengthM, direction: -1, cost: REVERSE_START_COST },
  ];
  let progress: RouteProgress = {
    status: 'approaching',
    alongM: 0,
    direction: 1,
    remainingM: line.lengthM,
  };
  let previousPosition: LocationFix | null = null;
  let matchedDistanceM = 0;

  function getTransitionCost(alongM: number, direction: Direction, stepM: number): number {
    const costs = hypotheses
      .filter(previous => previous.direction === direction)
      .map(previous => previous.cost + Math.abs(alongM - previous.alongM - direction * stepM));
    return Math.min(JUMP_COST, ...costs);
  }

  function getUnmatchedStatus(radiusM: number): RouteProgress['status'] {
    if (progress.status !== 'onRoute') {
      return progress.status;
    }
    const isAtGap = line.gapDistancesM.some(gapM => Math.abs(gapM - progress.alongM) <= radiusM);
    return isAtGap ? 'inHiddenPart' : 'offRoute';
  }

  function matchPosition(position: LocationFix, stepM: number): RouteProgress {
    const radiusM = ROUTE_TOLERANCE_M + position.accuracyM;
    const candidates = projectOntoLine(line, position, radiusM).flatMap(({ alongM, offsetM }) =>
      ([1, -1] as const).map(direction => ({
        alongM,
        direction,
        cost: offsetM + getTransitionCost(alongM, direction, stepM),
      })),
    );
    if (candidates.length === 0) {
      return { ...progress, status: getUnmatchedStatus(radiusM) };
    }
    const best = candidates.reduce((a, b) => (b.cost < a.cost ? b : a));
    hypotheses = candidates.map(candidate => ({ ...candidate, cost: candidate.cost - best.cost }));
    matchedDistanceM += stepM;

    const { alongM, direction } = best;
    const remainingM = direction === 1 ? line.lengthM - alongM : alongM;
    // The end of a loop is also its start, so arriving needs most of the route to be walked.
    const hasArrived = remainingM <= LINE_END_RADIUS_M && matchedDistanceM >= line.lengthM / 2;
    return hasArrived
      ? { status: 'arrived', alongM, direction, remainingM: 0 }
      : { status: 'onRoute', alongM, direction, remainingM };
  }

  return {
    getProgress: () => progress,
    addPosition(position) {
      const stepM = measureDistanceM(previousPosition ?? position, position);
      if (progress.status !== 'arrived' && (!previousPosition || stepM >= MIN_UPDATE_STEP_M)) {
        previousPosition = position;
        progress = matchPosition(position, progress.status === 'onRoute' ? stepM : 0);
      }
    },
  };
}

/** Returns the nearest waypoint that is not yet passed. distanceM is measured along the line. */
export function findNextWaypoint<Waypoint extends { distanceM: number }>(
  waypoints: Waypoint[],
  { alongM, direction }: RouteProgress,
): { waypoint: Waypoint; aheadM: number } | null {
  const upcoming = waypoints
    .map(waypoint => ({ waypoint, aheadM: (waypoint.distanceM - alongM) * direction }))
    .filter(({ aheadM }) => aheadM >= 0);
  return upcoming.sort((a, b) => a.aheadM - b.aheadM)[0] ?? null;
}
