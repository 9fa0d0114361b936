import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RouteSummary } from '../../api/routes';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { RetryBanner } from '../common/RetryBanner';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ReviewEntryView } from './ReviewEntryView';
import { ReviewsSkeleton } from './ReviewItem';
import { useReviewEntries } from './useReviewEntries';

const PREVIEW_COUNT = 4;

export const NO_REVIEWS_MESSAGE = 'Walked it? Tell other parents how it went.';

export function ReviewsSection({ route }: { route: RouteSummary }): ReactElement {
  const navigation = useNavigation();
  const { query, entries } = useReviewEntries(route.id);

  function renderWithoutEntries() {
    if (query.data || route.reviewCount === 0) {
      return (
        <Panel>
          <Row gap="md">
            <Icon name="star-outline" size={26} color="star" />
            <Column isFlexible>
              <Text color="textMuted">{NO_REVIEWS_MESSAGE}</Text>
            </Column>
          </Row>
        </Panel>
      );
    }
    return query.error ? (
      <RetryBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <ReviewsSkeleton />
    );
  }

  return (
    <Section title="Reviews">
      {entries.length === 0 && renderWithoutEntries()}
      {entries.slice(0, PREVIEW_COUNT).map(entry => (
        <ReviewEntryView key={entry.id} entry={entry} />
      ))}
      {entries.length > PREVIEW_COUNT && (
        <Button
          label="See all reviews"
          variant="secondary"
          onPress={() => navigation.navigate('RouteReviews', { routeId: route.id })}
        />
      )}
    </Section>
  );
}
