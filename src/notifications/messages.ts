import type { NotificationPreferences, StoredNotification } from '../api/notifications';
import type { PushMessage } from '../services/notifications';

export function getEventLink(eventId: string): string {
  return `pramble://events/${eventId}`;
}

export function toPushMessage({ id, title, body, eventId }: StoredNotification): PushMessage {
  return { id, title, body, url: eventId ? getEventLink(eventId) : 'pramble://notifications' };
}

export function isAlertEnabled(
  { kind }: StoredNotification,
  preferences: NotificationPreferences,
): boolean {
  return kind === 'attendee_joined'
    ? preferences.isJoinAlertEnabled
    : preferences.isChangeAlertEnabled;
}
