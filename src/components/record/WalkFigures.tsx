import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../context/UserScopeContext';
import { useLiveFigures } from '../../hooks/recording/useRecorder';
import { spacing } from '../../styles/tokens';
import {
  formatClockDuration,
  formatDistanceValue,
  formatPace,
} from '../../utils/formatMeasurements';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column isFlexible accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="figureLarge" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="small" color="textMuted" isCentered>
        {label}
      </Text>
    </Column>
  );
}

export function WalkFigures(): ReactElement {
  const units = useUnits();
  const { distanceM, movingSeconds } = useLiveFigures();
  const distance = formatDistanceValue(distanceM, units, 2);
  return (
    <Column>
      <Row
        accessible
        role="group"
        aria-label={`Distance: ${distance} ${units}`}
        style={styles.distance}
      >
        <Text variant="figureHero">{distance}</Text>
        <Text variant="figure" color="textMuted">
          {units}
        </Text>
      </Row>
      <Row style={styles.details}>
        <Figure label="Duration" value={formatClockDuration(movingSeconds)} />
        <Figure label={`Pace, min/${units}`} value={formatPace(movingSeconds, distanceM, units)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  distance: { alignItems: 'baseline', justifyContent: 'center', gap: spacing.xs + 2 },
  details: { alignItems: 'flex-start' },
});
