import type { Coordinate } from '../geometry/track.js';

/** Metres east and north of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface Projection {
  toPlane(coordinate: Coordinate): PlanePoint;
  toCoordinate(point: PlanePoint): Coordinate;
}

export const METRES_PER_DEGREE = 111_195;

/** An equirectangular projection; its scale error is under 0.5% within 20 km of `origin`. */
export function createProjection(origin: Coordinate): Projection {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPlane: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerDegreeEast,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lng: origin.lng + x / metresPerDegreeEast,
    }),
  };
}

export function measurePlaneM(from: PlanePoint, to: PlanePoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function interpolatePoint(from: PlanePoint, to: PlanePoint, fraction: number): PlanePoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export interface LineSample extends PlanePoint {
  /** Distance along the line, plus the `startDistanceM` that was passed to sampleLine. */
  distanceM: number;
}

/** Returns a point every `intervalM` along `line`, and both of its ends. */
export function sampleLine(
  line: PlanePoint[],
  intervalM: number,
  startDistanceM = 0,
): LineSample[] {
  const samples: LineSample[] = [];
  let vertexDistanceM = 0;
  let previous: PlanePoint | undefined;
  for (const vertex of line) {
    const from = previous ?? vertex;
    const lengthM = measurePlaneM(from, vertex);
    while (samples.length * intervalM < vertexDistanceM + lengthM) {
      const distanceM = samples.length * intervalM;
      const point = interpolatePoint(from, vertex, (distanceM - vertexDistanceM) / lengthM);
      samples.push({ ...point, distanceM: startDistanceM + distanceM });
    }
    vertexDistanceM += lengthM;
    previous = vertex;
  }
  if (previous) samples.push({ ...previous, distanceM: startDistanceM + vertexDistanceM });
  return samples;
}
