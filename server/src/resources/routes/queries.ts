import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectAccessibilityReport } from '../../accessibility/reports.js';
import type { Database } from '../../database/connection.js';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import { isReviewVisible, isRouteVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createNotFoundError } from '../../http/errors.js';
import { findOwnReview } from '../reviews/queries.js';
import { selectOptionalUserSummary, toUserSummary } from '../users/userSummary.js';
import type { Route } from './schemas.js';
import { selectRouteSummary } from './summary.js';

const MAX_REVIEW_PHOTO_COUNT = 12;

export function selectVisibleRoute(database: Database, viewerId: string, routeId: string) {
  return database
    .selectFrom('routes')
    .where('routes.id', '=', routeId)
    .where(isRouteVisible(viewerId));
}

export function createRouteNotFoundError(): Error {
  return createNotFoundError('route');
}

/** Call first in a transaction that refers to the route: the lock holds off its deletion. */
export async function lockVisibleRoute(
  transaction: Database,
  viewerId: string,
  routeId: string,
): Promise<void> {
  await selectVisibleRoute(transaction, viewerId, routeId)
    .select('id')
    .forKeyShare()
    .executeTakeFirstOrThrow(createRouteNotFoundError);
}

function getRouteRow({ database, viewerId }: ViewerContext, routeId: string) {
  const reviewsWithPhotos = database
    .selectFrom('reviews')
    .select('photoIds')
    .where('routeId', '=', routeId)
    .where(sql<boolean>`photo_ids <> '{}'`)
    .where(isReviewVisible(viewerId))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(MAX_REVIEW_PHOTO_COUNT));
  return selectVisibleRoute(database, viewerId, routeId)
    .select([
      selectRouteSummary(viewerId).as('summary'),
      selectOptionalUserSummary('routes.ownerId').as('owner'),
      selectAccessibilityReport().as('accessibility'),
      jsonArrayFrom(reviewsWithPhotos).as('reviewsWithPhotos'),
      'polyline',
      'segmentStarts',
      'isPartlyHidden',
      'elevationGainM',
      'tagCounts',
      'photoIds',
      'createdAt',
    ])
    .$narrowType<{ tagCounts: Route['tagCounts'] }>()
    .modifyEnd(asPreparedStatement)
    .executeTakeFirstOrThrow(createRouteNotFoundError);
}

/** Throws a 404 unless the viewer may see the route. */
export async function getRoute(context: ViewerContext, routeId: string): Promise<Route> {
  const { viewerId, signPhotoUrl } = context;
  const [row, ownReview] = await Promise.all([
    getRouteRow(context, routeId),
    findOwnReview(context, routeId),
  ]);
  return {
    ...row.summary,
    polyline: row.polyline,
    segmentStarts: row.segmentStarts,
    isPartlyHidden: row.isPartlyHidden,
    elevationGainM: row.elevationGainM,
    accessibility: row.accessibility,
    tagCounts: row.tagCounts,
    photoUrls: row.photoIds.map(signPhotoUrl),
    photoIds: row.owner?.id === viewerId ? row.photoIds : undefined,
    reviewPhotoUrls: row.reviewsWithPhotos
      .flatMap(review => review.photoIds)
      .slice(0, MAX_REVIEW_PHOTO_COUNT)
      .map(signPhotoUrl),
    owner: row.owner && toUserSummary(row.owner, signPhotoUrl),
    ownReview,
    createdAt: row.createdAt.toISOString(),
  };
}
