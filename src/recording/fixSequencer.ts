import type { LocationFix } from '../services/location';

const MAX_FIRST_FIX_AGE_MS = 10_000;
const CLOCK_CHANGE_FIX_COUNT = 3;
const NOMINAL_FIX_INTERVAL_MS = 1000;

/**
 * Returns a function that yields fixes with strictly increasing timestamps, or null for a stale or
 * out-of-order fix. Only the first fix, which can come from the device's cache, is compared with
 * startTimeMs, so a phone whose clock disagrees with GPS time still records.
 */
export function createFixSequencer(startTimeMs: number): (fix: LocationFix) => LocationFix | null {
  let isFirstFix = true;
  let latestTimestampMs = -Infinity;
  let offsetMs = 0;
  let outOfOrderCount = 0;

  return fix => {
    const isStale = isFirstFix && startTimeMs - fix.timestampMs > MAX_FIRST_FIX_AGE_MS;
    isFirstFix = false;
    if (isStale || fix.timestampMs + offsetMs === latestTimestampMs) {
      return null;
    }
    if (fix.timestampMs + offsetMs < latestTimestampMs) {
      outOfOrderCount += 1;
      if (outOfOrderCount < CLOCK_CHANGE_FIX_COUNT) {
        return null;
      }
      // The clock was set back. Shift later fixes so that they continue the same timeline.
      offsetMs = latestTimestampMs + outOfOrderCount * NOMINAL_FIX_INTERVAL_MS - fix.timestampMs;
    }
    outOfOrderCount = 0;
    latestTimestampMs = fix.timestampMs + offsetMs;
    return { ...fix, timestampMs: latestTimestampMs };
  };
}
