import notifee, { AndroidForegroundServiceType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { registerNotificationEvents } from './notificationEvents';
import { createRecordingNotificationService } from './recordingNotification';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const CONTENT = { title: 'Recording your walk', body: '1.2 km', action: 'pause' };

function createService(platform = 'android') {
  Platform.OS = platform;
  return createRecordingNotificationService(registerNotificationEvents());
}

beforeEach(() => jest.clearAllMocks());

test('starts a location foreground service with the given action', async () => {
  await createService().start(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    ongoing: true,
    actions: [{ title: 'Pause', pressAction: { id: 'pause' } }],
  });
});

test('keeps the headless task pending until stop', async () => {
  const service = createService();
  const onTaskFinished = jest.fn();
  await service.start(CONTENT);
  const task = notifee.registerForegroundService.mock.lastCall[0]().then(onTaskFinished);

  await service.update(CONTENT);
  expect(onTaskFinished).not.toHaveBeenCalled();

  await service.stop();
  await task;
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('ignores an update after stop', async () => {
  const service = createService();
  await service.start(CONTENT);
  await service.stop();

  await service.update(CONTENT);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('does not start when stop overtakes start', async () => {
  const service = createService();

  await Promise.all([service.start(CONTENT), service.stop()]);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('reports an action pressed while the app is in the background', async () => {
  const listener = jest.fn();
  createService().onAction(listener);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'resume' } },
  });

  expect(listener).toHaveBeenCalledWith('resume');
});

test('shows no notification on iOS', async () => {
  await createService('ios').start(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
