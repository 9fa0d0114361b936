import { generateTrack } from '../../dev/tracks/generateTrack';
import { computeWalkStatistics } from './walkStatistics';

const measureLegs = (legs, options) => computeWalkStatistics([generateTrack(legs, options)]);

it('counts nothing between segments', () => {
  const fixes = generateTrack([{ seconds: 600 }]);
  const statistics = computeWalkStatistics([fixes.slice(0, 101), fixes.slice(500)]);
  expect(statistics).toMatchObject({ distanceM: expect.closeTo(200, 0), movingSeconds: 200 });
});

it('counts a stop shorter than two minutes as moving time', () => {
  const legs = [{ seconds: 100 }, { seconds: 90, speedMPerS: 0 }, { seconds: 100 }];
  expect(measureLegs(legs).movingSeconds).toBe(290);
});

it('counts at most two minutes of a long stop', () => {
  const legs = [{ seconds: 100 }, { seconds: 1200, speedMPerS: 0 }, { seconds: 100 }];
  const { movingSeconds } = measureLegs(legs);
  expect(movingSeconds).toBeGreaterThan(300);
  expect(movingSeconds).toBeLessThanOrEqual(320);
});

it('has no moving time without timestamps', () => {
  const points = generateTrack([{ seconds: 100 }]).map(fix => ({ ...fix, timestampMs: null }));
  expect(computeWalkStatistics([points]).movingSeconds).toBe(0);
});

it('has no elevation gain without altitudes', () => {
  const points = generateTrack([{ seconds: 100 }]).map(fix => ({ ...fix, altitudeM: null }));
  expect(computeWalkStatistics([points]).elevationGainM).toBeNull();
});

it('adds climbs and ignores descents', () => {
  const legs = [0, 30, 0, -30, 0, 20, 0].map(climbM => ({ seconds: 400, climbM }));
  expect(measureLegs(legs).elevationGainM).toBe(50);
});

it('finds no climb in altitude noise on the flat', () => {
  expect(measureLegs([{ seconds: 2000 }], { noiseM: 3 }).elevationGainM).toBe(0);
});
