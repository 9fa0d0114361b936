import type { Database } from '../../database/connection.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createForbiddenError } from '../../http/errors.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { createRouteNotFoundError, selectVisibleRoute } from './queries.js';
import type { RouteUpdate } from './schemas.js';

async function assertOwnsRoute(database: Database, viewerId: string, routeId: string) {
  const { ownerId } = await selectVisibleRoute(database, viewerId, routeId)
    .select('ownerId')
    .executeTakeFirstOrThrow(createRouteNotFoundError);
  if (ownerId !== viewerId) {
    throw createForbiddenError('Only the parent who published this route can change it.');
  }
}

export async function updateRoute(
  { database, viewerId }: ViewerContext,
  routeId: string,
  changes: RouteUpdate,
): Promise<void> {
  await assertOwnsRoute(database, viewerId, routeId);
  if (Object.keys(changes).length === 0) {
    return;
  }
  await database.transaction().execute(async transaction => {
    await assertOwnsPhotos(transaction, viewerId, changes.photoIds ?? []);
    await transaction.updateTable('routes').set(changes).where('id', '=', routeId).execute();
  });
}

/** Removes the route with its reviews and favourites. Its source walk remains. */
export async function deleteRoute(
  { database, viewerId }: ViewerContext,
  routeId: string,
): Promise<void> {
  await assertOwnsRoute(database, viewerId, routeId);
  await database.deleteFrom('routes').where('id', '=', routeId).execute();
}
