import type { Dependencies } from '../../dependencies.js';
import { sendNotificationEmailJob } from './jobs.js';
import type { Notification } from './schemas.js';

const POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 200;
const KINDS_WITHOUT_EMAIL: Notification['kind'][] = ['attendee_joined', 'blocked_user_joined'];

/** Queues the email of each new notification, and tells its recipient's connected phones. */
export async function dispatchNotifications(dependencies: Dependencies): Promise<void> {
  const { database, jobQueue, realtime } = dependencies;
  const notifications = await database.transaction().execute(async transaction => {
    const pendingIds = transaction
      .selectFrom('notifications')
      .select('id')
      .where('dispatchedAt', 'is', null)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .forNoKeyUpdate();
    const rows = await transaction
      .updateTable('notifications')
      .set({ dispatchedAt: new Date() })
      .where('id', 'in', pendingIds)
      .returning(['id', 'userId', 'kind'])
      .execute();
    for (const { id } of rows.filter(row => !KINDS_WITHOUT_EMAIL.includes(row.kind))) {
      await jobQueue.enqueue(transaction, sendNotificationEmailJob, { notificationId: id });
    }
    return rows;
  });
  for (const { id, userId } of notifications) {
    realtime.emitToUser(userId, 'notification:new', { id });
  }
}

/** Polls, because database triggers also create notifications for statements that no server ran. */
export function startNotificationDispatcher(dependencies: Dependencies): { stop(): Promise<void> } {
  let activeRun: Promise<void> | null = null;
  const intervalId = setInterval(() => {
    activeRun ??= dispatchNotifications(dependencies)
      .catch(error => dependencies.logger.warn({ error }, 'Notification dispatch failed'))
      .finally(() => (activeRun = null));
  }, POLL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(intervalId);
      await activeRun;
    },
  };
}
