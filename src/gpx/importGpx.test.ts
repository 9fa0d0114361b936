import { generateTrack } from '../../dev/tracks/generateTrack';
import { computeWalkStatistics } from '../recording/walkStatistics';
import { buildWalkTrack, decodeWalkPoints } from '../utils/walkContent';
import { importGpx } from './importGpx';
import { writeGpx } from './writeGpx';

const STRAIGHT_TRACK = [generateTrack([{ seconds: 600 }])];

const createFile = (content, overrides) => ({
  name: 'Canal walk.GPX',
  sizeBytes: content.length,
  readText: async () => content,
  ...overrides,
});
const importTrack = (title, segments) => importGpx(createFile(writeGpx(title, segments)));

/** What the app exports after the track has been stored as a polyline. */
const storeAndLoad = segments =>
  decodeWalkPoints(buildWalkTrack(segments, computeWalkStatistics(segments), 0));

test.each([1, 2, 3])('re-imports a noisy walk within 1%% of its distance (seed %i)', async seed => {
  const legs = [0, 80, 200].map(headingDegrees => ({ seconds: 500, headingDegrees }));
  const recorded = [
    generateTrack(legs, { noiseM: 5, seed }).filter((_, index) => index % 10 === 0),
  ];
  const { segments } = await importTrack('Walk', storeAndLoad(recorded));
  const ratio =
    computeWalkStatistics(segments).distanceM / computeWalkStatistics(recorded).distanceM;
  expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
});

test('keeps times, altitudes and segments through export and import', async () => {
  const points = generateTrack([{ seconds: 600, climbM: 30 }]).filter(
    (_, index) => index % 10 === 0,
  );
  const exported = storeAndLoad([points.slice(0, 20), points.slice(40)]);
  expect((await importTrack('Walk', exported)).segments).toEqual(exported);
});

test('keeps a title with XML’s special characters', async () => {
  const title = `Ducks <&> "geese" & Sam's 🦆 ]]>`;
  expect((await importTrack(title, STRAIGHT_TRACK)).title).toBe(title);
});

test('does not inflate a track that has a point every metre', async () => {
  const { segments } = await importTrack('Walk', [
    generateTrack([{ seconds: 600, headingDegrees: 40 }]),
  ]);
  expect(computeWalkStatistics(segments).distanceM).toBeCloseTo(600, -1);
});

test('skips points at (0, 0)', async () => {
  const { segments } = await importTrack('Walk', [[{ lat: 0, lng: 0 }, ...STRAIGHT_TRACK[0]]]);
  expect(computeWalkStatistics(segments).distanceM).toBeCloseTo(600, -1);
});

test('names a walk after its file when the track has no name', async () => {
  expect((await importTrack('', STRAIGHT_TRACK)).title).toBe('Canal walk');
});

test('shortens a long name without splitting an emoji', async () => {
  expect((await importTrack('🦆'.repeat(70), STRAIGHT_TRACK)).title).toBe('🦆'.repeat(60));
});

test('refuses a file above 20 MB without reading it', async () => {
  const readText = jest.fn();
  const file = createFile('', { sizeBytes: 21 * 1024 * 1024, readText });
  await expect(importGpx(file)).rejects.toThrow('up to 20 MB');
  expect(readText).not.toHaveBeenCalled();
});

test('refuses a file that cannot be read as text', async () => {
  const file = createFile('', { readText: () => Promise.reject(new Error('Invalid UTF-8')) });
  await expect(importGpx(file)).rejects.toThrow('Choose a GPX file');
});

test.each([
  ['no track or route', []],
  ['too short', [generateTrack([{ seconds: 30 }])]],
  [
    'too long',
    [
      [
        { lat: 50, lng: 0 },
        { lat: 55, lng: 0 },
      ],
    ],
  ],
])('refuses a file with the reason "%s"', async (reason, segments) => {
  await expect(importTrack('Walk', segments)).rejects.toThrow(reason);
});
