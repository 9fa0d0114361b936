import { createHash } from 'node:crypto';
import type { Coordinate } from '../geometry/track.js';

const ZONE_RADIUS_M = 250;
/** Under 50, so that projection and rounding errors cannot bring a visible point within 200 m. */
const MAX_OFFSET_M = 48;
/** No zone extends further from the location that it protects. */
export const MAX_ZONE_REACH_M = ZONE_RADIUS_M + MAX_OFFSET_M;
const METRES_PER_DEGREE = 111_195;
/** About 340 m by 340 m in Britain. */
const GRID_STEP_DEGREES = { lat: 0.003, lng: 0.005 };

/** A secret vector in metres, uniform over a disc. */
function getGridOffset(row: number, column: number, secret: string) {
  const digest = createHash('sha256').update(`${secret} ${row} ${column}`).digest();
  const lengthM = MAX_OFFSET_M * Math.sqrt(digest.readUInt32BE(0) / 2 ** 32);
  const angle = (2 * Math.PI * digest.readUInt32BE(4)) / 2 ** 32;
  return { x: lengthM * Math.cos(angle), y: lengthM * Math.sin(angle) };
}

/** Interpolates the offsets of the four grid points around `location`. */
function getOffset(location: Coordinate, secret: string) {
  const row = location.lat / GRID_STEP_DEGREES.lat;
  const column = location.lng / GRID_STEP_DEGREES.lng;
  let x = 0;
  let y = 0;
  let squaredWeightSum = 0;
  for (const gridRow of [Math.floor(row), Math.floor(row) + 1]) {
    for (const gridColumn of [Math.floor(column), Math.floor(column) + 1]) {
      const weight = (1 - Math.abs(row - gridRow)) * (1 - Math.abs(column - gridColumn));
      const offset = getGridOffset(gridRow, gridColumn, secret);
      x += weight * offset.x;
      y += weight * offset.y;
      squaredWeightSum += weight ** 2;
    }
  }
  // Averaging shortens random vectors. This restores their spread, up to MAX_OFFSET_M.
  const scale = Math.min(1 / Math.sqrt(squaredWeightSum), MAX_OFFSET_M / Math.hypot(x, y));
  return { x: x * scale, y: y * scale };
}

/**
 * Returns the centre of the zone that protects `location`. A circle centred on a door can be fitted
 * from the points where tracks stop, so the centre is offset. Fresh randomness would average out
 * over many walks, and one offset per user could be measured at a known start such as a park gate.
 * The offset is therefore fixed by `secret` and changes gradually with `location`.
 */
export function getZoneCentre(location: Coordinate, secret: string): Coordinate {
  const { x, y } = getOffset(location, secret);
  return {
    lat: location.lat + y / METRES_PER_DEGREE,
    lng: location.lng + x / (METRES_PER_DEGREE * Math.cos((location.lat * Math.PI) / 180)),
  };
}

/** Metres east and north from `from` to `to`, on a plane tangent at `originLat`. */
function getDisplacement(from: Coordinate, to: Coordinate, originLat: number) {
  const lngDifference = ((to.lng - from.lng + 540) % 360) - 180;
  return {
    x: lngDifference * METRES_PER_DEGREE * Math.cos((originLat * Math.PI) / 180),
    y: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** Tests the whole edge: between sparse points, it can cross a zone that contains neither end. */
export function isEdgeInZone(from: Coordinate, to: Coordinate, centre: Coordinate): boolean {
  const start = getDisplacement(centre, from, centre.lat);
  const edge = getDisplacement(from, to, centre.lat);
  const squaredLength = edge.x ** 2 + edge.y ** 2;
  const projection =
    squaredLength === 0 ? 0 : -(start.x * edge.x + start.y * edge.y) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * edge.x, start.y + fraction * edge.y) < ZONE_RADIUS_M;
}
