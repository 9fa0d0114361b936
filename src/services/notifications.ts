import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** Showing or scheduling a message replaces any earlier one with the same ID. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a press opens, such as "pramble://events/ID". */
  url: string;
}

export interface DeviceRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService {
  /** Returns this installation's stable token. Does not prompt for permission. */
  register(): Promise<DeviceRegistration>;
  /** Reports each message that the user presses, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  showLocal(message: PushMessage): Promise<void>;
  scheduleLocal(message: PushMessage, timestampMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelLocal(id: string): Promise<void>;
}

export type RecordingAction = 'pause' | 'resume';

export interface RecordingNotificationContent {
  title: string;
  body: string;
  action: RecordingAction;
}

/** Android's location foreground service. iOS shows its own location indicator instead. */
export interface RecordingNotificationService {
  /** Call only while the app is visible and location is granted: Android throws otherwise. */
  start(content: RecordingNotificationContent): Promise<void>;
  update(content: RecordingNotificationContent): Promise<void>;
  stop(): Promise<void>;
  onAction(listener: (action: RecordingAction) => void): Unsubscribe;
}
