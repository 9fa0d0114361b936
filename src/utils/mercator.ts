import type { Coordinate } from './geometry';

/** Web Mercator, with the world spanning 0 to 1 and y increasing southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lng }: Coordinate): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}
