import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { Handlers } from './handlerTypes';

type NotificationRow = Schemas['Notification'] & { isDelivered: boolean };

export function createInMemoryNotifications() {
  const rows: NotificationRow[] = [];
  const preferences: Schemas['NotificationPreferences'] = {
    isChangeAlertEnabled: true,
    isChangeEmailEnabled: true,
    isJoinAlertEnabled: true,
    reminderLeadMin: 60,
  };

  function addNotification(overrides: Partial<NotificationRow> = {}): NotificationRow {
    const notification: NotificationRow = {
      id: randomUUID(),
      kind: 'event_cancelled',
      title: 'Walk cancelled',
      body: 'Sorry, the walk is not going ahead.',
      eventId: null,
      isRead: false,
      isDelivered: false,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    rows.unshift(notification);
    return notification;
  }

  const handlers: Handlers = {
    'GET /me/notifications': ({ query }) => ({
      items: rows.filter(row => !query.has('undelivered') || !row.isDelivered),
      nextCursor: null,
    }),
    'PATCH /me/notifications': ({ body }): undefined => {
      for (const row of rows.filter(({ id }) => body.ids.includes(id))) {
        row.isDelivered = true;
        row.isRead ||= body.state === 'read';
      }
    },
    'GET /me/notification-preferences': () => preferences,
    'PATCH /me/notification-preferences': ({ body }) => Object.assign(preferences, body),
    'POST /me/devices': () => undefined,
  };
  return { preferences, addNotification, handlers };
}
