import { ignoreNotFoundError } from '../api/errors';
import { addOwnPost, removeListedPost } from '../api/postCache';
import { walkKeys } from '../api/walkCache';
import type { Coordinate } from '../utils/geometry';
import { getAttachmentIds, type PostAttachment } from '../utils/postAttachment';
import type { UploadContext, UploadHandler } from './uploadTypes';

/** Queued under the post's ID. */
export interface PostUpload {
  id: string;
  caption: string;
  /** Only its kind and ID are sent. The rest draws the post while it is queued. */
  attachment: PostAttachment | null;
  /** Locates a post without an attachment. The server keeps only the nearest locality. */
  origin: Coordinate | null;
}

export function createPostUploadHandler({
  api,
  queryClient,
}: UploadContext): UploadHandler<PostUpload> {
  return {
    async send({ id, caption, attachment, origin }, photoIds) {
      const body = {
        id,
        caption,
        photoIds,
        ...getAttachmentIds(attachment),
        lat: origin?.lat,
        lng: origin?.lng,
      };
      addOwnPost(queryClient, await api.post('/posts', { body }));
      // Posting a walk makes it public.
      void queryClient.invalidateQueries({ queryKey: walkKeys.all });
    },

    async revert({ id }) {
      await api.delete('/posts/{id}', { path: { id } }).catch(ignoreNotFoundError);
      removeListedPost(queryClient, id);
    },
  };
}
