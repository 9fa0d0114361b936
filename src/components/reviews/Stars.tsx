import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const RATING_WORDS = ['Not for us', 'So-so', 'Good', 'Really good', 'Loved it'];
const RATINGS = RATING_WORDS.map((_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return isFilled ? (
    <Icon name="star" size={size} color="star" />
  ) : (
    <Icon name="star-outline" size={size} color="controlBorder" />
  );
}

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={formatCount(rating, 'star')} style={styles.stars}>
      {RATINGS.map(value => (
        <Star key={value} isFilled={value <= rating} size={18} />
      ))}
    </Row>
  );
}

interface StarFieldProps {
  /** 0 is no rating. */
  value: number;
  onChange(rating: number): void;
  isInvalid: boolean;
}

export function StarField({ value, onChange, isInvalid }: StarFieldProps): ReactElement {
  const promptColor = isInvalid ? 'danger' : 'textMuted';
  return (
    <Column gap="xs" style={styles.field}>
      <Row role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.target}
          >
            <Star isFilled={rating <= value} size={42} />
          </Touchable>
        ))}
      </Row>
      <Text variant="smallStrong" color={value > 0 ? 'text' : promptColor}>
        {RATING_WORDS[value - 1] ?? 'Tap a star to rate it'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
  field: { alignItems: 'center' },
  target: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});
