import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import { DETAIL_ZOOM_RANGE, TILE_BUFFER, TILE_EXTENT, type TileId } from './tileGrid.js';

/** The highest min_zoom of any feature. */
const MAX_DISPLAY_ZOOM = 18;
/** Lower zooms label only settlements. */
const MIN_NAME_ZOOM = 12;

/** The tile's bounds with its buffer, in WGS 84. */
export function selectTileArea({ z, x, y }: TileId): RawBuilder<unknown> {
  const margin = TILE_BUFFER / TILE_EXTENT;
  return sql`ST_Transform(ST_TileEnvelope(${z}, ${x}, ${y}, margin => ${margin}), 4326)`;
}

/**
 * Encodes the rows of `features` (layer, class, name, min_zoom, geometry in WGS 84) as a Mapbox
 * Vector Tile. The result is empty when there is nothing to draw.
 */
export async function encodeTile(
  database: Database,
  { z, x, y }: TileId,
  features: RawBuilder<unknown>,
): Promise<Buffer> {
  const { rows } = await sql<{ data: Buffer | null }>`
    SELECT string_agg(data, '' ORDER BY layer) AS data FROM (
      SELECT layer, ST_AsMVT(attributes, layer, ${TILE_EXTENT}, 'geometry') AS data
      FROM (${features}) AS features, LATERAL (
        SELECT class, name, min_zoom AS "minZoom", ST_AsMVTGeom(
          ST_Transform(geometry, 3857), ST_TileEnvelope(${z}, ${x}, ${y}),
          ${TILE_EXTENT}, ${TILE_BUFFER}
        ) AS geometry
      ) AS attributes
      GROUP BY layer
    ) AS layers`.execute(database);
  return rows[0]?.data ?? Buffer.alloc(0);
}

/** Renders the street-level tile of every imported region. */
export function renderTile(database: Database, tile: TileId): Promise<Buffer> {
  const maxMinZoom = tile.z < DETAIL_ZOOM_RANGE.maxzoom ? tile.z : MAX_DISPLAY_ZOOM;
  const features = sql`
    WITH visible AS MATERIALIZED (
      SELECT layer, style_class, min_zoom, geometry,
        CASE WHEN layer = 'place' OR ${tile.z >= MIN_NAME_ZOOM} THEN name END AS name
      FROM map_features
      WHERE geometry && ${selectTileArea(tile)} AND min_zoom <= ${maxMinZoom}
    )
    -- Streets are mapped in short pieces, and a label needs one line that is long enough.
    SELECT layer, style_class AS class, name, NULL::integer AS min_zoom,
      ST_LineMerge(ST_Collect(geometry)) AS geometry
    FROM visible WHERE layer IN ('way', 'waterway') GROUP BY layer, style_class, name
    UNION ALL
    SELECT layer, style_class, name, min_zoom, geometry
    FROM visible WHERE layer IN ('place', 'park')
    UNION ALL
    SELECT layer, style_class, NULL, NULL, geometry
    FROM visible WHERE layer NOT IN ('way', 'waterway', 'place', 'park')`;
  return encodeTile(database, tile, features);
}
