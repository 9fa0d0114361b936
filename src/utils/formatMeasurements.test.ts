import {
  formatClockDuration,
  formatDistanceWithUnit,
  formatDuration,
  formatEstimatedTime,
  formatPace,
} from './formatMeasurements';

it('converts a distance to miles', () => {
  expect(formatDistanceWithUnit(4828, 'mi')).toBe('3.0 mi');
});

it('shows a dash for pace below 100 m', () => {
  expect(formatPace(90, 99, 'km')).toBe('–');
});

it.each([
  ['km', '15:00'],
  ['mi', '24:08'],
])('shows pace in minutes per %s', (units, expected) => {
  expect(formatPace(1800, 2000, units)).toBe(expected);
});

it('adds hours to a clock duration', () => {
  expect(formatClockDuration(3909)).toBe('1:05:09');
});

it('carries rounded minutes into the hour', () => {
  expect(formatDuration(3590)).toBe('1 h');
});

it.each([
  [1200, '20 min'],
  [2000, '30 min'],
  [5000, '1 h 15 min'],
])('estimates %i m at buggy pace as %s', (distanceM, expected) => {
  expect(formatEstimatedTime(distanceM)).toBe(expected);
});
