import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from './Photo';

const MAX_SCALE = 4;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  /** Called with 1 for a swipe to the next photo and -1 for the previous, unless zoomed in. */
  onSwipe(offset: number): void;
}

export function ZoomablePhoto({ url, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(event => {
    scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : 2);
      offsetX.value = withTiming(0);
      offsetY.value = withTiming(0);
    });
  const pan = Gesture.Pan()
    .onChange(event => {
      offsetX.value += event.changeX;
      offsetY.value += scale.value > 1 ? event.changeY : 0;
    })
    .onEnd(event => {
      if (scale.value > 1) {
        return;
      }
      offsetX.value = withTiming(0);
      offsetY.value = withTiming(0);
      if (Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      }
    });

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: offsetX.value },
        { translateY: offsetY.value },
        { scale: scale.value },
      ],
    }),
    [offsetX, offsetY, scale],
  );

  return (
    <GestureHandlerRootView style={styles.viewport}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <Animated.View style={[styles.viewport, transformStyle]}>
          <Photo url={url} size="full" label={label} resizeMode="contain" style={styles.photo} />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
