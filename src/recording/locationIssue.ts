import type { LocationPermission } from '../services/permissions';

/** Why nothing can be recorded. Approximate fixes are all beyond the accuracy limit. */
export type LocationIssue = 'denied' | 'blocked' | 'servicesDisabled' | 'approximate';

export function getLocationIssue({ status, isPrecise }: LocationPermission): LocationIssue | null {
  if (status !== 'granted') {
    return status;
  }
  return isPrecise ? null : 'approximate';
}
