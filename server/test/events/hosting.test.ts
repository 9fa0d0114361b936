import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createAttendedEvent,
  createAttendee,
  getEvent,
  getTimeFromNow,
} from '../support/events.js';
import {
  createEvent,
  createRoute,
  createUser,
  hideRow,
  origin,
  updateRow,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function postEvent(user, overrides = {}) {
  return user.api.post('/events').send({
    id: randomUUID(),
    title: 'Feed the ducks',
    startsAt: getTimeFromNow(24),
    durationMin: 60,
    meetLat: origin.lat,
    meetLng: origin.lng,
    meetLabel: 'Park gate',
    ...overrides,
  });
}

describe('creating', () => {
  test('does not count the host as going', async () => {
    const response = await postEvent(await createUser(server), { capacity: 2 });

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'scheduled', capacity: 2, goingCount: 0, isGoing: false },
    });
  });

  test('creates nothing twice when the request is repeated', async () => {
    const host = await createUser(server);
    const id = randomUUID();

    await Promise.all([postEvent(host, { id }).expect(201), postEvent(host, { id }).expect(201)]);

    expect((await host.api.get('/me/events')).body.items).toHaveLength(1);
  });

  test('keeps the instant of a start sent with an offset', async () => {
    const startsAt = '2099-07-01T10:00:00+03:00';

    const { body } = await postEvent(await createUser(server), { startsAt });

    expect(body.startsAt).toBe('2099-07-01T07:00:00.000Z');
  });

  test('takes the time zone from the meeting point', async () => {
    const { body } = await postEvent(await createUser(server), { meetLat: 60.17, meetLng: 24.94 });

    expect(body.timeZone).toBe('Europe/Helsinki');
  });

  test.each([
    ['title', '   '],
    ['title', 'x'.repeat(61)],
    ['startsAt', getTimeFromNow(-0.1)],
    ['startsAt', '2099-07-01T10:00:00'],
    ['durationMin', 0],
    ['capacity', 1],
    ['capacity', 51],
    ['capacity', 2.5],
    ['meetLat', 91],
    ['routeId', randomUUID()],
  ])('refuses invalid %s (case %#) with a field message', async (field, value) => {
    const response = await postEvent(await createUser(server), { [field]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});

describe('a linked route', () => {
  async function createEventWithRoute() {
    const host = await createUser(server);
    const route = await createRoute(server, host);
    return { host, route, event: (await postEvent(host, { routeId: route.id })).body };
  }

  test('is included in the event', async () => {
    const { event, route } = await createEventWithRoute();

    expect(event.route).toMatchObject({ id: route.id, name: route.name });
  });

  test('is left out once hidden', async () => {
    const { host, event, route } = await createEventWithRoute();

    await hideRow(server, 'routes', route.id);

    expect(await getEvent(host, event)).toMatchObject({ route: null, routeId: null });
  });
});

describe('editing', () => {
  const patchEvent = (user, event, changes) => user.api.patch(`/events/${event.id}`).send(changes);

  test('keeps the fields that are not sent', async () => {
    const { host, event } = await createAttendedEvent(server, { description: 'Oats', capacity: 5 });

    const { body } = await patchEvent(host, event, { title: 'Ducks' });

    expect(body).toMatchObject({ title: 'Ducks', description: 'Oats', capacity: 5 });
  });

  test('is refused to anyone but the host', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    expect((await patchEvent(attendee, event, { title: 'Mine' })).status).toBe(403);
  });

  test('refuses a capacity below the number going', async () => {
    const { host, event } = await createAttendedEvent(server);
    await Promise.all([createAttendee(server, event), createAttendee(server, event)]);

    const { body } = await patchEvent(host, event, { capacity: 2 });

    expect(body.fields).toEqual({
      capacity: '3 people are going, so the capacity can’t be lower.',
    });
  });

  test('refuses to move the start into the past', async () => {
    const { host, event } = await createAttendedEvent(server);

    const { body } = await patchEvent(host, event, { startsAt: getTimeFromNow(-1) });

    expect(body.fields).toHaveProperty('startsAt');
  });

  test('accepts the unchanged start of an event in progress', async () => {
    const { host, event } = await createAttendedEvent(server, { startsAt: getTimeFromNow(-0.5) });

    const response = await patchEvent(host, event, { startsAt: event.startsAt, durationMin: 90 });

    expect(response.body.durationMin).toBe(90);
  });

  test('is refused after cancellation', async () => {
    const { host, event } = await createAttendedEvent(server);
    await host.api.post(`/events/${event.id}/cancel`);

    expect((await patchEvent(host, event, { title: 'Ducks' })).body.code).toBe('event_cancelled');
  });
});

test('only the host can cancel', async () => {
  const { attendee, event } = await createAttendedEvent(server);

  expect((await attendee.api.post(`/events/${event.id}/cancel`)).status).toBe(403);
});

test('an event is finished once its start plus its duration has passed', async () => {
  const { host, event } = await createAttendedEvent(server, { durationMin: 60 });

  await updateRow(server, 'events', event.id, { startsAt: getTimeFromNow(-1.01) });

  expect((await getEvent(host, event)).status).toBe('finished');
});

describe('the share page', () => {
  test('links to the event in the app without signing in', async () => {
    const { host, event } = await createAttendedEvent(server);
    const { shareUrl } = await getEvent(host, event);

    const { text } = await server.api.get(new URL(shareUrl).pathname);

    expect(text).toContain(`href="pramble://events/${event.id}"`);
  });

  test('is the same for an event that does not exist', async () => {
    const event = await createEvent(server, await createUser(server));
    const getPage = async id => (await server.api.get(`/e/${id}`)).text.replace(id, 'ID');

    expect(await getPage(event.id)).toBe(await getPage(randomUUID()));
  });
});
