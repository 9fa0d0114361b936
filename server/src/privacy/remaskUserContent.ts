import { refreshRouteAccessibility } from '../accessibility/reports.js';
import type { Database } from '../database/connection.js';
import {
  lockOwnerMaskOptions,
  maskRouteColumns,
  maskWalkColumns,
  type OwnerMaskOptions,
} from './storedMasks.js';

async function remaskRoute(transaction: Database, routeId: string, options: OwnerMaskOptions) {
  const route = await transaction
    .selectFrom('routes')
    .select(['sourceWalkId', 'polyline', 'segmentStarts', 'isPartlyHidden'])
    .select(['isStartPublic', 'isEndPublic'])
    .where('id', '=', routeId)
    .executeTakeFirst();
  if (!route) {
    return;
  }
  const walk = route.sourceWalkId && (await findWalkTrack(transaction, route.sourceWalkId));
  // Without its walk, a route has only the visible track, whose ends are already masked.
  const columns = walk
    ? maskRouteColumns(walk, options, route)
    : maskRouteColumns(route, options, { isStartPublic: true, isEndPublic: true });
  if (columns.polyline !== route.polyline) {
    const isPartlyHidden = columns.isPartlyHidden || (!walk && route.isPartlyHidden);
    await transaction
      .updateTable('routes')
      .set({ ...columns, isPartlyHidden })
      .where('id', '=', routeId)
      .execute();
    await refreshRouteAccessibility(transaction, routeId);
  }
}

async function remaskWalk(transaction: Database, walkId: string, options: OwnerMaskOptions) {
  const walk = await findWalkTrack(transaction, walkId);
  const columns = walk && maskWalkColumns(walk, options);
  if (columns && columns.visiblePolyline !== walk.visiblePolyline) {
    await transaction.updateTable('walks').set(columns).where('id', '=', walkId).execute();
  }
}

function findWalkTrack(database: Database, walkId: string) {
  return database
    .selectFrom('walks')
    .select(['polyline', 'segmentStarts', 'uncroppedStart', 'uncroppedEnd', 'visiblePolyline'])
    .where('id', '=', walkId)
    .executeTakeFirst();
}

/**
 * Call in the transaction that changes the home location. Tracks are read one at a time, which
 * bounds memory and lets other requests run in between.
 */
export async function remaskUserContent(transaction: Database, userId: string): Promise<void> {
  const options = await lockOwnerMaskOptions(transaction, userId);
  const listIds = (table: 'walks' | 'routes') =>
    transaction.selectFrom(table).select('id').where('ownerId', '=', userId).execute();
  for (const { id } of await listIds('walks')) {
    await remaskWalk(transaction, id, options);
  }
  for (const { id } of await listIds('routes')) {
    await remaskRoute(transaction, id, options);
  }
}
