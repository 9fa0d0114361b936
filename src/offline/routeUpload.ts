import { ignoreNotFoundError } from '../api/errors';
import type { Schemas } from '../api/types';
import { cachePublishedRoute } from '../api/walkCache';
import { deriveId } from '../utils/createId';
import type { DraftPhoto, UploadContext, UploadHandler } from './uploadTypes';
import type { UserUploadQueue } from './userUploadQueue';

export type RouteUpload = Omit<Schemas['RouteInput'], 'photoIds'>;
export type RouteDetails = Omit<RouteUpload, 'id' | 'sourceWalkId'>;

/** A walk has one route, so publishing it again replaces the queued or refused one. */
export function enqueueRoute(
  uploadQueue: UserUploadQueue,
  walkId: string,
  details: RouteDetails,
  photos: DraftPhoto[],
): Promise<void> {
  const id = deriveId(walkId, 'route');
  const payload = { ...details, id, sourceWalkId: walkId };
  return uploadQueue.enqueue({ id, kind: 'route', payload, photos, dependsOn: [walkId] });
}

export function createRouteUploadHandler({
  api,
  queryClient,
}: UploadContext): UploadHandler<RouteUpload> {
  return {
    async send(route, photoIds) {
      await api.post('/routes', { body: { ...route, photoIds } });
      cachePublishedRoute(queryClient, route.sourceWalkId, route.id);
    },

    async revert({ id, sourceWalkId }) {
      await api.delete('/routes/{id}', { path: { id } }).catch(ignoreNotFoundError);
      cachePublishedRoute(queryClient, sourceWalkId, null);
    },
  };
}
