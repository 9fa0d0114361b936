import { beforeEach, expect, test } from 'vitest';
import { getTimeFromNow, joinEvent } from '../support/events.js';
import { createBlock, createEvent, createUser, origin } from '../support/factories.js';
import { listAllIds } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const KM_PER_DEGREE = 111.195;

const server = useTestServer();
let host;
let viewer;

beforeEach(async () => {
  await server.database.deleteFrom('events').execute();
  [host, viewer] = await Promise.all([createUser(server), createUser(server)]);
});

const listNearbyIds = (query = {}) => listAllIds(viewer, '/events', { ...origin, ...query });

test('lists events within 25 km', async () => {
  const event = await createEvent(server, host, { meetLat: origin.lat + 24.9 / KM_PER_DEGREE });
  await createEvent(server, host, { meetLat: origin.lat + 25.1 / KM_PER_DEGREE });

  expect(await listNearbyIds()).toEqual([event.id]);
});

test('sorts by start time across pages', async () => {
  const [third, first, second] = await Promise.all(
    [3, 1, 2].map(hours => createEvent(server, host, { startsAt: getTimeFromNow(hours) })),
  );

  expect(await listNearbyIds({ limit: 2 })).toEqual([first.id, second.id, third.id]);
});

test.each([
  ['lists an event in progress', { startsAt: getTimeFromNow(-11), durationMin: 720 }, 1],
  ['leaves out a finished event', { startsAt: getTimeFromNow(-1.1) }, 0],
  ['lists a cancelled event before its start', { cancelledAt: new Date() }, 1],
  [
    'leaves out a cancelled event after its start',
    { cancelledAt: new Date(), startsAt: getTimeFromNow(-0.1) },
    0,
  ],
  ['leaves out a hidden event', { hidden: true }, 0],
])('%s', async (_title, overrides, expectedCount) => {
  await createEvent(server, host, overrides);

  expect(await listNearbyIds()).toHaveLength(expectedCount);
});

test('leaves out the event of a host who blocked the viewer', async () => {
  await createEvent(server, host);
  await createBlock(server, host, viewer);

  expect(await listNearbyIds()).toEqual([]);
});

test('own events are those hosted or attended, at any distance', async () => {
  const hosted = await createEvent(server, viewer, { meetLat: 0, startsAt: getTimeFromNow(1) });
  const attended = await createEvent(server, host, { meetLat: 60 });
  await createEvent(server, host);
  await joinEvent(viewer, attended);

  expect(await listAllIds(viewer, '/me/events')).toEqual([hosted.id, attended.id]);
});
