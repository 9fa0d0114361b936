import type { LocationFix } from '../services/location';

export const GOOD_ACCURACY_M = 10;
/** A less accurate fix is never recorded. */
export const MAX_ACCURACY_M = 30;

export type GpsStatus = 'searching' | 'weak' | 'fair' | 'good';

export function getGpsStatus(fix: LocationFix | null): GpsStatus {
  if (!fix) {
    return 'searching';
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return 'weak';
  }
  return fix.accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good';
}
