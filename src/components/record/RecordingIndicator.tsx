import type { ReactElement } from 'react';
import { useUnits } from '../../context/UserScopeContext';
import { useLiveFigures } from '../../hooks/recording/useRecorder';
import { createStylesHook } from '../../styles/theme';
import { spacing, touchTarget } from '../../styles/tokens';
import { formatClockDuration, formatDistanceWithUnit } from '../../utils/formatMeasurements';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useWalkStatus } from './useWalkStatus';

function IndicatorFigures(): ReactElement {
  const styles = useStyles();
  const { distanceM, movingSeconds } = useLiveFigures();
  return (
    <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.4} style={styles.figures}>
      {formatDistanceWithUnit(distanceM, useUnits(), 2)} · {formatClockDuration(movingSeconds)}
    </Text>
  );
}

/** A strip above the tab bar that leads back to the walk in progress. */
export function RecordingIndicator({ onPress }: { onPress(): void }): ReactElement | null {
  const styles = useStyles();
  const walkStatus = useWalkStatus();
  if (!walkStatus) {
    return null;
  }
  const { label, icon, color } = walkStatus;
  return (
    <Touchable aria-label={`${label}. Back to your walk`} onPress={onPress} style={styles.strip}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
      <IndicatorFigures />
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.standard,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.accentSurface,
  },
  label: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
}));
