import { importRegion } from '../../src/map/importRegion.js';

export const BOUNDS = [-3.01, 51.57, -2.99, 51.59];

export function createNode(properties, coordinates = [-3, 51.58]) {
  return { properties, geometry: { type: 'Point', coordinates } };
}

export function createWay(properties, from = [-3.001, 51.58], to = [-2.999, 51.58]) {
  return { properties, geometry: { type: 'LineString', coordinates: [from, to] } };
}

export function createArea(
  properties,
  [west, south, east, north] = [-3.002, 51.578, -2.998, 51.582],
) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { properties, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } };
}

export function importFeatures(database, features, options = {}) {
  const region = { name: 'test', dataDate: '2026-01-01', bounds: BOUNDS, features };
  return importRegion(database, { ...region, ...options });
}
