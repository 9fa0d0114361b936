import { getPageItems } from '../../api/pagination';
import { useReviewsQuery } from '../../api/reviews';
import type { Review } from '../../api/routeCache';
import { useRouteQuery } from '../../api/routes';
import { useUserScope } from '../../context/UserScopeContext';
import { useUpload } from '../../hooks/useUploads';
import { getReviewUploadId } from '../../offline/reviewUpload';
import type { QueuedUpload } from '../../offline/userUploadQueue';

export type ReviewEntry = Review | QueuedUpload<'review'>;

interface ReviewEntries {
  query: ReturnType<typeof useReviewsQuery>;
  entries: ReviewEntry[];
}

/** The user's own review, queued or uploaded, and then everyone else's, newest first. */
export function useReviewEntries(routeId: string): ReviewEntries {
  const { userId } = useUserScope();
  const query = useReviewsQuery(routeId);
  const upload = useUpload('review', getReviewUploadId(routeId));
  const ownReview = useRouteQuery(routeId).data?.ownReview;
  const ownEntry = upload ?? ownReview;
  const otherReviews = getPageItems(query.data).filter(review => review.author?.id !== userId);
  return { query, entries: ownEntry ? [ownEntry, ...otherReviews] : otherReviews };
}
