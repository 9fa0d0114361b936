import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createId } from '../../utils/createId';
import type { PushMessage, PushService } from '../notifications';
import type { KeyValueStorage } from '../storage';
import { COMMON_ANDROID_OPTIONS, type SubscribeToNotificationEvents } from './notificationEvents';

const DEVICE_TOKEN_KEY = 'deviceToken';
const CHANNEL = { id: 'updates', name: 'Events and updates', importance: AndroidImportance.HIGH };

async function prepareNotification({ id, title, body, url }: PushMessage): Promise<Notification> {
  const channelId = await notifee.createChannel(CHANNEL);
  // Notifee renders Android's title and body as HTML, and both contain other users' text.
  const encodeText = Platform.OS === 'android' ? escapeHtml : (text: string) => text;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { title, body, url },
    android: { ...COMMON_ANDROID_OPTIONS, channelId },
    ios: { sound: 'default' },
  };
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

/** Returns null for the recording notification, which has no link. */
function toPushMessage({ id, data }: Notification = {}): PushMessage | null {
  if (!id || typeof data?.url !== 'string') {
    return null;
  }
  return { id, title: String(data.title), body: String(data.body), url: data.url };
}

function createPressSubscription(
  subscribeToEvents: SubscribeToNotificationEvents,
): PushService['onMessage'] {
  const listeners = new Set<(message: PushMessage) => void>();
  // The press that launches the app arrives before the session is restored and a listener exists.
  let pendingMessage: PushMessage | null = null;

  function handlePress(notification: Notification | undefined): void {
    const message = toPushMessage(notification);
    if (!message) {
      return;
    }
    pendingMessage = listeners.size === 0 ? message : null;
    listeners.forEach(listener => listener(message));
  }

  subscribeToEvents(({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  });
  // iOS delivers the launching press as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
  }

  return listener => {
    listeners.add(listener);
    if (pendingMessage) {
      listener(pendingMessage);
      pendingMessage = null;
    }
    return () => listeners.delete(listener);
  };
}

async function showLocal(message: PushMessage): Promise<void> {
  await notifee.cancelTriggerNotification(message.id);
  await notifee.displayNotification(await prepareNotification(message));
}

async function scheduleLocal(message: PushMessage, timestampMs: number): Promise<void> {
  const notification = await prepareNotification(message);
  // Notifee throws on a trigger that is not in the future.
  if (timestampMs <= Date.now()) {
    return showLocal(message);
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampMs,
    // An inexact alarm fires during Doze and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export function createPushService(
  storage: KeyValueStorage,
  subscribeToEvents: SubscribeToNotificationEvents,
): PushService {
  return {
    async register() {
      const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? createId();
      await storage.setItem(DEVICE_TOKEN_KEY, token);
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    onMessage: createPressSubscription(subscribeToEvents),
    showLocal,
    scheduleLocal,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelLocal: id => notifee.cancelNotification(id),
  };
}
