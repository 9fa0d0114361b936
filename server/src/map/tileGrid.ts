export type Bounds = [west: number, south: number, east: number, north: number];

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export interface ZoomRange {
  minzoom: number;
  maxzoom: number;
}

/** The zoom levels of street-level tiles. The app overzooms the last one. */
export const DETAIL_ZOOM_RANGE: ZoomRange = { minzoom: 9, maxzoom: 14 };

export const TILE_EXTENT = 4096;
export const TILE_BUFFER = 128;

function locateTile(lng: number, lat: number, z: number): TileId {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return {
    z,
    x: Math.floor((0.5 + lng / 360) * 2 ** z),
    y: Math.floor((0.5 - mercatorY) * 2 ** z),
  };
}

export function* listTiles(
  [west, south, east, north]: Bounds,
  { minzoom, maxzoom }: ZoomRange,
): Generator<TileId> {
  for (let z = minzoom; z <= maxzoom; z += 1) {
    const first = locateTile(west, north, z);
    const last = locateTile(east, south, z);
    for (let x = first.x; x <= last.x; x += 1) {
      for (let y = first.y; y <= last.y; y += 1) {
        yield { z, x, y };
      }
    }
  }
}
