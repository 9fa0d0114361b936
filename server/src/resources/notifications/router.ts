import { defineOperation } from '../../http/defineOperation.js';
import { getPreferences, updatePreferences } from './preferences.js';
import { acknowledgeNotifications, listNotifications } from './queries.js';
import {
  acknowledgementSchema,
  deviceSchema,
  notificationPageSchema,
  notificationsQuerySchema,
  preferencesSchema,
} from './schemas.js';

export const notificationOperations = [
  defineOperation({
    operationId: 'listNotifications',
    summary: 'List one’s notifications, newest first',
    method: 'get',
    path: '/me/notifications',
    query: notificationsQuerySchema,
    response: notificationPageSchema,
    handler: context => listNotifications(context, context.query),
  }),
  defineOperation({
    operationId: 'acknowledgeNotifications',
    summary: 'Mark notifications as delivered to a phone, or as read',
    method: 'patch',
    path: '/me/notifications',
    body: acknowledgementSchema,
    handler: context => acknowledgeNotifications(context, context.body),
  }),
  defineOperation({
    operationId: 'getNotificationPreferences',
    summary: 'Get one’s notification preferences',
    method: 'get',
    path: '/me/notification-preferences',
    response: preferencesSchema,
    handler: ({ database, viewerId }) => getPreferences(database, viewerId),
  }),
  defineOperation({
    operationId: 'updateNotificationPreferences',
    summary: 'Change one’s notification preferences',
    method: 'patch',
    path: '/me/notification-preferences',
    body: preferencesSchema.partial(),
    response: preferencesSchema,
    handler: ({ database, viewerId, body }) => updatePreferences(database, viewerId, body),
  }),
  defineOperation({
    operationId: 'registerDevice',
    summary: 'Store the device token of this session',
    method: 'post',
    path: '/me/devices',
    body: deviceSchema,
    handler: ({ database, sessionId, body }) =>
      database
        .insertInto('devices')
        .values({ sessionId, ...body })
        .onConflict(conflict => conflict.column('sessionId').doUpdateSet(body))
        .execute(),
  }),
];
