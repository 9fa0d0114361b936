import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isNotFoundError } from '../../api/errors';
import { useRouteQuery } from '../../api/routes';
import { useUpload } from '../../hooks/useUploads';
import { getReviewUploadId } from '../../offline/reviewUpload';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { RouteTile } from '../routes/RouteTile';

/** The route that a walk followed, with an invitation to review it. Empty until it has loaded. */
export function FollowedRouteSection({ routeId }: { routeId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: route, error } = useRouteQuery(routeId);
  const reviewUpload = useUpload('review', getReviewUploadId(routeId));
  if (!route || isNotFoundError(error)) {
    return null;
  }
  return (
    <Section title="The route you followed">
      <RouteTile route={route} onPress={() => navigation.navigate('Route', { routeId })} />
      {!route.ownReview && !reviewUpload && (
        <Button
          label="Write review"
          icon="star-outline"
          variant="secondary"
          onPress={() => navigation.navigate('WriteReview', { routeId })}
        />
      )}
    </Section>
  );
}
