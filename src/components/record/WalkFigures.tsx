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

interface FigureProps {
  label: string;
  value: string;
  variant: 'figure' | 'figureLarge';
}

function Figure({ label, value, variant }: FigureProps): ReactElement {
  return (
    <Column isFlexible accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant={variant} isCentered numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="small" color="textMuted" isCentered>
        {label}
      </Text>
    </Column>
  );
}

/** isCompact puts all three figures in one row. */
export function WalkFigures({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const units = useUnits();
  const { distanceM, movingSeconds } = useLiveFigures();
  const distance = formatDistanceValue(distanceM, units, 2);
  const duration = formatClockDuration(movingSeconds);
  const pace = formatPace(movingSeconds, distanceM, units);

  if (isCompact) {
    return (
      <Row style={styles.details}>
        <Figure label="Distance" value={`${distance} ${units}`} variant="figure" />
        <Figure label="Duration" value={duration} variant="figure" />
        <Figure label={`min/${units}`} value={pace} variant="figure" />
      </Row>
    );
  }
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
        <Figure label="Duration" value={duration} variant="figureLarge" />
        <Figure label={`Pace, min/${units}`} value={pace} variant="figureLarge" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  distance: { alignItems: 'baseline', justifyContent: 'center', gap: spacing.xs + 2 },
  details: { alignItems: 'flex-start' },
});
