import { addPadding } from './camera';
import { layOutThumbnail } from './thumbnailLayout';

const SIZE = { width: 300, height: 100 };
// At 60° north, 0.02° of longitude is as long as 0.01° of latitude.
const SOUTH_WEST = { lat: 59.995, lng: 25 };
const NORTH_EAST = { lat: 60.005, lng: 25.02 };
const DIAGONAL = [SOUTH_WEST, NORTH_EAST];

test('keeps the proportions of the track and centres it', () => {
  const { pathData } = layOutThumbnail([DIAGONAL], SIZE, addPadding());

  expect(pathData).toBe('M100.0 100.0L200.0 0.0');
});

test('keeps the track out of the padding', () => {
  const { pathData } = layOutThumbnail([DIAGONAL], SIZE, addPadding({ top: 40 }));

  expect(pathData).toBe('M120.0 100.0L180.0 40.0');
});

test('draws no line between segments', () => {
  const { pathData } = layOutThumbnail([[SOUTH_WEST], [NORTH_EAST]], SIZE, addPadding());

  expect(pathData).not.toContain('L');
});

test('chooses the zoom at which the basemap has the scale of the outline', () => {
  const { zoom } = layOutThumbnail([DIAGONAL], SIZE, addPadding());

  expect((0.02 / 360) * 512 * 2 ** zoom).toBeCloseTo(100);
});

test('shows the streets around a track of one point', () => {
  const { zoom } = layOutThumbnail([[SOUTH_WEST]], SIZE, addPadding());

  expect(zoom).toBeLessThan(16);
});
