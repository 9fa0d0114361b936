import { createOnce } from '../../database/createOnce.js';
import type { Dependencies } from '../../dependencies.js';
import { encodePhoto } from './encodePhoto.js';
import { photoSizes, type PhotoSize } from './schemas.js';

interface PhotoIdentity {
  id: string;
  ownerId: string;
}

/** One directory per owner, so that deleting an account also removes interrupted uploads. */
export function getPhotoKey({ id, ownerId }: PhotoIdentity, size: PhotoSize): string {
  return `${ownerId}/${id}-${size}.jpg`;
}

export function listPhotoKeys(photo: PhotoIdentity): string[] {
  return photoSizes.map(size => getPhotoKey(photo, size));
}

/** The row commits only after its files are stored, so an acknowledged photo is always complete. */
export async function savePhoto(
  { database, mediaStorage }: Dependencies,
  { id, ownerId }: PhotoIdentity,
  content: Buffer,
): Promise<void> {
  const photo = await encodePhoto(content);
  await createOnce(database, { table: 'media', id, ownerId }, async transaction => {
    const { width, height } = photo;
    await transaction.insertInto('media').values({ id, ownerId, width, height }).execute();
    for (const size of photoSizes) {
      await mediaStorage.write(getPhotoKey({ id, ownerId }, size), photo[size]);
    }
  });
}

/** Must precede the deletion of the user's row. Safe to repeat. */
export async function deleteUserMedia(
  { database, mediaStorage }: Pick<Dependencies, 'database' | 'mediaStorage'>,
  userId: string,
): Promise<void> {
  await database.deleteFrom('media').where('ownerId', '=', userId).execute();
  await mediaStorage.delete(userId);
}
