import { getStateFromPath, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { RootParameters } from './parameters';

const LINK_PREFIX = 'pramble://';

const LINK_PATHS = {
  Route: 'routes/:routeId',
  Post: 'posts/:postId',
  User: 'users/:userId',
  Event: 'events/:eventId',
  Notifications: 'notifications',
} satisfies Partial<Record<keyof RootParameters, string>>;

/** Opens the pending link over the current screen. Only the signed-in tabs call it. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  const { incomingLinkStore } = useRuntime();
  const { pendingUrl } = useStore(incomingLinkStore);

  useEffect(() => {
    if (pendingUrl === null) {
      return;
    }
    incomingLinkStore.setState({ pendingUrl: null });
    const path = pendingUrl.replace(LINK_PREFIX, '');
    const route = getStateFromPath(path, { screens: LINK_PATHS })?.routes[0];
    if (route) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [pendingUrl, incomingLinkStore, navigation]);
}
