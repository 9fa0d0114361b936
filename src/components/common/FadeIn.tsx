import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn as FadeInAnimation } from 'react-native-reanimated';

const ENTERING_ANIMATION = FadeInAnimation.duration(200);

/** A view that fades in when it mounts. Reanimated honours the reduced-motion setting. */
export function FadeIn(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTERING_ANIMATION} {...props} />;
}
