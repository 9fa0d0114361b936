import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Track } from '../geometry/track.js';
import type { MapExtract } from './analyzeRouteAccessibility.js';
import { FACILITY_RADIUS_M } from './findFacilities.js';
import { ANALYZED_LAYERS, type MapFeature } from './pathGraph.js';
import { METRES_PER_DEGREE } from './plane.js';

/** The index is searched with one box for each piece of this many vertices. */
const PIECE_VERTEX_COUNT = 32;
/** Splitting long edges keeps those boxes small for a sparse track. */
const MAX_EDGE_DEGREES = 0.0005;

export interface OverlappingRegion {
  id: number;
  dataDate: string;
  coverage: MultiPolygon;
}

export function toGeometry(track: Track): RawBuilder<string> {
  // A line needs two points, so each segment's first point is repeated.
  const coordinates = track.map(segment =>
    [...segment.slice(0, 1), ...segment].map(({ lat, lng }) => [lng, lat]),
  );
  return sql`ST_GeomFromGeoJSON(${JSON.stringify({ type: 'MultiLineString', coordinates })}::text)`;
}

/** The regions whose bounding boxes overlap the track's, in ascending order of id. */
export async function listOverlappingRegions(database: Database, track: Track) {
  const { rows } = await sql<OverlappingRegion>`
    SELECT id, data_date::text, ST_AsGeoJSON(ST_Multi(ST_CollectionExtract(
      ST_Intersection(coverage, ST_Expand(line, 0.001)), 3)))::json AS coverage
    FROM map_regions, ${toGeometry(track)} AS line WHERE coverage && line ORDER BY id
  `.execute(database);
  return rows;
}

export async function loadMapExtract(
  database: Database,
  track: Track,
  regions: OverlappingRegion[],
): Promise<MapExtract> {
  const latMargin = FACILITY_RADIUS_M / METRES_PER_DEGREE;
  const lngMargin = latMargin / Math.cos(((track[0]?.[0]?.lat ?? 0) * Math.PI) / 180);
  // Rows are returned as text, because the camel-case plugin would rename tags such as step_count.
  const { rows } = await sql<{ feature: string }>`
    SELECT json_build_object(
      'layer', layer, 'kind', kind, 'name', name, 'tags', tags,
      'geometry', ST_AsGeoJSON(part.geom, 7, 0)::json)::text AS feature
    FROM (
      SELECT DISTINCT ON (id) nearby.*
      FROM ST_Subdivide(
        ST_Segmentize(${toGeometry(track)}, ${MAX_EDGE_DEGREES}), ${PIECE_VERTEX_COUNT}
      ) AS piece, LATERAL (
        SELECT id, layer, kind, name, tags, geometry FROM map_features
        WHERE geometry && ST_Expand(piece, ${lngMargin}, ${latMargin})
          AND layer = ANY (${ANALYZED_LAYERS})
      ) AS nearby
    ) AS features, ST_Dump(geometry) AS part
  `.execute(database);
  return {
    features: rows.map(({ feature }) => JSON.parse(feature) as MapFeature),
    isInsideRegion: ({ lat, lng }) =>
      regions.some(({ coverage }) => booleanPointInPolygon([lng, lat], coverage)),
  };
}
