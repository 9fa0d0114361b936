import { z } from 'zod';
import { definePublicOperation } from '../../http/defineOperation.js';
import { getCompressedTile } from '../../map/tileCache.js';
import { DETAIL_ZOOM_RANGE } from '../../map/tileGrid.js';
import { createQueryNumberSchema } from '../../schemas/query.js';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
// Without must-revalidate, a phone that is offline still draws an expired tile.
const CACHE_CONTROL = 'public, max-age=86400';

const { minzoom, maxzoom } = DETAIL_ZOOM_RANGE;
const tileIndexSchema = createQueryNumberSchema(z.int().min(0));

const getTile = definePublicOperation({
  operationId: 'getTile',
  summary: 'Get a street-level vector tile',
  method: 'get',
  path: '/tiles/:z/:x/:y.pbf',
  params: z
    .object({
      z: createQueryNumberSchema(z.int().min(minzoom).max(maxzoom)),
      x: tileIndexSchema,
      y: tileIndexSchema,
    })
    .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z.'),
  responseContentType: TILE_CONTENT_TYPE,
  noContentDescription: 'Outside the imported regions',
  async handler({ database, params, httpResponse }) {
    const tile = await getCompressedTile(database, params);
    httpResponse.set('Cache-Control', CACHE_CONTROL);
    if (tile) {
      httpResponse.type(TILE_CONTENT_TYPE).set('Content-Encoding', 'gzip').send(tile);
    } else {
      httpResponse.status(204).end();
    }
  },
});

const offlineStyleSchema = z
  .object({
    version: z.literal(8),
    sources: z.object({
      server: z.object({
        type: z.literal('vector'),
        tiles: z.array(z.string()),
        minzoom: z.int(),
        maxzoom: z.int(),
      }),
    }),
    layers: z.array(z.unknown()),
  })
  .meta({ id: 'OfflineStyle' });

/**
 * MapLibre downloads an offline area from a style URL, and later finds its tiles by URL template.
 * The app supplies `apiUrl`, so that the template equals the one in its own style.
 */
const getOfflineStyle = definePublicOperation({
  operationId: 'getOfflineStyle',
  summary: 'Get a map style that lists the tiles to download for an offline area',
  method: 'get',
  path: '/tiles/style.json',
  query: z.object({ apiUrl: z.url({ protocol: /^https?$/ }) }),
  response: offlineStyleSchema,
  async handler({ query }) {
    const tiles = [`${query.apiUrl}/tiles/{z}/{x}/{y}.pbf`];
    return {
      version: 8 as const,
      sources: { server: { type: 'vector' as const, tiles, minzoom, maxzoom } },
      layers: [],
    };
  },
});

export const tileOperations = [getTile, getOfflineStyle];
