import { describe, expect, test } from 'vitest';
import {
  createAttendedEvent,
  createAttendee,
  getEvent,
  getTimeFromNow,
  joinEvent,
  listNotificationKinds,
} from '../support/events.js';
import { createBlock, createEvent, createUser, hideRow, updateRow } from '../support/factories.js';
import { listAllIds } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const blockUser = (blocker, blocked) =>
  blocker.api.post('/blocks').send({ blockedId: blocked.id }).expect(204);

describe('joining', () => {
  test('counts a repeated request once', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    const { body } = await joinEvent(attendee, event);

    expect(body).toMatchObject({ goingCount: 1, isGoing: true, attendees: [{ id: attendee.id }] });
  });

  test('a full event is possible again once someone leaves', async () => {
    const { attendee, event } = await createAttendedEvent(server, { capacity: 2 });
    await createAttendee(server, event);

    await attendee.api.delete(`/events/${event.id}/attendance`);

    expect((await joinEvent(await createUser(server), event)).body.goingCount).toBe(2);
  });

  test.each([
    ['event_cancelled', { cancelledAt: new Date() }],
    ['event_finished', { startsAt: getTimeFromNow(-2) }],
    ['not_found', { hidden: true }],
  ])('is refused with %s', async (expectedCode, overrides) => {
    const event = await createEvent(server, await createUser(server), overrides);

    expect((await joinEvent(await createUser(server), event)).body.code).toBe(expectedCode);
  });

  test('is refused to the host', async () => {
    const { host, event } = await createAttendedEvent(server);

    expect((await joinEvent(host, event)).body.code).toBe('own_event');
  });

  test('again after leaving notifies the host only once', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);
    await attendee.api.delete(`/events/${event.id}/attendance`);

    await joinEvent(attendee, event);

    expect(await listNotificationKinds(host)).toEqual(['attendee_joined']);
  });
});

describe('the attendee list', () => {
  test('shows the host every attendee in order of joining', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);
    const second = await createAttendee(server, event);

    const ids = await listAllIds(host, `/events/${event.id}/attendees`, { limit: 1 });

    expect(ids).toEqual([attendee.id, second.id]);
  });

  test('is refused to an attendee', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    expect((await attendee.api.get(`/events/${event.id}/attendees`)).status).toBe(403);
  });
});

describe('removing an attendee', () => {
  const removeAttendee = (user, event, attendee) =>
    user.api.delete(`/events/${event.id}/attendees/${attendee.id}`);

  test('ends their attendance and notifies them', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await removeAttendee(host, event, attendee);

    expect(await getEvent(attendee, event)).toMatchObject({ goingCount: 0, isRemoved: true });
    expect(await listNotificationKinds(attendee)).toEqual(['attendance_removed']);
  });

  test('stops them joining again', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await removeAttendee(host, event, attendee);

    expect((await joinEvent(attendee, event)).status).toBe(403);
  });

  test('is refused to another attendee', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    const response = await removeAttendee(await createAttendee(server, event), event, attendee);

    expect(response.status).toBe(403);
  });
});

describe('blocking', () => {
  test('by the host removes and notifies the attendee', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await blockUser(host, attendee);

    expect((await getEvent(host, event)).goingCount).toBe(0);
    expect(await listNotificationKinds(attendee)).toEqual(['attendance_removed']);
  });

  test('the host removes the blocker’s attendance', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);

    await blockUser(attendee, host);

    expect((await getEvent(host, event)).goingCount).toBe(0);
  });

  test('a fellow attendee warns the blocker without listing them', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    await blockUser(attendee, await createAttendee(server, event));

    expect(await getEvent(attendee, event)).toMatchObject({
      hasBlockedAttendee: true,
      goingCount: 2,
      attendees: [{ id: attendee.id }],
    });
  });

  test('is not revealed to the blocked attendee', async () => {
    const { attendee, event } = await createAttendedEvent(server);

    await blockUser(await createAttendee(server, event), attendee);

    expect((await getEvent(attendee, event)).hasBlockedAttendee).toBe(false);
    expect(await listNotificationKinds(attendee)).toEqual([]);
  });

  test('notifies the blocker when the blocked user joins later', async () => {
    const { attendee, event } = await createAttendedEvent(server);
    const blocked = await createUser(server);
    await createBlock(server, attendee, blocked);

    await joinEvent(blocked, event);

    expect(await listNotificationKinds(attendee)).toEqual(['blocked_user_joined']);
  });
});

test('restoring a hidden attendee does not overfill the event', async () => {
  const { attendee, event } = await createAttendedEvent(server, { capacity: 2 });
  await hideRow(server, 'users', attendee.id);
  await Promise.all([createAttendee(server, event), createAttendee(server, event)]);

  await updateRow(server, 'users', attendee.id, { hidden: false });

  expect(await getEvent(attendee, event)).toMatchObject({ goingCount: 2, isGoing: false });
});
