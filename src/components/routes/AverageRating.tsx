import type { ReactElement } from 'react';
import type { RouteSummary } from '../../api/routes';
import { formatCount } from '../../utils/formatCount';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface AverageRatingProps {
  route: Pick<RouteSummary, 'ratingAvg' | 'reviewCount'>;
  /** Shows "(23)" in place of "23 reviews". */
  isCompact?: boolean;
}

export function AverageRating({ route, isCompact = false }: AverageRatingProps): ReactElement {
  if (route.reviewCount === 0) {
    return (
      <Text variant="small" color="textMuted">
        {isCompact ? 'Unrated' : 'No reviews yet'}
      </Text>
    );
  }
  const average = route.ratingAvg.toFixed(1);
  const count = formatCount(route.reviewCount, 'review');
  return (
    <Row gap="xs" accessible role="img" aria-label={`Rated ${average} out of 5, ${count}`}>
      <Icon name="star" size={17} color="star" />
      <Text variant="smallStrong">{average}</Text>
      <Text variant="small" color="textMuted">
        {isCompact ? `(${route.reviewCount})` : `· ${count}`}
      </Text>
    </Row>
  );
}
