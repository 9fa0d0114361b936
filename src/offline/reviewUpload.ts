import { cacheOwnReview } from '../api/routeCache';
import type { Schemas } from '../api/types';
import type { UploadContext, UploadHandler } from './uploadTypes';

export interface ReviewUpload {
  routeId: string;
  /** Names the draft, even after its route has been removed. */
  routeName: string;
  rating: number;
  text: string;
  tags: Schemas['ReviewTag'][];
}

/** A user has one review per route, so reviewing a route again replaces the queued item. */
export function getReviewUploadId(routeId: string): string {
  return `review-${routeId}`;
}

export function createReviewUploadHandler({
  api,
  queryClient,
}: UploadContext): UploadHandler<ReviewUpload> {
  return {
    async send({ routeId, rating, text, tags }, photoIds) {
      const review = await api.post('/routes/{id}/reviews', {
        path: { id: routeId },
        body: { rating, text, tags, photoIds },
      });
      await cacheOwnReview(queryClient, routeId, review);
    },
  };
}
