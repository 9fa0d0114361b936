import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const MESSAGE = 'Map hidden to protect where this walk starts';
const CONTOURS =
  'M0 22C30 4 48 34 82 16S140 0 200 20M0 50C36 30 56 62 96 44S160 30 200 48M0 80C28 62 64 94 104 76S168 62 200 82';

/** Fills its parent when masking has left nothing of a track to show. */
export function HiddenMapPlaceholder({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={MESSAGE} style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 200 100"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={CONTOURS} fill="none" stroke={colors.accent} strokeOpacity={0.08} />
      </Svg>
      <Icon name="shield-home-outline" size={28} color="accent" />
      {!isCompact && (
        <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3} style={styles.message}>
          {MESSAGE}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
  message: { maxWidth: 200, paddingHorizontal: spacing.md, textAlign: 'center' },
}));
