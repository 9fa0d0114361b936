import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureDistanceM, measureTrackM } from '../../src/geometry/track.js';
import { maskTrack } from '../../src/privacy/maskTrack.js';
import { getZoneCentre } from '../../src/privacy/privacyZones.js';
import {
  createTrackArbitrary,
  joinWaypoints,
  measureClearanceM,
  movePoint,
  SHAPE_NAMES,
} from './trackShapes.js';

const DOOR = { lat: 51.58, lng: -3 };
const OPTIONS = { secret: 'secret', homeLocation: null };
const PUBLIC_ENDS = { ...OPTIONS, isStartPublic: true, isEndPublic: true };
const RUN_OPTIONS = { seed: 1, numRuns: 100 };

const moveEast = distanceM => movePoint(DOOR, distanceM, 90);
const createLine = (fromM, toM) => joinWaypoints([moveEast(fromM), moveEast(toM)], 10);

describe.each(SHAPE_NAMES)('a %s', shapeName => {
  test('shows nothing within 200 m of either end', () => {
    fc.assert(
      fc.property(createTrackArbitrary(shapeName), fc.uuid(), (track, secret) => {
        const visibleTrack = maskTrack(track, { ...OPTIONS, secret }).track;
        expect(measureClearanceM(visibleTrack, track.flat().at(0))).toBeGreaterThan(200);
        expect(measureClearanceM(visibleTrack, track.flat().at(-1))).toBeGreaterThan(200);
      }),
      RUN_OPTIONS,
    );
  });

  test('shows nothing within 200 m of the home location, even with public ends', () => {
    fc.assert(
      fc.property(createTrackArbitrary(shapeName), fc.uuid(), fc.nat(), (track, secret, index) => {
        const homeLocation = track.flat()[index % track.flat().length];
        const visibleTrack = maskTrack(track, { ...PUBLIC_ENDS, secret, homeLocation }).track;
        expect(measureClearanceM(visibleTrack, homeLocation)).toBeGreaterThan(200);
      }),
      RUN_OPTIONS,
    );
  });
});

test('keeps the middle of a straight walk', () => {
  const { track, isPartlyHidden } = maskTrack([createLine(0, 2000)], OPTIONS);
  expect(measureTrackM(track)).toBeGreaterThan(1470);
  expect(isPartlyHidden).toBe(true);
});

test('shows a track with two public ends whole', () => {
  const track = [createLine(0, 20), createLine(100, 600)];
  expect(maskTrack(track, PUBLIC_ENDS)).toEqual({ track, isPartlyHidden: false });
});

test('shows a public end whole while it hides the private start', () => {
  const { track } = maskTrack([createLine(0, 1000)], { ...OPTIONS, isEndPublic: true });
  expect(track.flat().at(-1)).toEqual(moveEast(1000));
  expect(measureClearanceM(track, DOOR)).toBeGreaterThan(200);
});

test('hides a public end that is beside the private start', () => {
  const loop = [joinWaypoints([DOOR, moveEast(800), moveEast(30)], 10)];
  const { track } = maskTrack(loop, { ...OPTIONS, isEndPublic: true });
  expect(measureClearanceM(track, DOOR)).toBeGreaterThan(200);
});

test('splits a track that passes the home location', () => {
  const { track } = maskTrack([createLine(-1000, 1000)], { ...PUBLIC_ENDS, homeLocation: DOOR });
  expect(track).toHaveLength(2);
});

test('drops an edge that crosses a zone between two distant points', () => {
  const sparseTrack = [[moveEast(-2000), moveEast(-1000), moveEast(1000), moveEast(2000)]];
  const { track } = maskTrack(sparseTrack, { ...PUBLIC_ENDS, homeLocation: DOOR });
  expect(track).toEqual([sparseTrack[0].slice(0, 2), sparseTrack[0].slice(2)]);
});

test('hides the first 200 m when they continue after a gap', () => {
  const { track } = maskTrack([createLine(0, 50), createLine(3000, 5000)], OPTIONS);
  expect(measureDistanceM(moveEast(3000), track[0][0])).toBeGreaterThan(149);
});

