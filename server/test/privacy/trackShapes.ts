import { destination } from '@turf/destination';
import fc from 'fast-check';
import { measureDistanceM } from '../../src/geometry/track.js';

export function movePoint({ lat, lng }, distanceM, bearingDegrees) {
  const point = destination([lng, lat], distanceM, bearingDegrees, { units: 'meters' });
  const [movedLng, movedLat] = point.geometry.coordinates;
  return { lat: Number(movedLat.toFixed(5)), lng: Number(movedLng.toFixed(5)) };
}

/** Joins waypoints with straight lines that have a point at least every spacingM. */
export function joinWaypoints(waypoints, spacingM) {
  return waypoints.flatMap((to, index) => {
    const from = waypoints[index - 1] ?? to;
    const stepCount = Math.max(1, Math.ceil(measureDistanceM(from, to) / spacingM));
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: Number((from.lat + ((to.lat - from.lat) * (step + 1)) / stepCount).toFixed(5)),
      lng: Number((from.lng + ((to.lng - from.lng) * (step + 1)) / stepCount).toFixed(5)),
    }));
  });
}

/** Samples edges as well as points, independently of the masking code's own projection. */
export function measureClearanceM(track, location) {
  return track
    .flatMap(segment => joinWaypoints(segment, 5))
    .reduce((minimumM, point) => Math.min(minimumM, measureDistanceM(point, location)), Infinity);
}

const offsets = (minM, maxM, minLength, maxLength) =>
  fc.array(fc.tuple(fc.integer({ min: minM, max: maxM }), fc.integer({ min: 0, max: 359 })), {
    minLength,
    maxLength,
  });

/** Each shape orders waypoints that are near the door, far from it, or the door itself. */
const SHAPES = {
  loop: ({ door, far }) => [door, ...far, door],
  'there-and-back walk': ({ door, far }) => [door, ...far, ...far.toReversed(), door],
  'walk that lingers at the door': ({ door, near, far }) => [door, ...near, ...far, ...near, door],
  'walk that passes the door mid-walk': ({ door, near, far }) => [door, far[0], near[0], ...far],
  'walk under 400 m': ({ door, near }) => [door, ...near.slice(0, 5)],
  'one-way walk': ({ door, far }) => [door, ...far],
};

export const SHAPE_NAMES = Object.keys(SHAPES);

/** Generates tracks that start at the door, dense or sparse, and sometimes split by a pause. */
export function createTrackArbitrary(shapeName) {
  return fc
    .record({
      door: fc.record({
        lat: fc.integer({ min: -7000, max: 7000 }).map(value => value / 100),
        lng: fc.integer({ min: -17_900, max: 17_900 }).map(value => value / 100),
      }),
      nearOffsets: offsets(5, 40, 10, 25),
      farOffsets: offsets(150, 1500, 2, 5),
      spacingM: fc.constantFrom(12, 12, 60, 5000),
      pausePercent: fc.option(fc.integer({ min: 1, max: 99 }), { freq: 2 }),
    })
    .map(({ door, nearOffsets, farOffsets, spacingM, pausePercent }) => {
      const toPoint = ([distanceM, bearing]) => movePoint(door, distanceM, bearing);
      const waypoints = SHAPES[shapeName]({
        door,
        near: nearOffsets.map(toPoint),
        far: farOffsets.map(toPoint),
      });
      const points = joinWaypoints(waypoints, spacingM);
      const pauseIndex = Math.floor((points.length * (pausePercent ?? 0)) / 100);
      const canPause = pauseIndex >= 2 && pauseIndex <= points.length - 2;
      return canPause ? [points.slice(0, pauseIndex), points.slice(pauseIndex)] : [points];
    });
}
