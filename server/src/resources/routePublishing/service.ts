import { refreshRouteAccessibility } from '../../accessibility/reports.js';
import type { Database } from '../../database/connection.js';
import { findNearestLocality } from '../../gazetteer/findNearestLocality.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import {
  ApiError,
  createFieldError,
  createForbiddenError,
  createIdConflictError,
} from '../../http/errors.js';
import { limits } from '../../limits.js';
import { lockOwnerMaskOptions, maskRouteColumns } from '../../privacy/storedMasks.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { lockOwnWalk } from '../walks/queries.js';
import type { PublishedRoute, RouteInput } from './schemas.js';

async function assertWalkPublishable(transaction: Database, route: RouteInput, distanceM: number) {
  if (distanceM < limits.routeDistanceM.min) {
    const message = `A route needs a walk of at least ${limits.routeDistanceM.min} m.`;
    throw new ApiError(400, 'walk_too_short', message);
  }
  const existingRoute = await transaction
    .selectFrom('routes')
    .select(['id', 'hidden'])
    .where('sourceWalkId', '=', route.sourceWalkId)
    .executeTakeFirst();
  if (existingRoute?.hidden) {
    throw createForbiddenError(
      'Our moderators removed this route, so it can’t be published again.',
    );
  }
  if (existingRoute && existingRoute.id !== route.id) {
    throw new ApiError(409, 'already_published', 'This walk is already published as a route.');
  }
}

async function findAreaName(database: Database, route: { startLat: number; startLng: number }) {
  const locality = await findNearestLocality(database, {
    lat: route.startLat,
    lng: route.startLng,
  });
  if (!locality) {
    throw createFieldError('areaName', 'We couldn’t find a town nearby. Please name the area.');
  }
  return locality.name;
}

/** Publishing the same walk under the same ID again replaces the route and keeps its reviews. */
export function publishWalk(
  { database, viewerId }: ViewerContext,
  route: RouteInput,
): Promise<PublishedRoute> {
  return database.transaction().execute(async transaction => {
    const maskOptions = await lockOwnerMaskOptions(transaction, viewerId);
    const walk = await lockOwnWalk(transaction, viewerId, route.sourceWalkId);
    await assertWalkPublishable(transaction, route, walk.distanceM);
    await assertOwnsPhotos(transaction, viewerId, route.photoIds);

    const geometry = maskRouteColumns(walk, maskOptions, route);
    if (geometry.polyline === '') {
      const message =
        'All of this walk is close to its start, its end or your home, so there’s nothing to show as a route. Your walk is still saved.';
      throw new ApiError(400, 'nothing_visible', message);
    }
    const columns = {
      ...route,
      ...geometry,
      areaName: route.areaName ?? (await findAreaName(transaction, geometry)),
      distanceM: Math.round(walk.distanceM),
      elevationGainM: walk.elevationGainM,
    };
    const publishedRoute = await transaction
      .insertInto('routes')
      .values({ ...columns, ownerId: viewerId })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(columns).where('routes.sourceWalkId', '=', walk.id),
      )
      .returning(['id', 'areaName', 'distanceM', 'polyline', 'segmentStarts', 'isPartlyHidden'])
      .executeTakeFirstOrThrow(createIdConflictError);
    await refreshRouteAccessibility(transaction, route.id);

    const { buggyFriendly, stepFree, surface, difficulty } = route;
    await transaction
      .updateTable('walks')
      .set({ buggyFriendly, stepFree, surface, difficulty })
      .where('id', '=', walk.id)
      .execute();
    return publishedRoute;
  });
}
