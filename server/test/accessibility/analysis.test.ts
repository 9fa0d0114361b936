import { describe, expect, test } from 'vitest';
import { computeAccessibilityReport } from '../../src/accessibility/reports.js';
import { buildNode, buildWay, importTestRegion, toCoordinate } from '../support/mapFeatures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const footway = { highway: 'footway' };
const steps = { highway: 'steps' };

/** A way or a track segment that runs north, `x` metres east of the origin. */
const buildNorthWay = (tags, x, ...ys) => buildWay(tags, ...ys.map(y => [x, y]));
const buildNorthSegment = (x, ...ys) => ys.map(y => toCoordinate([x, y]));

const buildPathWithSteps = (tags = {}) => [
  buildNorthWay(footway, 0, 0, 200),
  buildNorthWay({ ...steps, ...tags }, 0, 200, 210),
  buildNorthWay(footway, 0, 210, 400),
];

async function analyzeTrack(features, track = [buildNorthSegment(0, 0, 400)]) {
  await importTestRegion(server, features);
  return (await computeAccessibilityReport(server.database, track)).report;
}

const expectAboutM = distanceM => expect.closeTo(distanceM, -1.4);

describe('obstacles', () => {
  test('reports steps with their count and distance along the route', async () => {
    const report = await analyzeTrack(buildPathWithSteps({ step_count: '12' }));
    expect(report.obstacles).toMatchObject([
      { kind: 'steps', stepCount: 12, hasRamp: false, distanceM: expectAboutM(200) },
    ]);
  });

  test('reports a pushchair ramp', async () => {
    const report = await analyzeTrack(buildPathWithSteps({ 'ramp:stroller': 'yes' }));
    expect(report.obstacles[0].hasRamp).toBe(true);
  });

  test('does not count a bicycle gutter as a ramp', async () => {
    const report = await analyzeTrack(buildPathWithSteps({ ramp: 'yes', 'ramp:bicycle': 'yes' }));
    expect(report.obstacles[0].hasRamp).toBe(false);
  });

  test('adds up flights that a landing separates', async () => {
    const report = await analyzeTrack([
      buildNorthWay(footway, 0, 0, 200),
      buildNorthWay({ ...steps, step_count: '5' }, 0, 200, 204),
      buildNorthWay(footway, 0, 204, 207),
      buildNorthWay({ ...steps, step_count: '7' }, 0, 207, 212),
      buildNorthWay(footway, 0, 212, 400),
    ]);
    expect(report.obstacles).toMatchObject([{ stepCount: 12 }]);
  });

  test.each([
    ['stile', { barrier: 'stile' }],
    ['kissingGate', { barrier: 'kissing_gate' }],
    ['ford', { ford: 'yes' }],
  ])('reports a %s on the path', async (kind, tags) => {
    const report = await analyzeTrack([
      buildNorthWay(footway, 0, 0, 150, 400),
      buildNode(tags, [0, 150]),
    ]);
    expect(report.obstacles).toMatchObject([{ kind, distanceM: expectAboutM(150) }]);
  });

  test('reports an obstacle on both legs of an out-and-back', async () => {
    const report = await analyzeTrack(buildPathWithSteps(), [buildNorthSegment(0, 0, 400, 0)]);
    expect(report.obstacles.map(({ distanceM }) => distanceM)).toEqual(
      [200, 590].map(expectAboutM),
    );
  });

  test('ignores steps that branch off the path, even when the track drifts over them', async () => {
    const report = await analyzeTrack(
      [buildNorthWay(footway, 0, 0, 200, 400), buildWay(steps, [0, 200], [12, 200])],
      [buildNorthSegment(6, 0, 400)],
    );
    expect(report.obstacles).toEqual([]);
  });

  test('ignores steps directly under a bridge', async () => {
    const report = await analyzeTrack([
      buildNorthWay({ ...footway, bridge: 'yes' }, 0, 0, 400),
      buildNorthWay(steps, 0, 190, 210),
    ]);
    expect(report.obstacles).toEqual([]);
  });

  test('ignores a stile on a side path', async () => {
    const report = await analyzeTrack([
      buildNorthWay(footway, 0, 0, 200, 400),
      buildWay(footway, [0, 200], [3, 200], [100, 200]),
      buildNode({ barrier: 'stile' }, [3, 200]),
    ]);
    expect(report.obstacles).toEqual([]);
  });

  test('ignores steps in a gap between segments', async () => {
    const track = [buildNorthSegment(0, 0, 150), buildNorthSegment(0, 260, 400)];
    expect((await analyzeTrack(buildPathWithSteps(), track)).obstacles).toEqual([]);
  });
});

