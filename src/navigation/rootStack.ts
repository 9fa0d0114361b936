import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootParameters } from './parameters';

export const RootStack = createNativeStackNavigator<RootParameters>();

/** Editors cover the whole screen, so their insets and keyboard offsets match every other screen. */
export const modalOptions: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

/** From iOS 26, a swipe anywhere goes back by default, which competes with panning a map. */
export const mapOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
