import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { RecordingNotificationContent, RecordingNotificationService } from '../notifications';
import { COMMON_ANDROID_OPTIONS, type SubscribeToNotificationEvents } from './notificationEvents';

const CHANNEL = { id: 'recording', name: 'Walk in progress', importance: AndroidImportance.LOW };
const ACTION_TITLES = { pause: 'Pause', resume: 'Resume' };

async function displayNotification(content: RecordingNotificationContent): Promise<void> {
  await notifee.displayNotification({
    id: 'recording',
    title: content.title,
    body: content.body,
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: CHANNEL.id,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      actions: [{ title: ACTION_TITLES[content.action], pressAction: { id: content.action } }],
    },
  });
}

/** Registers the foreground service's headless task, so it must run when the bundle loads. */
export function createRecordingNotificationService(
  subscribeToEvents: SubscribeToNotificationEvents,
): RecordingNotificationService {
  let isRunning = false;
  let finishTask: (() => void) | undefined;

  // JavaScript timers run in the background only while this task's promise is pending.
  notifee.registerForegroundService(async () => {
    if (isRunning) {
      await new Promise<void>(resolve => {
        finishTask = resolve;
      });
    }
  });

  // Displaying the notification starts the service, so a late update must not follow stop.
  async function update(content: RecordingNotificationContent): Promise<void> {
    if (isRunning) {
      await displayNotification(content);
    }
  }

  return {
    async start(content) {
      if (Platform.OS === 'android') {
        isRunning = true;
        await notifee.createChannel(CHANNEL);
        await update(content);
      }
    },
    update,
    async stop() {
      if (isRunning) {
        isRunning = false;
        finishTask?.();
        await notifee.stopForegroundService();
      }
    },
    onAction: listener =>
      subscribeToEvents(({ type, detail }) => {
        const action = detail.pressAction?.id;
        if (type === EventType.ACTION_PRESS && (action === 'pause' || action === 'resume')) {
          listener(action);
        }
      }),
  };
}
