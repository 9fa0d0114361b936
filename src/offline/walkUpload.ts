import { ignoreNotFoundError } from '../api/errors';
import { cacheSavedWalk, uncacheDeletedWalk } from '../api/walkCache';
import type { WalkContent } from '../utils/walkContent';
import type { DraftPhoto, UploadContext, UploadHandler } from './uploadTypes';
import type { UserUploadQueue } from './userUploadQueue';

export interface WalkUpload {
  walk: WalkContent;
  /** The server has confirmed the walk before, so only its details are sent. */
  isEdit: boolean;
}

export function enqueueWalk(
  uploadQueue: UserUploadQueue,
  payload: WalkUpload,
  photos: DraftPhoto[],
): Promise<void> {
  return uploadQueue.enqueue({ id: payload.walk.id, kind: 'walk', payload, photos });
}

export function createWalkUploadHandler({
  api,
  queryClient,
}: UploadContext): UploadHandler<WalkUpload> {
  return {
    async send({ walk, isEdit }, photoIds) {
      const { id, title, note, buggyFriendly, stepFree, surface, difficulty } = walk;
      const details = { title, note, buggyFriendly, stepFree, surface, difficulty, photoIds };
      const savedWalk = isEdit
        ? await api.patch('/walks/{id}', { path: { id }, body: details })
        : await api.post('/walks', { body: { ...walk, photoIds } });
      await cacheSavedWalk(queryClient, savedWalk);
    },

    async revert({ walk: { id }, isEdit }) {
      if (!isEdit) {
        await api.delete('/walks/{id}', { path: { id } }).catch(ignoreNotFoundError);
        uncacheDeletedWalk(queryClient, id);
      }
    },
  };
}
