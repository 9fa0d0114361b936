import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import { DETAIL_ZOOM_RANGE, type Bounds } from './tileGrid.js';

const CELL_SIZE_DEGREES = 0.002;
/** A longer feature can lie mostly outside the extract. */
const MAX_FEATURE_SPAN_DEGREES = 0.008;
const MAX_GAP_DEGREES = 0.03;
/** A cluster smaller than this share of the largest one consists of stray relation members. */
const MIN_CLUSTER_SHARE = 0.02;
const MAX_VERTEX_COUNT = 256;

/**
 * The area that staged_features maps. An extract also holds the whole of each road, river and
 * boundary that touches it, so its bounding box can be a hundred times too large.
 */
export function selectCoverage(bounds?: Bounds): RawBuilder<unknown> {
  if (bounds) {
    return sql`ST_Multi(ST_MakeEnvelope(${sql.join(bounds)}, 4326))`;
  }
  return sql`(
    WITH cells AS (
      SELECT DISTINCT ST_SnapToGrid(ST_Centroid(geometry), ${CELL_SIZE_DEGREES}::float8) AS center
      FROM staged_features
      WHERE layer IN ('way', 'building', 'landcover', 'barrier', 'facility', 'address')
        AND ST_Length(ST_BoundingDiagonal(geometry)) < ${MAX_FEATURE_SPAN_DEGREES}
    ), clustered_cells AS (
      SELECT center, ST_ClusterDBSCAN(center, ${MAX_GAP_DEGREES}, 1) OVER () AS cluster_id
      FROM cells
    ), clusters AS (
      SELECT ST_Collect(center) AS centers, count(*)::float8 / max(count(*)) OVER () AS share
      FROM clustered_cells GROUP BY cluster_id
    )
    SELECT ST_Multi(coalesce(ST_Union(ST_Buffer(
      ST_ConcaveHull(centers, 0.2), ${CELL_SIZE_DEGREES}::float8, 'quad_segs=4'
    )), 'SRID=4326;POLYGON EMPTY'))
    FROM clusters WHERE share >= ${MIN_CLUSTER_SHARE}
  )`;
}

/** Copies staged_features into map_features, cut off at the region's edge. Returns the row count. */
export async function insertClippedFeatures(
  transaction: Database,
  regionId: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH region AS MATERIALIZED (SELECT coverage FROM map_regions WHERE id = ${regionId})
    INSERT INTO map_features (region_id, layer, kind, style_class, name, min_zoom, tags, geometry)
    SELECT ${regionId}, layer, kind, style_class, name, min_zoom, tags, part.geom
    FROM region, staged_features, ST_Dump(
      CASE WHEN ST_Covers(coverage, geometry) THEN geometry
        ELSE ST_Intersection(coverage, ST_MakeValid(geometry)) END
    ) AS part
    WHERE layer <> 'coastline' AND ST_Dimension(part.geom) = ST_Dimension(geometry)
      AND NOT ST_IsEmpty(part.geom)`.execute(transaction);
  return Number(numAffectedRows);
}

/**
 * Adds the region's land, edge and sea. OpenStreetMap has no sea polygons, only coastlines with
 * the water on their right, so the coverage is split along them and each face takes the side that
 * most of the coastlines put it on.
 */
export async function insertBackdrop(transaction: Database, regionId: number): Promise<void> {
  await sql`
    WITH region AS MATERIALIZED (SELECT coverage FROM map_regions WHERE id = ${regionId}),
    coastlines AS MATERIALIZED (SELECT geometry FROM staged_features WHERE layer = 'coastline'),
    -- A coastline that ends inside the coverage is continued across the nearest edge.
    dividers AS (
      SELECT geometry FROM coastlines
      UNION ALL
      SELECT ST_ShortestLine(line_end.geom, ST_Boundary(ST_Buffer(coverage, 1e-5)))
      FROM region, ST_Dump((SELECT ST_Boundary(ST_Collect(geometry)) FROM coastlines)) AS line_end
      WHERE ST_Intersects(coverage, line_end.geom)
    ),
    faces AS MATERIALIZED (
      SELECT face.path, face.geom
      FROM region, ST_Dump((
        SELECT ST_Polygonize(lines) FROM (
          SELECT ST_Union(ST_Boundary(coverage), (SELECT ST_Union(geometry) FROM dividers))
        ) AS noded (lines)
      )) AS face
      WHERE ST_Covers(coverage, ST_PointOnSurface(face.geom))
    ),
    votes AS MATERIALIZED (
      SELECT side, ST_Centroid(ST_OffsetCurve(segment.geom, side * 1e-7)) AS point
      FROM coastlines, ST_DumpSegments(geometry) AS segment, unnest(ARRAY[-1, 1]) AS side
      WHERE segment.path[1] % 20 = 1
    ),
    sea AS (
      SELECT geom FROM faces
      WHERE (SELECT avg(side) FROM votes WHERE ST_Intersects(faces.geom, point)) < -0.5
    ),
    backdrop (layer, geometry) AS (
      SELECT 'land', coverage FROM region
      UNION ALL SELECT 'edge', ST_Boundary(coverage) FROM region
      UNION ALL SELECT 'water', geom FROM sea
    )
    INSERT INTO map_features (region_id, layer, kind, style_class, min_zoom, geometry)
    SELECT ${regionId}, layer, layer, layer, ${DETAIL_ZOOM_RANGE.minzoom},
      ST_Subdivide(geometry, ${MAX_VERTEX_COUNT})
    FROM backdrop`.execute(transaction);
}
