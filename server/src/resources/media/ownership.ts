import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';

/** Call before storing `photoIds`, in the same transaction: the lock holds off orphan cleanup. */
export async function assertOwnsPhotos(
  database: Database,
  ownerId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) {
    return;
  }
  const rows = await database
    .selectFrom('media')
    .select('id')
    .where('id', 'in', photoIds)
    .where('ownerId', '=', ownerId)
    .forKeyShare()
    .execute();
  if (rows.length < new Set(photoIds).size) {
    const message = 'A photo didn’t finish uploading. Please add it again.';
    throw new ApiError(400, 'photo_not_found', message, { photoIds: message });
  }
}
