import {
  addMinutes,
  differenceInCalendarDays,
  differenceInCalendarWeeks,
  format,
  isSameDay,
  isSameMonth,
  isSameYear,
  set,
} from 'date-fns';

interface EventSchedule {
  startsAt: string;
  durationMin: number;
}

interface EventWithStatus extends EventSchedule {
  status: 'scheduled' | 'cancelled' | 'finished';
}

export type EventPhase = 'upcoming' | 'inProgress' | 'cancelled' | 'finished';

function getEndTime({ startsAt, durationMin }: EventSchedule): Date {
  return addMinutes(startsAt, durationMin);
}

/** Also consults the clock, because a cached event's status goes stale. */
export function getEventPhase(event: EventWithStatus, nowMs: number): EventPhase {
  if (event.status !== 'scheduled') {
    return event.status;
  }
  if (getEndTime(event).getTime() <= nowMs) {
    return 'finished';
  }
  return Date.parse(event.startsAt) <= nowMs ? 'inProgress' : 'upcoming';
}

export function isActivePhase(phase: EventPhase): boolean {
  return phase === 'upcoming' || phase === 'inProgress';
}

/** An event is listed until it ends or, if cancelled, until its start. */
export function isEventListed(event: EventWithStatus, nowMs: number): boolean {
  return isActivePhase(getEventPhase(event, nowMs)) || Date.parse(event.startsAt) > nowMs;
}

/** "Today", "This week", "Next week", "Later in January", "February" or "March 2028" */
export function formatPeriod(startsAt: string, nowMs: number): string {
  if (differenceInCalendarDays(startsAt, nowMs) <= 0) {
    return 'Today';
  }
  const weekOffset = differenceInCalendarWeeks(startsAt, nowMs, { weekStartsOn: 1 });
  if (weekOffset <= 1) {
    return weekOffset === 0 ? 'This week' : 'Next week';
  }
  if (isSameMonth(startsAt, nowMs)) {
    return `Later in ${format(startsAt, 'MMMM')}`;
  }
  return format(startsAt, isSameYear(startsAt, nowMs) ? 'MMMM' : 'MMMM yyyy');
}

/** "Tuesday 12 January", with the year when it is not the current one. */
export function formatEventDate(startsAt: string, nowMs: number): string {
  return format(startsAt, isSameYear(startsAt, nowMs) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatClockTime(time: string | Date): string {
  return format(time, 'HH:mm');
}

/** "11:30" or "00:30 the next day" */
export function formatEndTime(schedule: EventSchedule): string {
  const endTime = getEndTime(schedule);
  return `${formatClockTime(endTime)}${isSameDay(endTime, schedule.startsAt) ? '' : ' the next day'}`;
}

/** The start on the meeting point's clocks, or null when it reads the same as on the phone's. */
export function formatForeignStart(startsAt: string, timeZone: string): string | null {
  const formatStart = (options?: Intl.DateTimeFormatOptions) =>
    new Date(startsAt).toLocaleString('en-GB', {
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      ...options,
    });
  try {
    const foreignStart = formatStart({ timeZone });
    return foreignStart === formatStart() ? null : foreignStart;
  } catch {
    // Hermes throws a RangeError for a timeZone that the phone's own database does not list.
    return null;
  }
}

/** Takes only the picked date or time, so a new date keeps its clock time across a clock change. */
export function applyPickedValue(startsAt: string, mode: 'date' | 'time', picked: Date): string {
  const values =
    mode === 'date'
      ? { year: picked.getFullYear(), month: picked.getMonth(), date: picked.getDate() }
      : { hours: picked.getHours(), minutes: picked.getMinutes() };
  return set(startsAt, { ...values, seconds: 0, milliseconds: 0 }).toISOString();
}
