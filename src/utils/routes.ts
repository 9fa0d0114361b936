import { formatDistanceWithUnit, METRES_PER_UNIT, type Units } from './formatMeasurements';
import { measureDistanceM, type Coordinate } from './geometry';

interface RouteStart {
  startLat: number;
  startLng: number;
}

export function getRouteStart({ startLat, startLng }: RouteStart): Coordinate {
  return { lat: startLat, lng: startLng };
}

/** "0.6 km away". The origin is approximate, so a smaller figure than 0.1 is never given. */
export function formatDistanceAway(route: RouteStart, origin: Coordinate, units: Units): string {
  const minDistanceM = METRES_PER_UNIT[units] / 10;
  const distanceM = Math.max(minDistanceM, measureDistanceM(origin, getRouteStart(route)));
  return `${formatDistanceWithUnit(distanceM, units)} away`;
}

/** The owner's photos, then the newest reviews'. */
export function listRoutePhotoUrls(route: {
  photoUrls: string[];
  reviewPhotoUrls: string[];
}): string[] {
  return [...new Set([...route.photoUrls, ...route.reviewPhotoUrls])];
}
