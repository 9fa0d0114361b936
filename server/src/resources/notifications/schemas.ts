import { z } from 'zod';
import { limits } from '../../limits.js';
import { createTextSchema, idSchema, timestampSchema } from '../../schemas/common.js';
import { createPageSchema, timePageQuerySchema } from '../../schemas/pagination.js';
import { queryBooleanSchema } from '../../schemas/query.js';

const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum([
      'event_cancelled',
      'event_time_changed',
      'event_meeting_point_changed',
      'event_time_and_meeting_point_changed',
      'attendance_removed',
      'attendee_joined',
      'blocked_user_joined',
    ]),
    title: z.string(),
    body: z.string(),
    eventId: idSchema.nullable().meta({ description: 'Null once the event is not visible.' }),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

export const notificationsQuerySchema = timePageQuerySchema.extend({
  undelivered: queryBooleanSchema.optional(),
});

export const acknowledgementSchema = z
  .object({
    ids: z.array(idSchema).max(limits.pageSize.max),
    state: z.enum(['delivered', 'read']),
  })
  .meta({ id: 'NotificationAcknowledgement' });

export const preferencesSchema = z
  .object({
    isChangeAlertEnabled: z.boolean(),
    isChangeEmailEnabled: z.boolean(),
    isJoinAlertEnabled: z.boolean(),
    reminderLeadMin: z
      .int()
      .min(limits.reminderLeadMin.min)
      .max(limits.reminderLeadMin.max)
      .nullable()
      .meta({ description: 'Null turns reminders off.' }),
  })
  .meta({ id: 'NotificationPreferences' });

export const deviceSchema = z
  .object({
    token: createTextSchema('Token', { minLength: 1, maxLength: 4096 }),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