test('protects the start that cropping removed', () => {
  const croppedTrack = [joinWaypoints([moveEast(600), moveEast(900), moveEast(-900)], 10)];
  const { track } = maskTrack(croppedTrack, { ...OPTIONS, uncroppedStart: DOOR });
  expect(measureClearanceM(track, DOOR)).toBeGreaterThan(200);
});

test('applies a zone across the antimeridian', () => {
  const track = [
    joinWaypoints(
      [
        { lat: -17, lng: -179.9995 },
        { lat: -17, lng: -179.999 },
      ],
      10,
    ),
  ];
  const homeLocation = { lat: -17, lng: 179.9999 };
  expect(maskTrack(track, { ...PUBLIC_ENDS, homeLocation }).track).toEqual([]);
});

test('gives the same result each time, so that averaging reveals nothing', () => {
  const track = [createLine(0, 2000)];
  expect(maskTrack(track, OPTIONS)).toEqual(maskTrack(track, OPTIONS));
});

test('spreads zone centres over 50 m around the door', () => {
  const offsetsM = Array.from({ length: 200 }, (_, index) =>
    measureDistanceM(DOOR, getZoneCentre(DOOR, `secret ${index}`)),
  );
  expect(Math.max(...offsetsM)).toBeLessThan(50);
  expect(offsetsM.filter(offsetM => offsetM > 25).length).toBeGreaterThan(120);
});

test('protects the start that cropping removed, also when the new start is public', () => {
  const croppedTrack = [joinWaypoints([moveEast(600), moveEast(900), moveEast(-900)], 10)];
  const { track } = maskTrack(croppedTrack, { ...PUBLIC_ENDS, uncroppedStart: DOOR });
  expect(measureClearanceM(track, DOOR)).toBeGreaterThan(200);
});

test('shows a public start whole when cropping moved it only a little', () => {
  const croppedTrack = [createLine(100, 900)];
  const { track } = maskTrack(croppedTrack, { ...PUBLIC_ENDS, uncroppedStart: DOOR });
  expect(track).toEqual(croppedTrack);
});

test.each([
  ['ends', [createLine(1500, 0), createLine(5000, 6000)]],
  ['resumes', [createLine(6000, 5000), createLine(0, 1500)]],
])('protects the door where a walk %s beside a ride', (_verb, trackWithRide) => {
  const { track } = maskTrack(trackWithRide, OPTIONS);
  expect(measureClearanceM(track, DOOR)).toBeGreaterThan(200);
});

test('shows both sides of a short pause', () => {
  const { track } = maskTrack([createLine(-1000, 0), createLine(40, 1000)], OPTIONS);
  expect(track.flat()).toEqual(expect.arrayContaining([DOOR, moveEast(40)]));
});

test('hides a track that is made of over 20 separate walks', () => {
  const walks = Array.from({ length: 22 }, (_, index) =>
    createLine(index * 2000, index * 2000 + 1000),
  );
  expect(maskTrack(walks, OPTIONS)).toEqual({ track: [], isPartlyHidden: true });
});

describe('the offset of a zone', () => {
  /** How far from the centre of the door's zone the offset of `knownLocation` leads. */
  function listPredictionErrorsM(knownLocation) {
    return Array.from({ length: 200 }, (_, index) => {
      const knownCentre = getZoneCentre(knownLocation, `secret ${index}`);
      const predictedCentre = {
        lat: DOOR.lat + knownCentre.lat - knownLocation.lat,
        lng: DOOR.lng + knownCentre.lng - knownLocation.lng,
      };
      return measureDistanceM(predictedCentre, getZoneCentre(DOOR, `secret ${index}`));
    });
  }

  test('at a park gate does not give away the offset at the door', () => {
    const errorsM = listPredictionErrorsM(moveEast(500));
    expect(errorsM.filter(errorM => errorM > 20).length).toBeGreaterThan(150);
  });

  test('barely changes between walks from one door, so averaging cannot remove it', () => {
    expect(Math.max(...listPredictionErrorsM(moveEast(15)))).toBeLessThan(10);
  });
});
