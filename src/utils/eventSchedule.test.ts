import {
  formatEndTime,
  formatForeignStart,
  formatPeriod,
  getEventPhase,
  isEventListed,
} from './eventSchedule';

const MONDAY_NOON_MS = new Date(2027, 0, 11, 12).getTime();

function buildEvent(startHour, status = 'scheduled') {
  return { startsAt: new Date(2027, 0, 11, startHour).toISOString(), durationMin: 120, status };
}

it.each([
  [13, 'upcoming'],
  [11, 'inProgress'],
  [10, 'finished'],
])('gives a cached two-hour event at %i:00 the phase %s at noon', (startHour, expectedPhase) => {
  expect(getEventPhase(buildEvent(startHour), MONDAY_NOON_MS)).toBe(expectedPhase);
});

it('lists a cancelled event only until its start', () => {
  const events = [buildEvent(13, 'cancelled'), buildEvent(11, 'cancelled')];

  expect(events.map(event => isEventListed(event, MONDAY_NOON_MS))).toEqual([true, false]);
});

it.each([
  ['2027-01-11T23:00', 'Today'],
  ['2027-01-17T10:00', 'This week'],
  ['2027-01-18T10:00', 'Next week'],
  ['2027-01-25T10:00', 'Later in January'],
  ['2027-02-01T10:00', 'February'],
  ['2028-01-11T10:00', 'January 2028'],
])('puts %s under "%s"', (startsAt, expectedPeriod) => {
  expect(formatPeriod(startsAt, MONDAY_NOON_MS)).toBe(expectedPeriod);
});

it('says when an event ends after midnight', () => {
  expect(formatEndTime(buildEvent(23))).toBe('01:00 the next day');
});

it('omits the foreign start when the phone does not know the time zone', () => {
  expect(formatForeignStart(buildEvent(10).startsAt, 'Europe/Unlisted')).toBeNull();
});
