import { waitFor } from '@testing-library/react-native';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';

const HOUR_MS = 60 * 60 * 1000;

let api;
beforeEach(async () => {
  api = await startTestApi();
});

async function startConnectedRuntime() {
  const result = await startTestRuntime(api, { settings: { notificationPermission: 'granted' } });
  await waitFor(() => expect(api.listRequests('POST /me/devices')).toHaveLength(1));
  return result;
}

describe('delivery', () => {
  const listShownIds = device => device.push.shownMessages.map(({ id }) => id);

  it('registers the device token on connection', async () => {
    await startConnectedRuntime();

    expect(api.listRequests('POST /me/devices')[0].body.token).toBe('fake-device-token');
  });

  it('shows missed notifications on connection, oldest first', async () => {
    const expectedIds = [1, 2].map(() => api.notifications.addNotification().id);

    const { device } = await startConnectedRuntime();

    expect(listShownIds(device)).toEqual(expectedIds);
  });

  it('shows a notification once when its acknowledgement is lost', async () => {
    const notification = api.notifications.addNotification();
    api.failNext('PATCH /me/notifications', 'lostRequest');
    const { device } = await startConnectedRuntime();

    api.realtime.emit('notification:new', { id: notification.id });

    await waitFor(() => expect(notification.isDelivered).toBe(true));
    expect(listShownIds(device)).toEqual([notification.id]);
  });

  it('shows no alert of a kind that the user turned off', async () => {
    api.notifications.preferences.isJoinAlertEnabled = false;
    api.notifications.addNotification({ kind: 'attendee_joined' });
    const cancellation = api.notifications.addNotification();

    const { device } = await startConnectedRuntime();

    expect(listShownIds(device)).toEqual([cancellation.id]);
  });
});

describe('a reminder', () => {
  const listReminders = device => device.settings.getState().scheduledMessages;

  async function startWithReminder() {
    const event = api.events.addEvent({ isGoing: true });
    const { device, runtime } = await startConnectedRuntime();
    await waitFor(() => expect(listReminders(device)).toHaveLength(1));
    return { event, device, runtime };
  }

  it('is due an hour before the start and asks the user to check', async () => {
    const { event, device } = await startWithReminder();

    expect(listReminders(device)[0]).toMatchObject({
      timestampMs: Date.parse(event.startsAt) - HOUR_MS,
      message: { body: expect.stringContaining('check that it’s still on') },
    });
  });

  it('moves with the start', async () => {
    const { event, device } = await startWithReminder();
    const timestampMs = Date.now() + 48 * HOUR_MS;

    event.startsAt = new Date(timestampMs + HOUR_MS).toISOString();
    api.realtime.emit('notification:new', { id: 'id' });

    await waitFor(() => expect(listReminders(device)).toMatchObject([{ timestampMs }]));
  });

  it.each([
    ['the event is cancelled', { status: 'cancelled' }],
    ['the user is removed', { isGoing: false }],
    ['its time has passed', { startsAt: new Date(Date.now() + HOUR_MS / 2).toISOString() }],
  ])('is removed when %s', async (_cause, changes) => {
    const { event, device } = await startWithReminder();

    Object.assign(event, changes);
    api.realtime.emit('notification:new', { id: 'id' });

    await waitFor(() => expect(listReminders(device)).toEqual([]));
  });

  it('is removed at sign-out', async () => {
    const { device, runtime } = await startWithReminder();

    await runtime.session.signOut();

    await waitFor(() => expect(listReminders(device)).toEqual([]));
  });
});
