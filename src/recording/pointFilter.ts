import type { LocationFix } from '../services/location';
import { measureDistanceM } from '../utils/geometry';
import { GOOD_ACCURACY_M } from './gpsStatus';
import {
  createMotionEstimator,
  getElapsedSeconds,
  MAX_WALKING_SPEED_M_PER_S,
  SPEED_WINDOW_SECONDS,
} from './motionEstimator';
import { MIN_MOVING_SPEED_M_PER_S, MIN_WALK_DISTANCE_M } from './walkStatistics';

const MIN_STEP_M = 5;
const MAX_STEP_M = 50;
const STEP_PER_JITTER = 6;
const STEP_PER_POOR_ACCURACY = 2;
const STOP_SECONDS = 30;
const MIN_STEP_AFTER_STOP_M = 25;
const STEP_PER_ACCURACY_AFTER_STOP = 3;
const MIN_SECONDS_BESIDE_VEHICLE = 60;

export type TrackEvent =
  /** An accepted point. The first one after an end opens a segment. */
  | { type: 'point'; point: LocationFix }
  /** The point that closes the open segment, unless a later point or checkpoint replaces it. */
  | { type: 'checkpoint'; point: LocationFix }
  | { type: 'endSegment' }
  | { type: 'discardSegment' };

/** Turns usable, ordered fixes into track events. docs/recording.md has the rules. */
interface PointFilter {
  addFix(fix: LocationFix): void;
  endSegment(): void;
  isInVehicle(): boolean;
}

interface OpenSegment {
  firstPoint: LocationFix;
  lastPoint: LocationFix;
  distanceM: number;
  /** The worst accuracy since lastPoint, inclusive. */
  worstAccuracyM: number;
  isConfirmed: boolean;
}

/** Noise adds distance to every step, so the noisier the signal, the longer a step must be. */
function getMinStepM(
  { lastPoint, worstAccuracyM }: OpenSegment,
  fix: LocationFix,
  jitterM: number,
): number {
  const limitsM = [MIN_STEP_M, STEP_PER_JITTER * jitterM];
  if (worstAccuracyM > GOOD_ACCURACY_M) {
    limitsM.push(STEP_PER_POOR_ACCURACY * worstAccuracyM);
  }
  if (getElapsedSeconds(lastPoint, fix) > STOP_SECONDS) {
    limitsM.push(MIN_STEP_AFTER_STOP_M, STEP_PER_ACCURACY_AFTER_STOP * fix.accuracyM);
  }
  return Math.min(MAX_STEP_M, Math.max(...limitsM));
}

/** Next to a ride, a short slow stretch is a queue or a bus stop. */
function isLongEnoughBesideVehicle({ firstPoint, lastPoint, distanceM }: OpenSegment): boolean {
  return (
    distanceM >= MIN_WALK_DISTANCE_M &&
    getElapsedSeconds(firstPoint, lastPoint) >= MIN_SECONDS_BESIDE_VEHICLE
  );
}

export function createPointFilter(onEvent: (event: TrackEvent) => void): PointFilter {
  const estimateMotion = createMotionEstimator();
  let segment: OpenSegment | null = null;
  let hasSeenVehicle = false;

  function closeSegment(type: 'endSegment' | 'discardSegment') {
    if (segment) {
      segment = null;
      onEvent({ type });
    }
  }

  function endSegment() {
    const isKept = !hasSeenVehicle || (segment !== null && isLongEnoughBesideVehicle(segment));
    closeSegment(isKept ? 'endSegment' : 'discardSegment');
  }

  function extendSegment(openSegment: OpenSegment, fix: LocationFix, jitterM: number) {
    const { lastPoint } = openSegment;
    const stepM = measureDistanceM(lastPoint, fix);
    const speedMPerS = stepM / getElapsedSeconds(lastPoint, fix);
    if (speedMPerS > MAX_WALKING_SPEED_M_PER_S) {
      return;
    }
    openSegment.isConfirmed ||= getElapsedSeconds(lastPoint, fix) >= SPEED_WINDOW_SECONDS;
    openSegment.worstAccuracyM = Math.max(openSegment.worstAccuracyM, fix.accuracyM);
    if (openSegment.isConfirmed && stepM >= getMinStepM(openSegment, fix, jitterM)) {
      openSegment.lastPoint = fix;
      openSegment.distanceM += stepM;
      openSegment.worstAccuracyM = fix.accuracyM;
      onEvent({ type: 'point', point: fix });
      return;
    }
    // Drift while standing still advances the time but not the position.
    const isMoving = speedMPerS >= MIN_MOVING_SPEED_M_PER_S;
    const point = isMoving ? fix : { ...lastPoint, timestampMs: fix.timestampMs };
    onEvent({ type: 'checkpoint', point });
  }

  function addFix(fix: LocationFix) {
    const { isTooFast, isInVehicle, isAfterSignalGap, jitterM } = estimateMotion(fix);
    if (isInVehicle) {
      hasSeenVehicle = true;
      endSegment();
      return;
    }
    if (!segment?.isConfirmed && (isTooFast || isAfterSignalGap)) {
      closeSegment('discardSegment');
    }
    if (isTooFast) {
      return;
    }
    if (segment) {
      extendSegment(segment, fix, jitterM);
    } else {
      segment = {
        firstPoint: fix,
        lastPoint: fix,
        distanceM: 0,
        worstAccuracyM: fix.accuracyM,
        isConfirmed: false,
      };
      onEvent({ type: 'point', point: fix });
    }
  }

  return { addFix, endSegment, isInVehicle: () => hasSeenVehicle && !segment?.isConfirmed };
}
