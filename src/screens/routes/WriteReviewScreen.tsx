import { useState, type ReactElement } from 'react';
import { useRouteOrSummary, type Route, type RouteSummary } from '../../api/routes';
import { ReviewForm, type ReviewFormProps } from '../../components/reviews/ReviewForm';
import { RouteQueryView } from '../../components/routes/RouteQueryView';
import { useUpload } from '../../hooks/useUploads';
import type { ScreenProps } from '../../navigation/parameters';
import { toRemotePhotos } from '../../offline/draftPhotos';
import { getReviewUploadId } from '../../offline/reviewUpload';
import type { QueuedUpload } from '../../offline/userUploadQueue';

function convertUpload({ payload, photos }: QueuedUpload<'review'>): ReviewFormProps {
  const { routeId, routeName, ...values } = payload;
  return { routeId, routeName, initialValues: { ...values, photos } };
}

function convertRoute(route: Route | RouteSummary): ReviewFormProps {
  const formProps = { routeId: route.id, routeName: route.name };
  if (!('ownReview' in route) || !route.ownReview) {
    return formProps;
  }
  const { rating, text, tags, photoIds = [], photoUrls } = route.ownReview;
  const photos = toRemotePhotos({ photoIds, photoUrls });
  return { ...formProps, initialValues: { rating, text, tags, photos } };
}

export function WriteReviewScreen({ route: { params } }: ScreenProps<'WriteReview'>): ReactElement {
  const query = useRouteOrSummary(params.routeId);
  const upload = useUpload('review', getReviewUploadId(params.routeId));
  // A summary does not say whether there is a review to edit, so it serves only when offline.
  const route = query.details ?? (query.error ? query.data : undefined);

  // Set once, so that what is typed outlives an upload finishing or the route being removed.
  const [formProps, setFormProps] = useState(upload && convertUpload(upload));
  if (!formProps && route) {
    setFormProps(convertRoute(route));
  }

  return (
    <RouteQueryView
      title="Write review"
      query={{ data: formProps, error: formProps ? null : query.error, refetch: query.refetch }}
    >
      {props => <ReviewForm {...props} />}
    </RouteQueryView>
  );
}
