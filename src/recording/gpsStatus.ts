import type { LocationFix } from '../services/location';

export const GOOD_ACCURACY_M = 10;
/** A less accurate fix is never recorded. */
export const MAX_ACCURACY_M = 30;

const MAX_SILENCE_MS = 20_000;

export type GpsStatus = 'searching' | 'weak' | 'fair' | 'good';

/** silenceMs is the time since fix arrived. */
export function getGpsStatus(fix: LocationFix | null, silenceMs: number): GpsStatus {
  if (!fix || silenceMs > MAX_SILENCE_MS) {
    return 'searching';
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return 'weak';
  }
  return fix.accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good';
}
