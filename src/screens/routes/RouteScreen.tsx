import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isNotFoundError } from '../../api/errors';
import { useRouteOrSummary } from '../../api/routes';
import { Button } from '../../components/common/Button';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { RetryBanner } from '../../components/common/RetryBanner';
import { Screen, ScrollScreen } from '../../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ReviewEntryView } from '../../components/reviews/ReviewEntryView';
import { RouteLayout } from '../../components/routes/RouteLayout';
import { RouteOverview } from '../../components/routes/RouteOverview';
import { RouteQueryView } from '../../components/routes/RouteQueryView';
import { RouteSections } from '../../components/routes/RouteSections';
import { useUpload } from '../../hooks/useUploads';
import type { ScreenProps } from '../../navigation/parameters';
import { getReviewUploadId } from '../../offline/reviewUpload';
import { spacing } from '../../styles/tokens';

export function RouteScreen({ navigation, route: { params } }: ScreenProps<'Route'>): ReactElement {
  const { routeId } = params;
  const query = useRouteOrSummary(routeId);
  const { details, error, refetch } = query;
  const reviewUpload = useUpload('review', getReviewUploadId(routeId));

  if (reviewUpload && isNotFoundError(error)) {
    return (
      <ScrollScreen title={reviewUpload.payload.routeName}>
        <Text color="textMuted">
          This route has been removed. Here’s the review that you wrote.
        </Text>
        <ReviewEntryView entry={reviewUpload} />
      </ScrollScreen>
    );
  }

  const footer = (
    <Row>
      <Button
        label="Start this route"
        icon="play"
        onPress={() => navigation.popTo('Tabs', { screen: 'Record', params: { routeId } })}
        style={styles.startButton}
      />
      <Button
        label="Review"
        accessibleName={(reviewUpload ?? details?.ownReview) ? 'Edit your review' : 'Write review'}
        variant="secondary"
        onPress={() => navigation.navigate('WriteReview', { routeId })}
      />
    </Row>
  );

  function renderSections() {
    if (details) {
      return <RouteSections route={details} />;
    }
    if (error) {
      return (
        <>
          <RetryBanner error={error} onRetry={refetch} />
          {reviewUpload && <ReviewEntryView entry={reviewUpload} />}
        </>
      );
    }
    return (
      <Skeleton repeatCount={2}>
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock height={120} />
      </Skeleton>
    );
  }

  return (
    <RouteQueryView query={query}>
      {loadedRoute => (
        <Screen footer={footer}>
          <RouteLayout route={loadedRoute}>
            {details && <ConnectionBanner contentName="details" />}
            <RouteOverview route={loadedRoute} />
            {renderSections()}
          </RouteLayout>
        </Screen>
      )}
    </RouteQueryView>
  );
}

const styles = StyleSheet.create({ startButton: { flex: 1, paddingHorizontal: spacing.sm } });
