import { afterAll, beforeEach, expect, test } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createAttendedEvent, getEvent, joinEvent } from '../support/events.js';
import { createUser, hideRow } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const inbox = await startSmtpInbox();
const server = useTestServer();
let processes = [];

beforeEach(async () => {
  processes = await Promise.all(
    [0, 1].map(() => startServerProcess(server, { SMTP_URL: inbox.url })),
  );
}, 120_000);

afterAll(() => inbox.close());

function connectUser(user, processIndex) {
  return processes[processIndex].connectUser(user);
}

test('50 simultaneous joins across two processes fill a remaining capacity of one', async () => {
  const { host, event } = await createAttendedEvent(server, { capacity: 2 });
  const users = await Promise.all(Array.from({ length: 50 }, () => createUser(server)));

  const responses = await Promise.all(
    users.map((user, index) => joinEvent(connectUser(user, index % 2), event)),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(responses.filter(({ body }) => body.code === 'event_full')).toHaveLength(49);
  expect((await getEvent(host, event)).goingCount).toBe(2);
});

test.each([
  ['attendance:changed', ({ attendee }, path) => attendee.api.delete(`${path}/attendance`)],
  ['event:updated', ({ host }, path) => host.api.patch(path).send({ title: 'Ducks' })],
  ['event:cancelled', ({ host }, path) => host.api.post(`${path}/cancel`)],
])('a socket on one process receives %s raised on the other', async (eventName, sendRequest) => {
  const { host, attendee, event } = await createAttendedEvent(server);
  const socket = await connectSocket(processes[0], await createUser(server));
  await socket.emitWithAck('subscribe', `event:${event.id}`);
  const arrival = waitForEvent(socket, eventName);

  const clients = { host: connectUser(host, 1), attendee: connectUser(attendee, 1) };
  await sendRequest(clients, `/events/${event.id}`).expect(200);

  expect(await arrival).toMatchObject({ eventId: event.id });
});

test('a moderator’s UPDATE reaches the attendee’s socket and inbox', async () => {
  const { attendee, event } = await createAttendedEvent(server);
  const socket = await connectSocket(processes[0], attendee);
  const arrival = waitForEvent(socket, 'notification:new');

  await hideRow(server, 'events', event.id);

  await arrival;
  await expect
    .poll(() => inbox.emails.filter(({ to }) => to === attendee.email), { timeout: 15_000 })
    .toMatchObject([{ subject: 'Walk cancelled' }]);
});
