import { describeRemainder, listRouteHints } from './describeRouteProgress';

const ROUTE = {
  isPartlyHidden: false,
  accessibility: {
    obstacles: [
      { kind: 'stile', distanceM: 100, hasRamp: false },
      { kind: 'steps', distanceM: 620, hasRamp: true },
    ],
    facilities: [
      { kind: 'bench', distanceM: 510 },
      { kind: 'toilets', distanceM: 1700 },
    ],
  },
};
const PROGRESS = { status: 'onRoute', alongM: 500, direction: 1, remainingM: 1320 };

const listLabels = (route, progress, units = 'km') =>
  listRouteHints(route, progress, units).map(hint => hint.label);

it('gives the distance and time to go', () => {
  expect(describeRemainder(ROUTE, PROGRESS, 'km')).toBe('1.32 km to go · 20 min');
});

it('gives a lower bound on a partly hidden route', () => {
  expect(describeRemainder({ ...ROUTE, isPartlyHidden: true }, PROGRESS, 'km')).toMatch(
    /^At least/,
  );
});

it('names the next obstacle and the next toilets', () => {
  expect(listLabels(ROUTE, PROGRESS)).toEqual(['Steps with ramp in 120 m', 'Toilets in 1.2 km']);
});

it('uses yards and miles for a user who chose miles', () => {
  expect(listLabels(ROUTE, PROGRESS, 'mi')).toEqual([
    'Steps with ramp in 130 yd',
    'Toilets in 0.7 mi',
  ]);
});

it('has no hint on a route that was not checked against the map', () => {
  expect(listLabels({ ...ROUTE, accessibility: null }, PROGRESS)).toEqual([]);
});

it('replaces the waypoints when off route', () => {
  expect(listLabels(ROUTE, { ...PROGRESS, status: 'offRoute' })).toEqual(['Off route']);
});