describe('surfaces', () => {
  test('measures each surface and states what is unknown', async () => {
    const report = await analyzeTrack([
      buildNorthWay({ ...footway, surface: 'fine_gravel' }, 0, 0, 300),
      buildNorthWay(footway, 0, 300, 400),
    ]);
    expect(report.surfaces).toEqual([
      { kind: 'gravel', lengthM: expectAboutM(300) },
      { kind: 'unknown', lengthM: expectAboutM(100) },
    ]);
  });

  test('counts a street without a surface tag as paved', async () => {
    const report = await analyzeTrack([buildNorthWay({ highway: 'residential' }, 0, 0, 400)]);
    expect(report.surfaces).toEqual([{ kind: 'paved', lengthM: 400 }]);
  });
});

describe('facilities', () => {
  const analyzeWithNodes = (...nodes) =>
    analyzeTrack([buildNorthWay(footway, 0, 0, 400), ...nodes]);

  test('lists toilets with a changing table as both kinds', async () => {
    const report = await analyzeWithNodes(
      buildNode({ amenity: 'toilets', changing_table: 'yes' }, [60, 120]),
    );
    expect(report.facilities).toMatchObject([
      { kind: 'toilets', distanceM: expectAboutM(120) },
      { kind: 'babyChanging' },
    ]);
  });

  test.each([
    ['a private playground', { leisure: 'playground', access: 'private' }, 10],
    ['a café 150 m away', { amenity: 'cafe' }, 150],
    ['a bench 50 m away', { amenity: 'bench' }, 50],
  ])('leaves out %s', async (_title, tags, x) => {
    expect((await analyzeWithNodes(buildNode(tags, [x, 200]))).facilities).toEqual([]);
  });

  test('keeps the nearer of two neighbouring cafés', async () => {
    const report = await analyzeWithNodes(
      buildNode({ amenity: 'cafe', name: 'Far' }, [70, 200]),
      buildNode({ amenity: 'cafe', name: 'Near' }, [10, 230]),
    );
    expect(report.facilities).toMatchObject([{ name: 'Near' }]);
  });
});

describe('unchecked length', () => {
  test('measures the part that follows no mapped path', async () => {
    const report = await analyzeTrack([buildNorthWay(footway, 0, 0, 200)]);
    expect(report.offPathM).toBeCloseTo(200, -1.8);
  });

  test('measures the part outside the imported region', async () => {
    const report = await analyzeTrack(
      [buildNorthWay(footway, 0, 2500, 2990)],
      [buildNorthSegment(0, 2500, 3500)],
    );
    expect(report.outsideMapM).toBeCloseTo(500, -1.8);
  });

  test('gives no report for a route outside every region', async () => {
    expect(await analyzeTrack(buildPathWithSteps(), [buildNorthSegment(0, 5000, 6000)])).toBeNull();
  });

  test('gives no report for a track above 50 km', async () => {
    const track = [buildNorthSegment(0, 0, 50_100)];
    expect(await analyzeTrack(buildPathWithSteps(), track)).toBeNull();
  });

  test('accepts a segment with a single point', async () => {
    const track = [buildNorthSegment(0, 0), buildNorthSegment(0, 250, 400)];
    expect((await analyzeTrack(buildPathWithSteps(), track)).checkedM).toBe(150);
  });
});
