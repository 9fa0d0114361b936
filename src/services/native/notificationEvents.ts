import notifee, { type Event } from '@notifee/react-native';
import { palettes } from '../../styles/palettes';
import type { Unsubscribe } from '../subscription';

export type SubscribeToNotificationEvents = (listener: (event: Event) => void) => Unsubscribe;

export const COMMON_ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: palettes.light.accent,
  // The "default" action opens the app.
  pressAction: { id: 'default' },
};

/** Merges Notifee's foreground events with its background events, which allow only one handler. */
export function registerNotificationEvents(): SubscribeToNotificationEvents {
  const listeners = new Set<(event: Event) => void>();
  function dispatchEvent(event: Event): void {
    listeners.forEach(listener => listener(event));
  }
  notifee.onForegroundEvent(dispatchEvent);
  notifee.onBackgroundEvent(async event => dispatchEvent(event));

  return listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
