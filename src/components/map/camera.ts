import type { CameraTarget, MapPadding } from '../../services/map';
import { REGION_TILES } from '../../styles/map/mapAssets';
import { expandBounds } from '../../utils/bounds';
import { getTrackBounds, measureDistanceM, type Bounds, type Track } from '../../utils/geometry';

export const STREET_ZOOM = 16;
export const DEFAULT_TARGET: CameraTarget = { bounds: REGION_TILES.bounds };

const MIN_FRAMED_SPAN_M = 200;

export function addPadding(padding: Partial<MapPadding> = {}, margin = 0): MapPadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}

/** The track's bounds, enlarged when it is too short to show with any context. */
export function getFramingBounds(track: Track): Bounds | null {
  const bounds = getTrackBounds(track);
  if (!bounds) {
    return null;
  }
  const [west, south, east, north] = bounds;
  const spanM = measureDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return expandBounds(bounds, Math.max(0, MIN_FRAMED_SPAN_M - spanM) / 2);
}
