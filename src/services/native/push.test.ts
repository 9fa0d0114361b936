import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { registerNotificationEvents } from './notificationEvents';
import { createPushService } from './push';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const MESSAGE = { id: 'event-1', title: 'Tom & <b>', body: 'Cancelled', url: 'pramble://events/1' };

function createService(platform = 'ios') {
  Platform.OS = platform;
  const values = new Map();
  const storage = { getItem: async key => values.get(key), setItem: values.set.bind(values) };
  return createPushService(storage, registerNotificationEvents());
}

async function showAndPress(service, registerHandler) {
  await service.showLocal(MESSAGE);
  const [notification] = notifee.displayNotification.mock.lastCall;
  await registerHandler.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

test('registers with a stable token', async () => {
  const service = createService();
  const { token } = await service.register();

  expect(await service.register()).toEqual({ token, platform: 'ios' });
});

test.each([
  ['android', 'Tom &amp; &lt;b>'],
  ['ios', 'Tom & <b>'],
])('shows markup as text on %s', async (platform, expectedTitle) => {
  await createService(platform).showLocal(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

test('replaces a scheduled message with the same ID when showing one', async () => {
  await createService().showLocal(MESSAGE);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('event-1');
});

test('schedules with an inexact alarm that fires during Doze', async () => {
  const timestamp = Date.now() + 60_000;

  await createService().scheduleLocal(MESSAGE, timestamp);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('shows a message at once when its scheduled time has passed', async () => {
  await createService().scheduleLocal(MESSAGE, Date.now() - 1);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  const service = createService();
  const listener = jest.fn();
  service.onMessage(listener);

  await showAndPress(service, notifee[method]);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('reports a press that precedes every listener once', async () => {
  const service = createService();
  const listener = jest.fn();
  await showAndPress(service, notifee.onForegroundEvent);

  service.onMessage(listener)();
  service.onMessage(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('reports the notification that launched the app on Android', async () => {
  const { id, ...data } = MESSAGE;
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id, data } });

  const message = await new Promise(resolve => createService('android').onMessage(resolve));

  expect(message).toEqual(MESSAGE);
});
