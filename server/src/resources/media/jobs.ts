import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { defineJob } from '../../jobs/defineJob.js';
import { idSchema } from '../../schemas/common.js';
import { deleteUnattachedPhotoRows } from './queries.js';
import { listPhotoKeys } from './service.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// A phone may upload a walk's photos, lose its connection, and send the walk days later.
const UNATTACHED_RETENTION_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

async function deleteUnattachedPhotos({ database, mediaStorage }: Dependencies): Promise<void> {
  const createdBefore = new Date(Date.now() - UNATTACHED_RETENTION_MS);
  let photos;
  do {
    photos = await deleteUnattachedPhotoRows(database, createdBefore, BATCH_SIZE);
    for (const key of photos.flatMap(listPhotoKeys)) {
      await mediaStorage.delete(key);
    }
  } while (photos.length > 0);
}

/** Files left by a process that died mid-upload. A recent file may belong to a running upload. */
async function deleteFilesWithoutRows({ database, mediaStorage }: Dependencies, ownerId: string) {
  const storedKeys = await mediaStorage.listKeys(ownerId);
  const photos = await database
    .selectFrom('media')
    .select(['id', 'ownerId'])
    .where('ownerId', '=', ownerId)
    .execute();
  const expectedKeys = new Set(photos.flatMap(listPhotoKeys));
  for (const key of storedKeys.filter(storedKey => !expectedKeys.has(storedKey))) {
    const modifiedTime = await mediaStorage.getModifiedTime(key);
    if (modifiedTime && Date.now() - modifiedTime.getTime() > DAY_MS) {
      await mediaStorage.delete(key);
    }
  }
}

export const deleteOrphanedMediaJob = defineJob({
  name: 'delete-orphaned-media',
  payload: z.object({}),
  schedule: '43 3 * * *',
  async run(dependencies) {
    await deleteUnattachedPhotos(dependencies);
    for (const directory of await dependencies.mediaStorage.listDirectories()) {
      if (idSchema.safeParse(directory).success) {
        await deleteFilesWithoutRows(dependencies, directory);
      }
    }
  },
});
