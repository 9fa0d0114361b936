import { parseTrackCsv } from './parseTrackCsv';

const HEADER = 'timestamp_ms,lat,lng,accuracy_m,altitude_m';

it('reads a blank altitude as absent', () => {
  expect(parseTrackCsv(`${HEADER}\r\n1000,51.5,-3,4.5,\r\n`)).toEqual([
    { timestampMs: 1000, lat: 51.5, lng: -3, accuracyM: 4.5, altitudeM: null },
  ]);
});

it('names a missing column', () => {
  expect(() => parseTrackCsv('timestamp_ms,lat,lng\n1,2,3')).toThrow('accuracy_m');
});

it('names the row and column of a bad number', () => {
  expect(() => parseTrackCsv(`${HEADER}\n1000,north,-3,4,`)).toThrow('Row 1: lat');
});
