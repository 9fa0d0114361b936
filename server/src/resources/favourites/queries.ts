import { isRouteVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import { lockVisibleRoute } from '../routes/queries.js';
import { selectRouteSummary, type RouteSummary } from '../routes/summary.js';

/** Most recently saved first. */
export async function listFavourites(
  { database, viewerId }: ViewerContext,
  { cursor, limit }: TimePageQuery,
): Promise<Page<RouteSummary>> {
  const rows = await database
    .selectFrom('favourites')
    .innerJoin('routes', 'routes.id', 'favourites.routeId')
    .select([selectRouteSummary(viewerId).as('summary'), 'favourites.createdAt'])
    .where('favourites.userId', '=', viewerId)
    .where(isRouteVisible(viewerId))
    .where(isAfterCursor(['favourites.createdAt', 'favourites.routeId'], 'desc', cursor))
    .orderBy('favourites.createdAt', 'desc')
    .orderBy('favourites.routeId', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.createdAt, row.summary.id],
    row => row.summary,
  );
}

export function addFavourite(
  { database, viewerId }: ViewerContext,
  routeId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockVisibleRoute(transaction, viewerId, routeId);
    await transaction
      .insertInto('favourites')
      .values({ userId: viewerId, routeId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

export async function removeFavourite(
  { database, viewerId }: ViewerContext,
  routeId: string,
): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where('userId', '=', viewerId)
    .where('routeId', '=', routeId)
    .execute();
}
