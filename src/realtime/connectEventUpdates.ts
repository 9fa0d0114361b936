import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { eventKeys, updateListedEvent } from '../api/eventCache';
import type { Unsubscribe } from '../services/subscription';
import type { RealtimeClient } from './realtimeClient';

/** Keeps cached events current. Screens choose which events, by subscribing to their topics. */
export function connectEventUpdates(
  realtime: RealtimeClient,
  queryClient: QueryClient,
): Unsubscribe {
  const invalidateKey = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });
  const invalidateEvents = () => invalidateKey(eventKeys.all);

  const subscriptions = [
    realtime.onConnect(invalidateEvents),
    realtime.on('event:updated', invalidateEvents),
    realtime.on('event:cancelled', invalidateEvents),
    // Also covers events that no screen shows, and hidden ones, whose topics deliver nothing.
    realtime.on('notification:new', invalidateEvents),
    realtime.on('attendance:changed', ({ eventId, goingCount }) => {
      updateListedEvent(queryClient, eventId, { goingCount });
      invalidateKey(eventKeys.detail(eventId));
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
