import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRouteQuery } from '../../api/routes';
import { MessageView } from '../../components/common/MessageView';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ReviewEntryView } from '../../components/reviews/ReviewEntryView';
import { ReviewsSkeleton } from '../../components/reviews/ReviewItem';
import { NO_REVIEWS_MESSAGE } from '../../components/reviews/ReviewsSection';
import { useReviewEntries } from '../../components/reviews/useReviewEntries';
import { AverageRating } from '../../components/routes/AverageRating';
import { RouteQueryView } from '../../components/routes/RouteQueryView';
import type { ScreenProps } from '../../navigation/parameters';
import { spacing } from '../../styles/tokens';

export function RouteReviewsScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteReviews'>): ReactElement {
  const routeQuery = useRouteQuery(params.routeId);
  const { query, entries } = useReviewEntries(params.routeId);
  const writeAction = {
    label: 'Write review',
    onPress: () => navigation.navigate('WriteReview', params),
  };
  return (
    <RouteQueryView query={routeQuery} title="Reviews">
      {route => (
        <Screen title="Reviews">
          <PagedList
            query={query}
            contentName="reviews"
            items={entries}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => <ReviewEntryView entry={item} />}
            ListHeaderComponent={
              <Column gap="xs" style={styles.header}>
                <Text variant="subheading">{route.name}</Text>
                <Row>
                  <AverageRating route={route} />
                </Row>
              </Column>
            }
            skeleton={<ReviewsSkeleton />}
            emptyView={
              <MessageView icon="star" message={NO_REVIEWS_MESSAGE} action={writeAction} />
            }
          />
        </Screen>
      )}
    </RouteQueryView>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
