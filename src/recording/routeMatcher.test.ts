import { generateTrack, offsetCoordinate, TRACK_ORIGIN } from '../../dev/tracks/generateTrack';
import { buildRouteLine } from './routeLine';
import { createRouteMatcher, findNextWaypoint } from './routeMatcher';

const north = seconds => ({ seconds, headingDegrees: 0 });
const east = seconds => ({ seconds, headingDegrees: 90 });
const south = seconds => ({ seconds, headingDegrees: 180 });
const west = seconds => ({ seconds, headingDegrees: 270 });

const createPart = (...points) =>
  points.map(([eastM, northM]) => offsetCoordinate(TRACK_ORIGIN, eastM, northM));

const STRAIGHT = [createPart([0, 0], [0, 1000])];
const LOOP = [createPart([0, 0], [0, 300], [300, 300], [300, 0], [0, 0])];
const OUT_AND_BACK = [createPart([0, 0], [0, 500], [3, 0])];
const FIGURE_OF_EIGHT = [
  createPart([0, 0], [0, 400], [200, 400], [200, 200], [-200, 200], [-200, 0], [0, 0]),
];
const TWO_PARTS = [createPart([0, 0], [0, 300]), createPart([0, 700], [0, 1000])];

/** Walks legs at 1 m/s with GPS noise, so each second is a metre. */
function followRoute(track, legs, options = {}) {
  const matcher = createRouteMatcher(buildRouteLine(track));
  generateTrack(legs, { noiseM: 3, ...options }).forEach(matcher.addPosition);
  return matcher.getProgress();
}

describe.each([1, 2, 3, 4, 5])('with noise seed %i', seed => {
  it.each([
    ['at the start of a loop', LOOP, [{ seconds: 60, speedMPerS: 0 }], 1200],
    ['part of the way round a loop', LOOP, [north(300), east(100)], 800],
    ['on a loop walked in reverse', LOOP, [east(300), north(100)], 800],
    ['on the way out', OUT_AND_BACK, [north(200)], 800],
    ['on the way back', OUT_AND_BACK, [north(500), south(300)], 200],
    ['after turning back early', OUT_AND_BACK, [north(300), south(150)], 150],
    ['at the first pass of a crossing', FIGURE_OF_EIGHT, [north(200)], 1400],
    [
      'at the second pass of a crossing',
      FIGURE_OF_EIGHT,
      [north(400), east(200), south(200), west(200)],
      600,
    ],
    ['after a short cut', LOOP, [north(150), east(300), south(70)], 380],
    ['after a hidden part', TWO_PARTS, [north(800)], 200],
  ])('gives the remaining distance %s', (_title, track, legs, expectedM) => {
    const { status, remainingM } = followRoute(track, legs, { seed });
    expect(status).toBe('onRoute');
    expect(Math.abs(remainingM - expectedM)).toBeLessThan(25);
  });

  it('stays arrived when the walker carries on past the end of a loop', () => {
    const legs = [north(300), east(300), south(300), west(300), north(100)];
    expect(followRoute(LOOP, legs, { seed }).status).toBe('arrived');
  });
});

it('is approaching, not off route, before the route is reached', () => {
  const origin = offsetCoordinate(TRACK_ORIGIN, 0, -300);
  expect(followRoute(STRAIGHT, [north(100)], { origin }).status).toBe('approaching');
});

it('is off route 60 m from the line', () => {
  expect(followRoute(STRAIGHT, [north(200), east(60)]).status).toBe('offRoute');
});

it('is on route again after returning to the line', () => {
  expect(followRoute(STRAIGHT, [north(200), east(60), west(60)]).status).toBe('onRoute');
});

it('is not off route inside a hidden part', () => {
  expect(followRoute(TWO_PARTS, [north(500)]).status).toBe('inHiddenPart');
});

describe('findNextWaypoint', () => {
  const waypoints = [{ distanceM: 100 }, { distanceM: 900 }, { distanceM: 500 }];

  it('skips waypoints that are behind', () => {
    const next = findNextWaypoint(waypoints, { alongM: 300, direction: 1 });
    expect(next).toEqual({ waypoint: { distanceM: 500 }, aheadM: 200 });
  });

  it('looks the other way on a route walked in reverse', () => {
    const next = findNextWaypoint(waypoints, { alongM: 400, direction: -1 });
    expect(next).toEqual({ waypoint: { distanceM: 100 }, aheadM: 300 });
  });
});
