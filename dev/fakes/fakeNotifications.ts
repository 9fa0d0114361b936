import type { StoreApi } from 'zustand/vanilla';
import type {
  PushMessage,
  PushService,
  RecordingAction,
  RecordingNotificationContent,
  RecordingNotificationService,
} from '../../src/services/notifications';
import { createEmitter } from './createEmitter';
import type { DeviceSettings } from './deviceSettings';

export interface FakePush extends PushService {
  shownMessages: PushMessage[];
  /** Scripts the user pressing a notification. */
  pressMessage(message: PushMessage): void;
}

export function createFakePush(settings: StoreApi<DeviceSettings>): FakePush {
  const presses = createEmitter<PushMessage>();
  const shownMessages: PushMessage[] = [];
  const listOtherScheduled = (id: string) =>
    settings.getState().scheduledMessages.filter(({ message }) => message.id !== id);

  return {
    shownMessages,
    pressMessage: presses.emit,
    onMessage: presses.subscribe,
    register: async () => ({ token: 'fake-device-token', platform: 'android' }),
    async showLocal(message) {
      if (settings.getState().notificationPermission === 'granted') {
        shownMessages.push(message);
      }
    },
    async scheduleLocal(message, timestampMs) {
      const scheduledMessages = [...listOtherScheduled(message.id), { message, timestampMs }];
      settings.setState({ scheduledMessages });
    },
    listScheduledIds: async () =>
      settings.getState().scheduledMessages.map(({ message }) => message.id),
    cancelLocal: async id => settings.setState({ scheduledMessages: listOtherScheduled(id) }),
  };
}

export interface FakeRecordingNotification extends RecordingNotificationService {
  /** Null while the foreground service is stopped. */
  getContent(): RecordingNotificationContent | null;
  pressAction(action: RecordingAction): void;
}

export function createFakeRecordingNotification(
  isStartAllowed: () => boolean,
): FakeRecordingNotification {
  const actions = createEmitter<RecordingAction>();
  let content: RecordingNotificationContent | null = null;
  return {
    getContent: () => content,
    pressAction: actions.emit,
    onAction: actions.subscribe,
    async start(initialContent) {
      if (!isStartAllowed()) {
        throw new Error(
          'A location foreground service needs a visible app and location permission',
        );
      }
      content = initialContent;
    },
    async update(nextContent) {
      content &&= nextContent;
    },
    async stop() {
      content = null;
    },
  };
}
