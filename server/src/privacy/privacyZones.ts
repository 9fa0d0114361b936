import { createHash } from 'node:crypto';
import { destination } from '@turf/destination';
import type { Coordinate } from '../geometry/track.js';

const ZONE_RADIUS_M = 250;
/** Under 50, so that projection and rounding errors cannot bring a visible point within 200 m. */
const MAX_OFFSET_M = 48;
const METRES_PER_DEGREE = 111_195;

/**
 * Returns the centre of the zone that protects `location`. A circle centred on a door can be fitted
 * from the points where tracks stop, and fresh randomness averages out over many walks, so each
 * user has one fixed offset, uniform over a disc.
 */
export function getZoneCentre(location: Coordinate, secret: string): Coordinate {
  const digest = createHash('sha256').update(secret).digest();
  const offsetM = MAX_OFFSET_M * Math.sqrt(digest.readUInt32BE(0) / 2 ** 32);
  const bearingDegrees = (360 * digest.readUInt32BE(4)) / 2 ** 32;
  const centre = destination([location.lng, location.lat], offsetM, bearingDegrees, {
    units: 'meters',
  });
  const [lng, lat] = centre.geometry.coordinates as [number, number];
  return { lat, lng };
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
