import type { MapPadding } from '../../services/map';
import type { Bounds, Coordinate, Track } from '../../utils/geometry';
import { projectToWorld, unprojectFromWorld, type WorldPoint } from '../../utils/mercator';
import { getFramingBounds } from './camera';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;

export interface ThumbnailSize {
  width: number;
  height: number;
}

export interface ThumbnailLayout extends ThumbnailSize {
  center: Coordinate;
  zoom: number;
  bounds: Bounds;
  /** SVG path data, in the same projection as a snapshot taken at `center` and `zoom`. */
  pathData: string;
  start: WorldPoint;
}

/** Fits the track inside the padding. Returns null for a track without points. */
export function layOutThumbnail(
  track: Track,
  { width, height }: ThumbnailSize,
  { top, right, bottom, left }: MapPadding,
): ThumbnailLayout | null {
  const bounds = getFramingBounds(track);
  const startCoordinate = track[0]?.[0];
  if (!bounds || !startCoordinate) {
    return null;
  }
  const [west, south, east, north] = bounds;
  const min = projectToWorld({ lat: north, lng: west });
  const max = projectToWorld({ lat: south, lng: east });
  const scale = Math.min(
    Math.max(1, width - left - right) / (max.x - min.x),
    Math.max(1, height - top - bottom) / (max.y - min.y),
  );
  const center = {
    x: (min.x + max.x + (right - left) / scale) / 2,
    y: (min.y + max.y + (bottom - top) / scale) / 2,
  };

  function projectToView(coordinate: Coordinate): WorldPoint {
    const { x, y } = projectToWorld(coordinate);
    return { x: (x - center.x) * scale + width / 2, y: (y - center.y) * scale + height / 2 };
  }

  const segmentPaths = track.map(segment => {
    const points = segment.map(projectToView).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${points.join('L')}`;
  });
  const [halfWidth, halfHeight] = [width / scale / 2, height / scale / 2];
  const southWest = unprojectFromWorld({ x: center.x - halfWidth, y: center.y + halfHeight });
  const northEast = unprojectFromWorld({ x: center.x + halfWidth, y: center.y - halfHeight });
  return {
    bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    width,
    height,
    center: unprojectFromWorld(center),
    zoom: Math.log2(scale / WORLD_SIZE),
    pathData: segmentPaths.join(''),
    start: projectToView(startCoordinate),
  };
}
