import type { InferResult } from 'kysely';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import { isReviewVisible } from '../../database/visibility.js';
import type { Viewer, ViewerContext } from '../../http/defineOperation.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import { selectOptionalUserSummary, toUserSummary } from '../users/userSummary.js';
import type { Review, ReviewTag } from './schemas.js';

function selectVisibleReviews({ database, viewerId }: ViewerContext, routeId: string) {
  return database
    .selectFrom('reviews')
    .select(['id', 'routeId', 'rating', 'text', 'tags', 'photoIds', 'createdAt'])
    .select(selectOptionalUserSummary('reviews.authorId').as('author'))
    .$narrowType<{ tags: ReviewTag[] }>()
    .where('routeId', '=', routeId)
    .where(isReviewVisible(viewerId));
}

type ReviewRow = InferResult<ReturnType<typeof selectVisibleReviews>>[number];

function toReview(row: ReviewRow, { viewerId, signPhotoUrl }: Viewer): Review {
  return {
    id: row.id,
    routeId: row.routeId,
    author: row.author && toUserSummary(row.author, signPhotoUrl),
    rating: row.rating,
    text: row.text,
    tags: row.tags,
    photoUrls: row.photoIds.map(signPhotoUrl),
    photoIds: row.author?.id === viewerId ? row.photoIds : undefined,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The caller checks that the route is visible. */
export async function findOwnReview(
  context: ViewerContext,
  routeId: string,
): Promise<Review | null> {
  const row = await selectVisibleReviews(context, routeId)
    .where('authorId', '=', context.viewerId)
    .modifyEnd(asPreparedStatement)
    .executeTakeFirst();
  return row ? toReview(row, context) : null;
}

/** Newest first. The caller checks that the route is visible. */
export async function listReviews(
  context: ViewerContext,
  routeId: string,
  { cursor, limit }: TimePageQuery,
): Promise<Page<Review>> {
  const rows = await selectVisibleReviews(context, routeId)
    .where(isAfterCursor(['createdAt', 'id'], 'desc', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .modifyEnd(asPreparedStatement)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.createdAt, row.id],
    row => toReview(row, context),
  );
}
