import { cropWalk } from './cropWalk';

const createSegments = (...segments) => segments.map(lats => lats.map(lat => ({ lat, lng: 0 })));

test('keeps the points in the range, in their own segments', () => {
  const segments = createSegments([0, 1, 2], [3, 4, 5]);
  expect(cropWalk(segments, { startIndex: 1, endIndex: 4 })).toEqual(
    createSegments([1, 2], [3, 4]),
  );
});

test('drops a segment outside the range', () => {
  const segments = createSegments([0, 1], [2, 3], [4, 5]);
  expect(cropWalk(segments, { startIndex: 2, endIndex: 3 })).toEqual(createSegments([2, 3]));
});

test('drops a segment that is left with one point', () => {
  const segments = createSegments([0, 1], [2, 3]);
  expect(cropWalk(segments, { startIndex: 1, endIndex: 3 })).toEqual(createSegments([2, 3]));
});
