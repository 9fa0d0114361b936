import { addProtocol, type RequestParameters, type StyleSpecification } from 'maplibre-gl';
import type { MapService } from '../../src/services/map';
import { REGION_TILES } from '../../src/styles/map/mapAssets';
import type { Bounds } from '../../src/utils/geometry';
import { projectToWorld } from '../../src/utils/mercator';

const PROTOCOL = 'offline-first';
const CACHE_PREFIX = 'map-area:';

/** Sends requests for the server's tiles through the saved areas, as MapLibre Native does. */
export function routeTileRequest(url: string): RequestParameters {
  return { url: url.includes('/tiles/') ? `${PROTOCOL}://${url}` : url };
}

addProtocol(PROTOCOL, async (request, { signal }) => {
  const url = request.url.slice(`${PROTOCOL}://`.length);
  const response = (await caches.match(url)) ?? (await fetch(url, { signal }));
  if (!response.ok) {
    throw new Error(`Tile request failed with status ${response.status}`);
  }
  return { data: await response.arrayBuffer() };
});

function* listTileUrls(template: string, [west, south, east, north]: Bounds): Generator<string> {
  const min = projectToWorld({ lat: north, lng: west });
  const max = projectToWorld({ lat: south, lng: east });
  for (let zoom = REGION_TILES.minzoom; zoom <= REGION_TILES.maxzoom; zoom += 1) {
    const tileCount = 2 ** zoom;
    for (let x = Math.floor(min.x * tileCount); x <= max.x * tileCount; x += 1) {
      for (let y = Math.floor(min.y * tileCount); y <= max.y * tileCount; y += 1) {
        yield template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
      }
    }
  }
}

async function downloadTiles(cache: Cache, styleUrl: string, bounds: Bounds): Promise<void> {
  const style: StyleSpecification = await (await fetch(styleUrl)).json();
  const templates = Object.values(style.sources).flatMap(source =>
    source.type === 'vector' ? (source.tiles ?? []) : [],
  );
  await cache.addAll(templates.flatMap(template => [...listTileUrls(template, bounds)]));
}

export const offlineAreas: Pick<
  MapService,
  'listOfflineAreaIds' | 'saveOfflineArea' | 'removeOfflineArea'
> = {
  async listOfflineAreaIds() {
    const names = await caches.keys();
    return names.flatMap(name =>
      name.startsWith(CACHE_PREFIX) ? [name.slice(CACHE_PREFIX.length)] : [],
    );
  },
  async saveOfflineArea({ id, bounds, styleUrl }) {
    const cache = await caches.open(CACHE_PREFIX + id);
    if ((await cache.keys()).length === 0) {
      // addAll is atomic, so a failed download stays empty and the next call repeats it.
      downloadTiles(cache, styleUrl, bounds).catch(() => {});
    }
  },
  async removeOfflineArea(id) {
    await caches.delete(CACHE_PREFIX + id);
  },
};
