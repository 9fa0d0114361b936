import type { Bounds } from './geometry';

const METRES_PER_DEGREE = 111_320;

export function expandBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((((south + north) / 2) * Math.PI) / 180);
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

export function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
  return west >= outer[0] && south >= outer[1] && east <= outer[2] && north <= outer[3];
}
