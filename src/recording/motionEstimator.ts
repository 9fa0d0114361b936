import type { LocationFix } from '../services/location';
import { measureDistanceM } from '../utils/geometry';

export const MAX_WALKING_SPEED_M_PER_S = 4;
export const SPEED_WINDOW_SECONDS = 5;

const VEHICLE_WINDOW_SECONDS = 20;
/** A single outlier exceeds the vehicle speed for one fix only. */
const VEHICLE_FIX_COUNT = 3;
const SIGNAL_GAP_SECONDS = 60;
const MAX_SIGNAL_GAP_SPEED_M_PER_S = 2;
/** Faster than any train: the device has corrected a wrong position. */
const RELOCATION_SPEED_M_PER_S = 300;
const JITTER_SMOOTHING_FACTOR = 0.1;

interface MotionEstimate {
  /** Faster than walking over the last few seconds: an outlier, or the start of a ride. */
  isTooFast: boolean;
  isInVehicle: boolean;
  isAfterSignalGap: boolean;
  /** Running mean of how far a fix lands from where the previous two predicted it. */
  jitterM: number;
}

export function getElapsedSeconds(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** Returns a function that classifies each fix against the fixes before it. */
export function createMotionEstimator(): (fix: LocationFix) => MotionEstimate {
  /** Newest first, reaching back just past the vehicle window. */
  let recentFixes: LocationFix[] = [];
  let vehicleSpeedFixCount = 0;
  let jitterM = 0;

  function exceedsWalkingSpeed(fix: LocationFix, windowSeconds: number): boolean {
    const reference =
      recentFixes.find(recent => getElapsedSeconds(recent, fix) >= windowSeconds) ??
      recentFixes.at(-1) ??
      fix;
    const elapsedSeconds = Math.max(windowSeconds, getElapsedSeconds(reference, fix));
    return measureDistanceM(reference, fix) > MAX_WALKING_SPEED_M_PER_S * elapsedSeconds;
  }

  function updateJitter(fix: LocationFix) {
    const [previous, earlier] = recentFixes;
    if (!previous || !earlier || getElapsedSeconds(earlier, fix) > SPEED_WINDOW_SECONDS) {
      return;
    }
    const ratio = getElapsedSeconds(previous, fix) / getElapsedSeconds(earlier, previous);
    const predicted = {
      lat: previous.lat + (previous.lat - earlier.lat) * ratio,
      lng: previous.lng + (previous.lng - earlier.lng) * ratio,
    };
    // A long extrapolation magnifies the error, so scale it back to one interval.
    const errorM = measureDistanceM(predicted, fix) / Math.max(1, ratio);
    jitterM += JITTER_SMOOTHING_FACTOR * (errorM - jitterM);
  }

  return fix => {
    const previous = recentFixes[0] ?? fix;
    const intervalSeconds = getElapsedSeconds(previous, fix);
    const isAfterSignalGap = intervalSeconds > SIGNAL_GAP_SECONDS;
    const maxSpeedMPerS = isAfterSignalGap
      ? MAX_SIGNAL_GAP_SPEED_M_PER_S
      : RELOCATION_SPEED_M_PER_S;
    const isRelocated =
      measureDistanceM(previous, fix) > maxSpeedMPerS * Math.max(1, intervalSeconds);
    if (isAfterSignalGap || isRelocated) {
      recentFixes = [];
    }

    const isTooFast = exceedsWalkingSpeed(fix, SPEED_WINDOW_SECONDS);
    const hasVehicleSpeed = exceedsWalkingSpeed(fix, VEHICLE_WINDOW_SECONDS);
    vehicleSpeedFixCount = hasVehicleSpeed ? vehicleSpeedFixCount + 1 : 0;
    if (!isTooFast) {
      updateJitter(fix);
    }

    const windowEndIndex = recentFixes.findIndex(
      recent => getElapsedSeconds(recent, fix) >= VEHICLE_WINDOW_SECONDS,
    );
    recentFixes = [
      fix,
      ...recentFixes.slice(0, windowEndIndex < 0 ? undefined : windowEndIndex + 1),
    ];
    const isInVehicle = isRelocated || vehicleSpeedFixCount >= VEHICLE_FIX_COUNT;
    return { isTooFast, isInVehicle, isAfterSignalGap, jitterM };
  };
}
