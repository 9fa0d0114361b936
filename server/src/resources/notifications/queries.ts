import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/connection.js';
import { isEventVisible, isUserVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { isAfterCursor, toPage, type Page } from '../../schemas/pagination.js';
import { describeNotification } from './describeNotification.js';
import type { Acknowledgement, Notification, NotificationsQuery } from './schemas.js';

/** The event's and the actor's columns are current, and null if the recipient may not see them. */
export function selectNotifications(database: Database, userId: string) {
  return database
    .selectFrom('notifications')
    .leftJoin('events', join =>
      join.onRef('events.id', '=', 'notifications.eventId').on(isEventVisible(userId)),
    )
    .leftJoin('users as actor', join =>
      join.onRef('actor.id', '=', 'notifications.actorId').on(isUserVisible(userId, 'actor.id')),
    )
    .select(({ fn }) => [
      'notifications.id',
      'kind',
      'readAt',
      'notifications.createdAt',
      'events.id as eventId',
      'events.title',
      'events.meetLabel',
      'events.durationMin',
      'events.cancelledAt',
      'actor.displayName as actorName',
      fn.coalesce('events.startsAt', 'eventStartsAt').as('startsAt'),
      fn.coalesce('events.timeZone', 'eventTimeZone').as('timeZone'),
    ])
    .where('userId', '=', userId);
}

export type NotificationRow = InferResult<ReturnType<typeof selectNotifications>>[number];

function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    kind: row.kind,
    ...describeNotification(row),
    eventId: row.eventId,
    isRead: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listNotifications(
  { database, viewerId }: ViewerContext,
  { undelivered = false, cursor, limit }: NotificationsQuery,
): Promise<Page<Notification>> {
  const rows = await selectNotifications(database, viewerId)
    .$if(undelivered, query => query.where('deliveredAt', 'is', null))
    .where(isAfterCursor(['notifications.createdAt', 'notifications.id'], 'desc', cursor))
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.createdAt, row.id], toNotification);
}

/** A notification that has been read also counts as delivered. */
export async function acknowledgeNotifications(
  { database, viewerId }: ViewerContext,
  { ids, state }: Acknowledgement,
): Promise<void> {
  const now = new Date();
  await database
    .updateTable('notifications')
    .set({ deliveredAt: now, readAt: state === 'read' ? now : undefined })
    .where('userId', '=', viewerId)
    .where(sql<boolean>`id = ANY (${ids})`)
    .execute();
}
