import {
  differenceInDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameYear,
} from 'date-fns';

const MAX_RELATIVE_DAYS = 7;

/** "Just now", "2 hours ago", "3 May" or "3 May 2025" */
export function formatTimeAgo(time: string | number, nowMs = Date.now()): string {
  // Also covers a time in the future, from a phone whose clock is slow.
  if (differenceInMinutes(nowMs, time) < 1) {
    return 'Just now';
  }
  if (differenceInDays(nowMs, time) < MAX_RELATIVE_DAYS) {
    return formatDistanceStrict(time, nowMs, { addSuffix: true, roundingMethod: 'floor' });
  }
  return format(time, isSameYear(time, nowMs) ? 'd MMM' : 'd MMM yyyy');
}
