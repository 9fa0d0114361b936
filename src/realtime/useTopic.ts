import { useEffect, useEffectEvent } from 'react';
import { useUserScope } from '../context/UserScopeContext';
import type { RealtimeEvents, Topic } from './realtimeEvents';

/**
 * Subscribes to a topic while mounted. Events are not replayed, so `refetch` runs whenever the
 * subscription starts or is restored.
 */
export function useTopic(topic: Topic, refetch?: () => void): void {
  const { realtime } = useUserScope();
  const handleSettled = useEffectEvent(() => refetch?.());
  useEffect(() => realtime.subscribe(topic, () => handleSettled()), [realtime, topic]);
}

/** Receives an event from every subscribed topic, so the listener checks the payload's IDs. */
export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  name: Name,
  listener: (payload: RealtimeEvents[Name]) => void,
): void {
  const { realtime } = useUserScope();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.on(name, payload => handleEvent(payload)), [realtime, name]);
}
