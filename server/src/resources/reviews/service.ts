import { sql } from 'kysely';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createForbiddenError } from '../../http/errors.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { lockVisibleRoute } from '../routes/queries.js';
import { findOwnReview } from './queries.js';
import type { Review, ReviewInput } from './schemas.js';

/** Creates the viewer's review of the route, or replaces it. Triggers update the route's rating. */
export function saveOwnReview(
  context: ViewerContext,
  routeId: string,
  input: ReviewInput,
): Promise<Review> {
  const { database, viewerId } = context;
  return database.transaction().execute(async transaction => {
    await lockVisibleRoute(transaction, viewerId, routeId);
    await assertOwnsPhotos(transaction, viewerId, input.photoIds);
    await transaction
      .insertInto('reviews')
      .values({ ...input, routeId, authorId: viewerId })
      .onConflict(conflict =>
        conflict.columns(['authorId', 'routeId']).doUpdateSet({ ...input, updatedAt: sql`now()` }),
      )
      .execute();
    const review = await findOwnReview({ ...context, database: transaction }, routeId);
    if (!review) {
      throw createForbiddenError('A moderator removed your review of this route.');
    }
    return review;
  });
}

/** A hidden review remains, because deleting it would let its author post it again. */
export function deleteOwnReview(
  { database, viewerId }: ViewerContext,
  routeId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockVisibleRoute(transaction, viewerId, routeId);
    await transaction
      .deleteFrom('reviews')
      .where('routeId', '=', routeId)
      .where('authorId', '=', viewerId)
      .where('hidden', '=', false)
      .execute();
  });
}
