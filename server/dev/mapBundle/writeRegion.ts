import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.js';
import { renderTile } from '../../src/map/renderTile.js';
import { DETAIL_ZOOM_RANGE, listTiles, type Bounds } from '../../src/map/tileGrid.js';
import { writeTiles } from './writeTiles.js';

/** Writes every tile of the region's bounding box, empty ones included, and returns the box. */
export async function writeRegion(
  database: Database,
  outputDirectory: string,
  regionName: string,
): Promise<Bounds> {
  const { bounds } = await database
    .selectFrom('mapRegions')
    .select(
      sql<Bounds>`ARRAY[
        ST_XMin(coverage), ST_YMin(coverage), ST_XMax(coverage), ST_YMax(coverage)
      ]`.as('bounds'),
    )
    .where('name', '=', regionName)
    .executeTakeFirstOrThrow(
      () => new Error(`No region is named "${regionName}". Load it with map:import first.`),
    );
  await writeTiles(outputDirectory, listTiles(bounds, DETAIL_ZOOM_RANGE), tile =>
    renderTile(database, tile),
  );
  return bounds;
}
