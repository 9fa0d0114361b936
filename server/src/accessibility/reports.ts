import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import { decodeTrack, measureTrackM, type Track } from '../geometry/track.js';
import { limits } from '../limits.js';
import { analyzeRouteAccessibility } from './analyzeRouteAccessibility.js';
import { listOverlappingRegions, loadMapExtract, toGeometry } from './loadMapExtract.js';
import type { ObstacleKind } from './mapTags.js';
import type { AccessibilityReport } from './schemas.js';

/** Increase it when the report's format or the analysis changes; older reports are recomputed. */
export const REPORT_VERSION = 1;

const MAX_SEGMENT_COUNT = 500;

/** The analysis runs on the event loop, and its cost grows with the area around the track. */
function isAnalyzable(track: Track): boolean {
  return track.length <= MAX_SEGMENT_COUNT && measureTrackM(track) <= limits.analyzedRouteM.max;
}

/** `report` is null when no imported region covers any of `visibleTrack`, or it is too long. */
export async function computeAccessibilityReport(database: Database, visibleTrack: Track) {
  const regions = await listOverlappingRegions(database, visibleTrack);
  const regionIds = regions.map(({ id }) => id);
  const [mapDate] = regions.map(({ dataDate }) => dataDate).sort();
  if (!mapDate || !isAnalyzable(visibleTrack)) return { report: null, regionIds };

  const map = await loadMapExtract(database, visibleTrack, regions);
  const analysis = analyzeRouteAccessibility(visibleTrack, map);
  const isCovered = analysis.checkedM + analysis.offPathM > 0;
  return { report: isCovered ? { ...analysis, mapDate } : null, regionIds };
}

export function listMappedObstacles(report: AccessibilityReport | null): ObstacleKind[] {
  return [...new Set(report?.obstacles.filter(({ hasRamp }) => !hasRamp).map(({ kind }) => kind))];
}

/**
 * Recomputes a route's stored report. Call it in the transaction that writes the route's track: an
 * older report would keep markers on a part that is now masked.
 */
export async function refreshRouteAccessibility(
  transaction: Database,
  routeId: string,
): Promise<void> {
  const route = await transaction
    .selectFrom('routes')
    .select(['polyline', 'segmentStarts'])
    .where('id', '=', routeId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!route) return;

  const track = decodeTrack(route);
  const { report, regionIds } = await computeAccessibilityReport(transaction, track);
  const values = {
    version: REPORT_VERSION,
    report: report && JSON.stringify(report),
    extent: sql<string>`ST_Envelope(${toGeometry(track)})`,
    regionIds,
  };
  await transaction
    .insertInto('routeAccessibility')
    .values({ routeId, ...values })
    .onConflict(conflict => conflict.column('routeId').doUpdateSet(values))
    .execute();
  await transaction
    .updateTable('routes')
    .set({
      mappedObstacles: listMappedObstacles(report),
      mappedFacilities: [...new Set(report?.facilities.map(({ kind }) => kind))],
    })
    .where('id', '=', routeId)
    .execute();
}

/**
 * Recomputes every report that is missing or older than the map data around it. Each route has its
 * own transaction, so that a large import locks no route for long and can be resumed.
 */
export async function refreshStaleAccessibility(database: Database): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM routes LEFT JOIN route_accessibility ON route_id = routes.id
    WHERE version IS DISTINCT FROM ${REPORT_VERSION}
      OR region_ids <> ARRAY(SELECT id FROM map_regions WHERE coverage && extent ORDER BY id)
  `.execute(database);
  for (const { id } of rows) {
    await database.transaction().execute(transaction => refreshRouteAccessibility(transaction, id));
  }
}

/** The report of the row of `routes` in the enclosing query. */
export function selectAccessibilityReport(): RawBuilder<AccessibilityReport | null> {
  return sql`(
    SELECT report FROM route_accessibility
    WHERE route_id = routes.id AND version = ${sql.lit(REPORT_VERSION)})`;
}
