import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createOnce } from '../../database/createOnce.js';
import { isRouteVisible } from '../../database/visibility.js';
import { findNearestLocality } from '../../gazetteer/findNearestLocality.js';
import { decodePolyline, type Coordinate } from '../../geometry/track.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { requireVisiblePost } from './queries.js';
import type { NewPost } from './schemas.js';

/** Makes the author's walk public, and returns the point from which to find its locality. */
async function shareWalk(transaction: Database, authorId: string, walkId: string) {
  const walk = await transaction
    .updateTable('walks')
    .set({ visibility: 'public' })
    .where('id', '=', walkId)
    .where('ownerId', '=', authorId)
    .returning(['polyline', 'visiblePolyline'])
    .executeTakeFirstOrThrow(() => createNotFoundError('walk'));
  return decodePolyline(walk.visiblePolyline || walk.polyline)[0];
}

function getRouteStart(transaction: Database, authorId: string, routeId: string) {
  // The lock makes a concurrent re-masking wait, so that it finds this post.
  return transaction
    .selectFrom('routes')
    .select(['startLat as lat', 'startLng as lng'])
    .where('id', '=', routeId)
    .where(isRouteVisible(authorId))
    .forShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('route'));
}

function getRequestedPosition({ lat, lng }: NewPost): Coordinate | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export async function publishPost(
  database: Database,
  authorId: string,
  post: NewPost,
): Promise<void> {
  const { id, caption, walkId, routeId, photoIds } = post;
  await createOnce(database, { table: 'posts', id, ownerId: authorId }, async transaction => {
    await assertOwnsPhotos(transaction, authorId, photoIds);
    const walkStart = walkId ? await shareWalk(transaction, authorId, walkId) : null;
    const routeStart = routeId ? await getRouteStart(transaction, authorId, routeId) : null;
    const position = routeStart ?? walkStart ?? getRequestedPosition(post);
    const locality = position && (await findNearestLocality(transaction, position));
    const area = { areaName: locality?.name, areaLat: locality?.lat, areaLng: locality?.lng };
    await transaction
      .insertInto('posts')
      .values({ id, authorId, caption, walkId, routeId, photoIds, ...area })
      .execute();
  });
}

/** Deleting a walk's last post makes the walk private again. */
export async function removePost(
  { database, viewerId }: ViewerContext,
  postId: string,
): Promise<void> {
  const { authorId, walkId } = await requireVisiblePost(database, viewerId, postId);
  if (authorId !== viewerId) {
    throw createForbiddenError('You can only delete your own posts.');
  }
  await database.transaction().execute(async transaction => {
    await transaction.deleteFrom('posts').where('id', '=', postId).execute();
    await sql`SELECT refresh_walk_visibility(${walkId})`.execute(transaction);
  });
}
