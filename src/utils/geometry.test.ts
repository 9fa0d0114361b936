import { decodeTrack, encodeTrack, measureTrackM } from './geometry';

const twoSegments = [
  [
    { lat: 51.5, lng: -3 },
    { lat: 51.501, lng: -3 },
  ],
  [
    { lat: 51.6, lng: -3 },
    { lat: 51.601, lng: -3 },
  ],
];

it('keeps segment boundaries through encoding', () => {
  expect(decodeTrack(encodeTrack(twoSegments))).toEqual(twoSegments);
});

it('counts no distance between segments', () => {
  expect(measureTrackM(twoSegments)).toBeCloseTo(222.6, 0);
});
