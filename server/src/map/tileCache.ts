import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { renderTile, selectTileArea } from './renderTile.js';
import type { TileId } from './tileGrid.js';

const compressGzip = promisify(gzip);

/**
 * Returns the gzipped tile, or null outside every region. A cached tile is valid for the regions
 * that it was rendered from, and each import has a new id, so an import needs no invalidation.
 */
export async function getCompressedTile(database: Database, tile: TileId): Promise<Buffer | null> {
  const { z, x, y } = tile;
  const { rows } = await sql<{ regionIds: number[] | null; data: Buffer | null }>`
    SELECT regions.region_ids, map_tiles.data
    FROM (
      SELECT array_agg(id ORDER BY id) AS region_ids FROM map_regions
      WHERE ST_Intersects(coverage, ${selectTileArea(tile)})
    ) AS regions
    LEFT JOIN map_tiles
      ON (z, x, y) = (${z}, ${x}, ${y}) AND map_tiles.region_ids = regions.region_ids`.execute(
    database,
  );
  const { regionIds, data: cachedData } = rows[0] ?? {};
  if (!regionIds) {
    return null;
  }
  if (cachedData) {
    return cachedData;
  }
  const data = await compressGzip(await renderTile(database, tile));
  await database
    .insertInto('mapTiles')
    .values({ ...tile, regionIds, data })
    .onConflict(conflict => conflict.columns(['z', 'x', 'y']).doUpdateSet({ regionIds, data }))
    .execute();
  return data;
}
