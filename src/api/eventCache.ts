import type { QueryClient } from '@tanstack/react-query';
import type { Coordinate } from '../utils/geometry';
import { updateListedItems } from './listCache';
import type { Schemas } from './types';

export type EventDetail = Schemas['Event'];
export type EventSummary = Schemas['EventSummary'];

export const eventKeys = {
  all: ['events'],
  lists: ['events', 'list'],
  own: ['events', 'list', 'own'],
  allNearby: ['events', 'list', 'nearby'],
  nearby: (origin: Coordinate) => ['events', 'list', 'nearby', origin],
  detail: (id: string) => ['events', 'detail', id],
  // Under the detail's key, so that invalidating an event covers its attendees.
  attendees: (id: string) => ['events', 'detail', id, 'attendees'],
} as const;

export function updateListedEvent(
  queryClient: QueryClient,
  eventId: string,
  changes: Partial<EventSummary>,
): void {
  updateListedItems<EventSummary>(
    queryClient,
    eventKeys.lists,
    event => event.id === eventId,
    event => ({ ...event, ...changes }),
  );
}

export function removeListedEvent(queryClient: QueryClient, eventId: string): void {
  const isMatch = (event: EventSummary) => event.id === eventId;
  updateListedItems(queryClient, eventKeys.lists, isMatch, () => null);
}

/** Applies the response to a write at once. The lists refetch, since their order may change. */
export async function storeEvent(queryClient: QueryClient, event: EventDetail): Promise<void> {
  const queryKey = eventKeys.detail(event.id);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, event);
  updateListedEvent(queryClient, event.id, event);
  void queryClient.invalidateQueries({ queryKey: eventKeys.lists });
}
