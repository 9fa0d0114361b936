import { readFile } from 'node:fs/promises';
import type { Dependencies } from '../../src/dependencies.js';
import { savePhoto } from '../../src/resources/media/service.js';

const PHOTO_NAMES = ['life', 'aitzgorri', 'seeding', 'sunset'];

/** Stores one of the sample photos for a seed user, once, and returns its ID. */
export async function storeSeedPhoto(
  dependencies: Dependencies,
  ownerId: string,
  photoIndex: number,
): Promise<string> {
  const nameIndex = photoIndex % PHOTO_NAMES.length;
  const id = `f000000${nameIndex}${ownerId.slice(8)}`;
  const { database } = dependencies;
  if (!(await database.selectFrom('media').select('id').where('id', '=', id).executeTakeFirst())) {
    const fileUrl = new URL(`../data/photos/${PHOTO_NAMES[nameIndex]}.jpg`, import.meta.url);
    await savePhoto(dependencies, { id, ownerId }, await readFile(fileUrl));
  }
  return id;
}
