/** Small maps, described in metres east and north of the factories' origin. */
import { createProjection } from '../../src/accessibility/plane.js';
import { importRegion } from '../../src/map/importRegion.js';
import { origin } from './factories.js';

const projection = createProjection(origin);

export function toCoordinate([x, y]) {
  return projection.toCoordinate({ x, y });
}

function toPosition(point) {
  const { lat, lng } = toCoordinate(point);
  return [Number(lng.toFixed(7)), Number(lat.toFixed(7))];
}

export function buildWay(properties, ...points) {
  return { geometry: { type: 'LineString', coordinates: points.map(toPosition) }, properties };
}

export function buildNode(properties, point) {
  return { geometry: { type: 'Point', coordinates: toPosition(point) }, properties };
}

/** Replaces the previous test region. It covers 3 km on each side of the origin. */
export function importTestRegion(server, features) {
  const bounds = [...toPosition([-3000, -3000]), ...toPosition([3000, 3000])];
  return importRegion(server.database, { name: 'test', dataDate: '2026-03-01', bounds, features });
}
