import { formatTimeAgo } from './formatTimeAgo';

const NOW_MS = Date.parse('2026-05-20T12:00:00');

test.each([
  ['2026-05-20T12:05:00', 'Just now'],
  ['2026-05-20T11:59:30', 'Just now'],
  ['2026-05-20T09:10:00', '2 hours ago'],
  ['2026-05-03T12:00:00', '3 May'],
  ['2025-05-03T12:00:00', '3 May 2025'],
])('formats %s as "%s"', (time, expectedText) => {
  expect(formatTimeAgo(time, NOW_MS)).toBe(expectedText);
});
