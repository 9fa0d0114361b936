import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import {
  createAttendedEvent,
  createAttendee,
  getEvent,
  getTimeFromNow,
  listNotificationKinds,
  sendDueEmails,
} from '../support/events.js';
import { createUser, hideRow, updateRow } from '../support/factories.js';
import { listAllItems } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const inbox = await startSmtpInbox();
const server = useTestServer({
  mailer: undefined,
  environment: { SMTP_URL: inbox.url, LOG_LEVEL: 'silent' },
});

beforeEach(() => {
  inbox.isAvailable = true;
});
afterAll(() => inbox.close());

const receiveEmails = user => sendDueEmails(server, user, inbox.emails);
const cancelEvent = (host, event) => host.api.post(`/events/${event.id}/cancel`).expect(200);
const listUndelivered = user => listAllItems(user, '/me/notifications', { undelivered: true });
const acknowledgeAll = (user, notifications, state) =>
  user.api.patch('/me/notifications').send({ ids: notifications.map(({ id }) => id), state });

test('an offline attendee gets one notification and one email, though SMTP was down', async () => {
  const { host, attendee, event } = await createAttendedEvent(server);
  inbox.isAvailable = false;
  await Promise.all([cancelEvent(host, event), cancelEvent(host, event)]);
  expect(await receiveEmails(attendee)).toEqual([]);

  inbox.isAvailable = true;
  await receiveEmails(attendee);

  expect(await receiveEmails(attendee)).toMatchObject([
    { subject: 'Walk cancelled: Buggy stroll' },
  ]);
  expect(await listUndelivered(attendee)).toMatchObject([
    { kind: 'event_cancelled', eventId: event.id },
  ]);
});

test('a delivered notification stays listed and is not delivered again', async () => {
  const { host, attendee, event } = await createAttendedEvent(server);
  await cancelEvent(host, event);

  await acknowledgeAll(attendee, await listUndelivered(attendee), 'delivered');

  expect(await listUndelivered(attendee)).toEqual([]);
  expect(await listAllItems(attendee, '/me/notifications')).toMatchObject([{ isRead: false }]);
});

test('another user cannot acknowledge a notification', async () => {
  const { host, attendee, event } = await createAttendedEvent(server);
  await cancelEvent(host, event);

  await acknowledgeAll(host, await listUndelivered(attendee), 'read');

  expect(await listUndelivered(attendee)).toHaveLength(1);
});

test.each([
  [{ startsAt: getTimeFromNow(48) }, ['event_time_changed']],
  [{ meetLat: 51.46, meetLng: -2.61 }, ['event_meeting_point_changed']],
  [{ durationMin: 90, meetLabel: 'Café' }, ['event_time_and_meeting_point_changed']],
  [{ title: 'Ducks', meetLabel: 'Park gate' }, []],
])(
  'an edit (case %#) notifies and emails only about time or place',
  async (changes, expectedKinds) => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await host.api.patch(`/events/${event.id}`).send(changes).expect(200);

    expect(await listNotificationKinds(attendee)).toEqual(expectedKinds);
    expect(await receiveEmails(attendee)).toHaveLength(expectedKinds.length);
  },
);

test.each([
  ['2037-10-25T00:30:00Z', '25 October at 01:30 BST'],
  ['2037-10-25T01:30:00Z', '25 October at 01:30 GMT'],
])('an email gives %s as %s when the clocks go back', async (startsAt, expectedText) => {
  const { host, attendee, event } = await createAttendedEvent(server);

  await host.api.patch(`/events/${event.id}`).send({ startsAt });

  expect((await receiveEmails(attendee))[0].text).toContain(expectedText);
});

test('an unverified address gets no email', async () => {
  const { host, event } = await createAttendedEvent(server);
  const attendee = await createAttendee(server, event, { emailVerifiedAt: null });

  await cancelEvent(host, event);

  expect(await receiveEmails(attendee)).toEqual([]);
});

test('an attendee who turned emails off gets none', async () => {
  const { host, attendee, event } = await createAttendedEvent(server);
  await attendee.api.patch('/me/notification-preferences').send({ isChangeEmailEnabled: false });

  await cancelEvent(host, event);

  expect(await receiveEmails(attendee)).toEqual([]);
});

test('changing one preference keeps the others', async () => {
  const { api } = await createUser(server);
  await api.patch('/me/notification-preferences').send({ reminderLeadMin: null });

  const { body } = await api
    .patch('/me/notification-preferences')
    .send({ isJoinAlertEnabled: false });

  expect(body).toMatchObject({ reminderLeadMin: null, isJoinAlertEnabled: false });
});

describe('moderation', () => {
  test.each([
    ['the event', ({ event }) => hideRow(server, 'events', event.id)],
    ['its host', ({ host }) => hideRow(server, 'users', host.id)],
  ])('hiding %s notifies attendees without showing the title', async (_subject, hideSubject) => {
    const { attendee, ...rows } = await createAttendedEvent(server);

    await hideSubject(rows);

    const messages = [...(await listUndelivered(attendee)), ...(await receiveEmails(attendee))];
    expect(messages).toMatchObject([{ kind: 'event_cancelled' }, { subject: 'Walk cancelled' }]);
    expect(JSON.stringify(messages)).not.toContain(rows.event.title);
  });

  test('hiding a cancelled event does not notify again', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);
    await cancelEvent(host, event);

    await hideRow(server, 'events', event.id);

    expect(await listNotificationKinds(attendee)).toHaveLength(1);
  });

  test('a restored event stays cancelled', async () => {
    const { attendee, event } = await createAttendedEvent(server);
    await hideRow(server, 'events', event.id);

    await updateRow(server, 'events', event.id, { hidden: false });

    expect((await getEvent(attendee, event)).status).toBe('cancelled');
  });
});

describe('account deletion', () => {
  async function deleteAccount(user) {
    await user.api.delete('/me').expect(204);
    await server.runJobs();
  }

  test('of the host notifies and emails attendees', async () => {
    const { host, attendee } = await createAttendedEvent(server);

    await deleteAccount(host);

    expect(await receiveEmails(attendee)).toMatchObject([{ subject: 'Walk cancelled' }]);
    expect(await listUndelivered(attendee)).toMatchObject([{ kind: 'event_cancelled' }]);
  });

  test('of an attendee leaves the host no trace of them', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await deleteAccount(attendee);

    expect((await getEvent(host, event)).goingCount).toBe(0);
    expect(await listNotificationKinds(host)).toEqual([]);
  });
});

test('a device token is stored until sign-out', async () => {
  const user = await createUser(server);
  const listTokens = () => server.database.selectFrom('devices').select('token').execute();
  await user.api.post('/me/devices').send({ token: 'token-1', platform: 'ios' }).expect(204);
  expect(await listTokens()).toEqual([{ token: 'token-1' }]);

  await server.api.post('/auth/logout').send({ refreshToken: user.refreshToken });

  expect(await listTokens()).toEqual([]);
});
