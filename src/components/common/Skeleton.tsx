import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 16,
  borderRadius = Math.min(height / 2, radius.card),
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}

interface SkeletonProps {
  children: ReactNode;
  repeatCount?: number;
}

/** Pulses its blocks and announces them once. Reanimated honours the reduced-motion setting. */
export function Skeleton({ children, repeatCount = 1 }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <View key={index} style={{ gap: spacing.md }}>
          {children}
        </View>
      ))}
    </Animated.View>
  );
}
