import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastMessage } from '../../../context/ToastContext';
import { getFloatingStyle } from '../../../styles/surfaces';
import { createStylesHook } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { Text } from '../Text';

/** The focused screen draws the toast, so that a native modal never covers it. */
export function ToastView(): ReactElement | null {
  const styles = useStyles();
  const message = useToastMessage();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  if (message === null || !isFocused) {
    return null;
  }
  return (
    <Animated.View
      entering={SlideInUp.duration(220)}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.toast}>
        <Text variant="smallStrong" color="onInverse" role="status" isCentered>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...getFloatingStyle(colors),
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverse,
  },
}));
