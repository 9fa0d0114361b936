import { type Coordinate, measureDistanceM } from '../utils/geometry';
import { addAltitude, type ElevationState, startElevationSegment } from './elevationGain';

/** A shorter walk can only be discarded. */
export const MIN_WALK_DISTANCE_M = 50;

const MAX_STATIONARY_SECONDS = 120;
const STATIONARY_RADIUS_M = 20;
/** Below a toddler's 0.3 m/s. */
export const MIN_MOVING_SPEED_M_PER_S = 0.2;
const STROLLING_SPEED_M_PER_S = 1;

export interface TrackPoint extends Coordinate {
  altitudeM: number | null;
  /** Null in an imported track without times. */
  timestampMs: number | null;
}

export interface WalkStatistics {
  distanceM: number;
  movingSeconds: number;
  /** Null when no point has an altitude. */
  elevationGainM: number | null;
}

/** Running totals, updated in constant time per point. */
export interface StatisticsState {
  distanceM: number;
  movingSeconds: number;
  /** How much longer the walker can stay near stationaryCentre before moving time stops. */
  remainingStationarySeconds: number;
  stationaryCentre: Coordinate | null;
  previousPoint: TrackPoint | null;
  elevation: ElevationState;
}

export function startStatisticsSegment(state?: StatisticsState): StatisticsState {
  return {
    distanceM: state?.distanceM ?? 0,
    movingSeconds: state?.movingSeconds ?? 0,
    remainingStationarySeconds: MAX_STATIONARY_SECONDS,
    stationaryCentre: null,
    previousPoint: null,
    elevation: startElevationSegment(state?.elevation.gainM ?? null),
  };
}

function getIntervalSeconds(from: TrackPoint, to: TrackPoint): number {
  if (from.timestampMs === null || to.timestampMs === null) {
    return 0;
  }
  return Math.max(0, to.timestampMs - from.timestampMs) / 1000;
}

export function addStatisticsPoint(state: StatisticsState, point: TrackPoint): StatisticsState {
  const previousPoint = state.previousPoint ?? point;
  const stationaryCentre = state.stationaryCentre ?? point;
  const stepM = measureDistanceM(previousPoint, point);
  const intervalSeconds = getIntervalSeconds(previousPoint, point);
  const isMoving =
    measureDistanceM(stationaryCentre, point) > STATIONARY_RADIUS_M &&
    stepM >= intervalSeconds * MIN_MOVING_SPEED_M_PER_S;
  // Distance covered during a stop still takes time, or pacing to and fro would distort the pace.
  const walkingSeconds = isMoving
    ? intervalSeconds
    : Math.min(intervalSeconds, stepM / STROLLING_SPEED_M_PER_S);
  const stationarySeconds = Math.min(
    intervalSeconds - walkingSeconds,
    state.remainingStationarySeconds,
  );
  return {
    distanceM: state.distanceM + stepM,
    movingSeconds: state.movingSeconds + walkingSeconds + stationarySeconds,
    remainingStationarySeconds: isMoving
      ? MAX_STATIONARY_SECONDS
      : state.remainingStationarySeconds - stationarySeconds,
    stationaryCentre: isMoving ? point : stationaryCentre,
    previousPoint: point,
    elevation: addAltitude(state.elevation, point.altitudeM, state.distanceM + stepM),
  };
}

/** Measures points as they are, without filtering. Nothing is counted between segments. */
export function computeWalkStatistics(segments: TrackPoint[][]): WalkStatistics {
  const { distanceM, movingSeconds, elevation } = segments.reduce(
    (state, segment) => segment.reduce(addStatisticsPoint, startStatisticsSegment(state)),
    startStatisticsSegment(),
  );
  return {
    distanceM,
    movingSeconds: Math.round(movingSeconds),
    elevationGainM: elevation.gainM === null ? null : Math.round(elevation.gainM),
  };
}

export function isLongEnoughToSave(walk: { distanceM: number } | undefined): boolean {
  return walk !== undefined && walk.distanceM >= MIN_WALK_DISTANCE_M;
}
