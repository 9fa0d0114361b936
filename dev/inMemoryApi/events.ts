import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { InMemoryAccounts } from './accounts';
import { requireFound, type Handlers } from './handlerTypes';

type EventDetail = Schemas['Event'];

const DAY_MS = 24 * 60 * 60 * 1000;

export function createInMemoryEvents({ user }: InMemoryAccounts) {
  const rows: EventDetail[] = [];
  const findEvent = (id: string) => requireFound(rows.find(event => event.id === id));

  /** Hosted by someone else, unless `overrides` has the user's `hostId`. */
  function addEvent(overrides: Partial<EventDetail> = {}): EventDetail {
    const { id = randomUUID(), hostId = randomUUID() } = overrides;
    const event: EventDetail = {
      id,
      hostId,
      host: { id: hostId, displayName: 'Aino', avatarUrl: null },
      title: 'Buggies and coffee',
      description: '',
      startsAt: new Date(Date.now() + DAY_MS).toISOString(),
      durationMin: 60,
      timeZone: 'Europe/London',
      meetLat: 51.58,
      meetLng: -3,
      meetLabel: 'Park gates',
      routeId: null,
      route: null,
      capacity: 10,
      goingCount: 0,
      attendees: [],
      status: 'scheduled',
      isGoing: false,
      isRemoved: false,
      hasBlockedAttendee: false,
      shareUrl: `https://pramble.test/e/${id}`,
      ...overrides,
    };
    rows.push(event);
    return event;
  }

  function setAttendance(id: string, isGoing: boolean) {
    const event = findEvent(id);
    return Object.assign(event, { isGoing, goingCount: event.goingCount + (isGoing ? 1 : -1) });
  }

  const handlers: Handlers = {
    'GET /events': () => ({ items: rows, nextCursor: null }),
    'GET /me/events': () => ({
      items: rows.filter(event => event.isGoing || event.hostId === user.id),
      nextCursor: null,
    }),
    'POST /events': ({ body }) =>
      rows.find(event => event.id === body.id) ?? addEvent({ ...body, hostId: user.id }),
    'GET /events/{id}': ({ path }) => findEvent(path.id),
    'PATCH /events/{id}': ({ path, body }) => Object.assign(findEvent(path.id), body),
    'POST /events/{id}/cancel': ({ path }) =>
      Object.assign(findEvent(path.id), { status: 'cancelled' }),
    'POST /events/{id}/attendance': ({ path }) => setAttendance(path.id, true),
    'DELETE /events/{id}/attendance': ({ path }) => setAttendance(path.id, false),
    'GET /events/{id}/attendees': ({ path }) => ({
      items: findEvent(path.id).attendees,
      nextCursor: null,
    }),
    'DELETE /events/{id}/attendees/{userId}': ({ path }): undefined => {
      const event = findEvent(path.id);
      event.attendees = event.attendees.filter(attendee => attendee.id !== path.userId);
    },
  };
  return { rows, addEvent, handlers };
}
