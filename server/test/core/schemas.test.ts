import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeTrack, encodeTrack } from '../../src/geometry/track.js';
import { createTextSchema } from '../../src/schemas/common.js';
import { timePageQuerySchema, toPage } from '../../src/schemas/pagination.js';
import { coordinateQuerySchema } from '../../src/schemas/query.js';
import { encodedTrackSchema, validateTrack } from '../../src/schemas/track.js';

describe('text', () => {
  const schema = createTextSchema('Title', { minLength: 1, maxLength: 4 });

  test('is trimmed and composed before it is measured', () => {
    expect(schema.parse('  cafe\u0301 ')).toBe('caf\u00e9');
  });

  test('counts an emoji as one character', () => {
    expect(schema.parse('🦆🦆🦆🦆')).toBe('🦆🦆🦆🦆');
  });

  test.each(['🦆🦆🦆🦆🦆', '   ', 'a\0', 'a\ud83e'])('refuses %j', text => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

test.each(['', ' ', 'NaN', 'Infinity', '90.1', ['1', '2']])('refuses query latitude %j', lat => {
  expect(coordinateQuerySchema.safeParse({ lat, lng: '0' }).success).toBe(false);
});

describe('track', () => {
  const schema = encodedTrackSchema.superRefine(validateTrack);
  const point = { lat: 51.5, lng: -2.6 };
  const { polyline } = encodeTrack([[point, point]]);

  test('survives encoding, validation and decoding', () => {
    const degrees = max => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map(n => n / 1e5);
    const coordinate = fc.record({ lat: degrees(90), lng: degrees(180) });
    const tracks = fc.array(fc.array(coordinate, { minLength: 1 }), { minLength: 1 });

    fc.assert(
      fc.property(tracks, track => {
        expect(decodeTrack(schema.parse(encodeTrack(track)))).toEqual(track);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['no points', { polyline: '', segmentStarts: [] }],
    ['a truncated polyline', { polyline: polyline.slice(0, -1), segmentStarts: [0] }],
    ['characters outside the encoding', { polyline: '\0 é', segmentStarts: [0] }],
    ['a latitude above 90', encodeTrack([[{ lat: 91, lng: 0 }]])],
    ['a first segment after index 0', { polyline, segmentStarts: [1] }],
    ['an empty segment', { polyline, segmentStarts: [0, 0] }],
    ['a segment beyond the last point', { polyline, segmentStarts: [0, 2] }],
    ['too many points', encodeTrack([Array(50_001).fill(point)])],
  ])('is refused with %s', (_description, track) => {
    expect(schema.safeParse(track).success).toBe(false);
  });
});

describe('pagination', () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const rows = [1, 2, 3].map(day => [new Date(2030, 0, day), id]);
  const getPage = limit =>
    toPage(
      rows,
      limit,
      row => row,
      row => row,
    );

  test('the cursor parses to the sort key of the page’s last row', () => {
    expect(timePageQuerySchema.parse({ cursor: getPage(2).nextCursor }).cursor).toEqual(rows[1]);
  });

  test('a full last page has no cursor', () => {
    expect(getPage(3).nextCursor).toBeNull();
  });

  test.each(['', '{', '[1,2]', `["0000-01-01T00:00:00Z","${id}"]`])('refuses cursor %j', text => {
    const cursor = Buffer.from(text).toString('base64url');

    expect(timePageQuerySchema.safeParse({ cursor }).success).toBe(false);
  });
});
