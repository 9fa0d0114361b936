import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../../config.js';
import { defineJob } from '../../jobs/defineJob.js';
import { idSchema } from '../../schemas/common.js';
import { getShareUrl } from '../events/sharePage.js';
import { describeNotification } from './describeNotification.js';
import { getPreferences } from './preferences.js';
import { selectNotifications, type NotificationRow } from './queries.js';

const FOOTER = 'You can turn these emails off in Pramble, under Profile, then Notifications.';

function composeEmail(config: Config, notification: NotificationRow) {
  const { title, body } = describeNotification(notification);
  const link =
    notification.eventId && `See it in Pramble: ${getShareUrl(config, notification.eventId)}`;
  return {
    subject: notification.title ? `${title}: ${notification.title}` : title,
    text: [body, link, FOOTER].filter(Boolean).join('\n\n'),
  };
}

export const sendNotificationEmailJob = defineJob({
  name: 'send-notification-email',
  payload: z.object({ notificationId: idSchema }),
  async run({ config, database, mailer }, { notificationId }) {
    const recipient = await database
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .select(['users.id', 'email'])
      .where('notifications.id', '=', notificationId)
      .where('emailedAt', 'is', null)
      .where('isActive', '=', true)
      .where('emailVerifiedAt', 'is not', null)
      .executeTakeFirst();
    if (!recipient || !(await getPreferences(database, recipient.id)).isChangeEmailEnabled) {
      return;
    }
    const notification = await selectNotifications(database, recipient.id)
      .where('notifications.id', '=', notificationId)
      .executeTakeFirstOrThrow();
    await mailer.send({ to: recipient.email, ...composeEmail(config, notification) });
    await database
      .updateTable('notifications')
      .set({ emailedAt: new Date() })
      .where('id', '=', notificationId)
      .execute();
  },
});

export const deleteOldNotificationsJob = defineJob({
  name: 'delete-old-notifications',
  payload: z.object({}),
  schedule: '41 3 * * *',
  async run({ database }) {
    await database
      .deleteFrom('notifications')
      .where(sql<boolean>`greatest(created_at, event_starts_at) < now() - interval '60 days'`)
      .execute();
  },
});
