import { ignoreNotFoundError } from '../api/errors';
import type { Schemas } from '../api/types';
import { cachePublishedRoute } from '../api/walkCache';
import type { UploadContext, UploadHandler } from './uploadTypes';

/** Queued under the route's ID, and dependent on its walk. */
export type RouteUpload = Omit<Schemas['RouteInput'], 'photoIds'>;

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
