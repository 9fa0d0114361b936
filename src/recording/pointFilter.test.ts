import { createFakeFiles } from '../../dev/fakes/fakeDisk';
import { generateTrack, offsetCoordinate } from '../../dev/tracks/generateTrack';
import { replayTrack } from '../../dev/tracks/replayRecorder';

const walk = metres => ({ seconds: metres, speedMPerS: 1 });
const stand = seconds => ({ seconds, speedMPerS: 0 });
const drive = seconds => ({ seconds, speedMPerS: 12 });

async function recordFixes(fixes) {
  const files = createFakeFiles({ entries: new Map() }, () => false);
  const { statistics, segments } = await replayTrack(files, fixes);
  return { ...statistics, segments };
}

const recordLegs = (legs, options?) => recordFixes(generateTrack(legs, options));
const moveEast = (fix, eastM) => ({ ...fix, ...offsetCoordinate(fix, eastM, 0) });

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

describe('single fixes', () => {
  it('rejects a fix with accuracy above 30 m', async () => {
    expect((await recordLegs([{ ...walk(200), accuracyM: 31 }])).segments).toEqual([]);
  });

  it('accepts a fix with accuracy of exactly 30 m', async () => {
    expectWithin((await recordLegs([{ ...walk(200), accuracyM: 30 }])).distanceM, 200, 1);
  });

  it('rejects an outlier that implies more than 4 m/s', async () => {
    const fixes = generateTrack([walk(200)]);
    fixes[100] = moveEast(fixes[100], 150);
    const { distanceM, segments } = await recordFixes(fixes);
    expectWithin(distanceM, 200, 1);
    expect(segments).toHaveLength(1);
  });

  it.each([60, 500])('drops a first fix that is %i m out', async errorM => {
    const fixes = generateTrack([walk(300)]);
    fixes[0] = moveEast(fixes[0], errorM);
    expectWithin((await recordFixes(fixes)).distanceM, 300, 10);
  });

  it('starts afresh when the device corrects a position that was kilometres out', async () => {
    const fixes = generateTrack([stand(10), walk(300)]).map((fix, index) =>
      index < 10 ? moveEast(fix, 5000) : fix,
    );
    const { distanceM, segments } = await recordFixes(fixes);
    expectWithin(distanceM, 300, 2);
    expect(segments).toHaveLength(1);
  });

  it('ignores a fix that arrives out of order', async () => {
    const fixes = generateTrack([walk(200)]);
    fixes.splice(150, 0, fixes[20]);
    expect(await recordFixes(fixes)).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      movingSeconds: 200,
    });
  });
});

describe('signal gaps', () => {
  it('counts a gap crossed at walking speed', async () => {
    const legs = [walk(100), { ...walk(300), hasSignal: false }, walk(100)];
    expect(await recordLegs(legs)).toMatchObject({
      distanceM: expect.closeTo(500, 0),
      movingSeconds: 500,
    });
  });

  it('leaves out a gap crossed faster than 2 m/s', async () => {
    const legs = [walk(100), { seconds: 300, speedMPerS: 3, hasSignal: false }, walk(100)];
    expectWithin((await recordLegs(legs)).distanceM, 200, 5);
  });
});

describe.each([1, 2, 3, 4, 5])('with 3 m of noise, seed %i', seed => {
  const options = { noiseM: 3, seed };

  it('measures a steady walk within 6%', async () => {
    expectWithin((await recordLegs([walk(2000)], options)).distanceM, 2000, 120);
  });

  it('measures a jog within 3%', async () => {
    const legs = [{ seconds: 700, speedMPerS: 3 }];
    expectWithin((await recordLegs(legs, options)).distanceM, 2100, 63);
  });

  it('counts all the time of a toddler’s walk', async () => {
    const legs = [{ seconds: 1200, speedMPerS: 0.3 }];
    expectWithin((await recordLegs(legs, options)).movingSeconds, 1200, 0);
  });

  it('measures a toddler’s walk within 10%', async () => {
    const legs = [{ seconds: 1200, speedMPerS: 0.3 }];
    expectWithin((await recordLegs(legs, options)).distanceM, 360, 36);
  });

  it('adds under 15 m during a 20-minute wait', async () => {
    expect((await recordLegs([stand(1200)], options)).distanceM).toBeLessThan(15);
  });

  it('counts two minutes of a 20-minute stop', async () => {
    const legs = [walk(500), stand(1200), walk(500)];
    expectWithin((await recordLegs(legs, options)).movingSeconds, 1120, 30);
  });

  it('records nothing of a bus ride with stops', async () => {
    const legs = [drive(120), stand(90), drive(120), stand(30), drive(60)];
    expect((await recordLegs(legs, options)).segments).toEqual([]);
  });

  it('leaves out the drive home', async () => {
    const legs = [walk(1000), stand(60), drive(600), stand(45)];
    expectWithin((await recordLegs(legs, options)).distanceM, 1000, 70);
  });

  it('starts a new segment after a ride', async () => {
    const legs = [walk(500), drive(300), walk(500)];
    expect((await recordLegs(legs, options)).segments).toHaveLength(2);
  });
});
