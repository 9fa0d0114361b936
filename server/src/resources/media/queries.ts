import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.js';
import {
  isPostVisible,
  isReviewVisible,
  isRouteVisible,
  isUserVisible,
} from '../../database/visibility.js';

const isAttachedAnywhere = sql<boolean>`(
  EXISTS (SELECT FROM media_attachments WHERE media_id = media.id)
  OR EXISTS (SELECT FROM users WHERE avatar_photo_id = media.id))`;

function isAttachedToVisibleContent(viewerId: string): RawBuilder<boolean> {
  // A walk's photos stay private even when it is public: the owner shares them on a post or route.
  return sql`EXISTS (
    SELECT FROM media_attachments WHERE media_id = media.id AND CASE target_table
      WHEN 'walks' THEN media.owner_id = ${viewerId}
      WHEN 'posts' THEN (SELECT ${isPostVisible(viewerId)} FROM posts WHERE id = target_id)
      WHEN 'routes' THEN (SELECT ${isRouteVisible(viewerId)} FROM routes WHERE id = target_id)
      WHEN 'reviews' THEN (
        SELECT ${isReviewVisible(viewerId)} AND ${isRouteVisible(viewerId)}
        FROM reviews JOIN routes ON routes.id = reviews.route_id WHERE reviews.id = target_id)
    END)`;
}

/** Finds a photo that is part of something the viewer may see now. */
export function findVisiblePhoto(database: Database, viewerId: string, photoId: string) {
  return database
    .selectFrom('media')
    .innerJoin('users as owner', 'owner.id', 'media.ownerId')
    .select(['media.id', 'media.ownerId'])
    .where('media.id', '=', photoId)
    .where(sql<boolean>`EXISTS (SELECT FROM users WHERE id = ${viewerId} AND is_active)`)
    .where(isUserVisible(viewerId, 'media.ownerId'))
    .where(
      sql<boolean>`(owner.avatar_photo_id = media.id OR ${isAttachedToVisibleContent(viewerId)})`,
    )
    .executeTakeFirst();
}

/** Deletes up to `limit` unattached rows created before `createdBefore`, and returns them. */
export function deleteUnattachedPhotoRows(database: Database, createdBefore: Date, limit: number) {
  return database.transaction().execute(async transaction => {
    const candidates = await transaction
      .selectFrom('media')
      .select('id')
      .where('createdAt', '<', createdBefore)
      .where(({ not }) => not(isAttachedAnywhere))
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .execute();
    // Checked again under the locks: an attachment may have committed since the first snapshot.
    return transaction
      .deleteFrom('media')
      .where(sql<boolean>`id = ANY (${candidates.map(({ id }) => id)})`)
      .where(({ not }) => not(isAttachedAnywhere))
      .returning(['id', 'ownerId'])
      .execute();
  });
}
