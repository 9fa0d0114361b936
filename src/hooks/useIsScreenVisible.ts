import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** The screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  const isForeground = useSyncExternalStore(subscribe, () => lifecycle.isForeground());
  return useIsFocused() && isForeground;
}
