import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapPadding } from '../../services/map';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from '../common/Text';

interface MapCaptionProps {
  padding: MapPadding;
  isDetailMissing?: boolean;
}

/** The attribution that the map data's licence requires, and the notice of missing detail. */
export function MapCaption({ padding, isDetailMissing = false }: MapCaptionProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = padding;
  return (
    <View style={[styles.container, { left, right, bottom }]}>
      <View style={styles.attribution}>
        <Text color="mapLabel" allowFontScaling={false} style={styles.attributionText}>
          © OpenStreetMap
        </Text>
      </View>
      {isDetailMissing && (
        <View role="status" style={styles.notice}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            Street detail is unavailable here
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    // One line, so that it stays inside the margin around a framed track.
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  notice: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.mapLand,
    opacity: 0.9,
  },
  attributionText: { fontSize: 9, lineHeight: 13 },
}));
