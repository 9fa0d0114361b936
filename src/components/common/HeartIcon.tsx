import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from './Icon';

/**
 * Pulses once when it fills, unless motion is reduced. In a list, key it by its subject, so that a
 * recycled row does not pulse.
 */
export function HeartIcon({ isFilled }: { isFilled: boolean }): ReactElement {
  const scale = useSharedValue(1);
  const wasFilledRef = useRef(isFilled);
  useEffect(() => {
    if (isFilled && !wasFilledRef.current) {
      scale.value = withSequence(
        withTiming(1.3, { duration: 110 }),
        withTiming(1, { duration: 160 }),
      );
    }
    wasFilledRef.current = isFilled;
  }, [isFilled, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }), [scale]);
  return (
    <Animated.View style={pulseStyle}>
      <Icon
        name={isFilled ? 'heart' : 'heart-outline'}
        size={24}
        color={isFilled ? 'danger' : 'text'}
      />
    </Animated.View>
  );
}
