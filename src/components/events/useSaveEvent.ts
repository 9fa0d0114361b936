import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { storeEvent, type EventDetail } from '../../api/eventCache';
import { useApi } from '../../context/UserScopeContext';
import { createId } from '../../utils/createId';
import { toEventBody, type EventFormValues } from './eventForm';

/** Returns a function that updates the event `existingId`, or else creates one. */
export function useSaveEvent(
  existingId: string | undefined,
): (values: EventFormValues) => Promise<EventDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [id] = useState(() => existingId ?? createId());
  const attemptCountRef = useRef(0);

  async function sendEvent(values: EventFormValues) {
    const body = toEventBody(values);
    const updateEvent = () => api.patch('/events/{id}', { path: { id }, body });
    if (existingId) {
      return updateEvent();
    }
    attemptCountRef.current += 1;
    const event = await api.post('/events', { body: { id, ...body } });
    // An earlier attempt whose response was lost may have created it with older values.
    return attemptCountRef.current > 1 ? updateEvent() : event;
  }

  return async values => {
    const event = await sendEvent(values);
    await storeEvent(queryClient, event);
    return event;
  };
}
