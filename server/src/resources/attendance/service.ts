import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { ApiError, createForbiddenError } from '../../http/errors.js';
import { lockVisibleEvent, requireVisibleEvent } from '../events/queries.js';
import { assertHost, assertScheduled } from '../events/rules.js';
import type { EventSummaryRow } from '../events/summary.js';
import { lockActiveUser } from '../users/lockActiveUser.js';
import { lockUserPair } from '../users/lockUserPair.js';
import { notifyBlockers, notifyHostOfJoin, notifyRemovedAttendee } from './notify.js';

/** Call after the transaction commits. */
export async function emitAttendanceChanges(
  { database, realtime }: Dependencies,
  eventIds: string[],
): Promise<void> {
  const events = await database
    .selectFrom('events')
    .select(['id as eventId', 'goingCount'])
    .where(sql<boolean>`id = ANY (${eventIds})`)
    .execute();
  for (const payload of events) {
    realtime.emitToTopic(`event:${payload.eventId}`, 'attendance:changed', payload);
  }
}

async function assertJoinable(transaction: Database, event: EventSummaryRow, userId: string) {
  if (event.hostId === userId) {
    throw new ApiError(409, 'own_event', 'You’re hosting this event, so you’re already going.');
  }
  const removal = await transaction
    .selectFrom('attendanceRemovals')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (removal) {
    throw createForbiddenError('The host has removed you from this event.');
  }
  if (event.capacity !== null && event.goingCount >= event.capacity) {
    throw new ApiError(409, 'event_full', 'Sorry, this event is full.');
  }
}

/** The event's row lock admits one request at a time, across all server processes. */
export async function joinEvent(context: ViewerContext, eventId: string): Promise<void> {
  const { database, viewerId: userId } = context;
  const { hostId } = await requireVisibleEvent(database, userId, eventId);
  const isJoined = await database.transaction().execute(async transaction => {
    await lockUserPair(transaction, [userId, hostId]);
    await lockActiveUser(transaction, userId);
    const event = await lockVisibleEvent(transaction, userId, eventId);
    assertScheduled(event);
    if (event.isGoing) {
      return false;
    }
    await assertJoinable(transaction, event, userId);
    await transaction.insertInto('attendance').values({ eventId, userId }).execute();
    await notifyHostOfJoin(transaction, eventId, userId);
    await notifyBlockers(transaction, userId, sql`events.id = ${eventId}`);
    return true;
  });
  if (isJoined) {
    await emitAttendanceChanges(context, [eventId]);
  }
}

/** Returns whether the user was attending. */
async function deleteAttendance(database: Database, eventId: string, userId: string) {
  const { numDeletedRows } = await database
    .deleteFrom('attendance')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function leaveEvent(context: ViewerContext, eventId: string): Promise<void> {
  if (await deleteAttendance(context.database, eventId, context.viewerId)) {
    await emitAttendanceChanges(context, [eventId]);
  }
}

export async function removeAttendee(
  context: ViewerContext,
  eventId: string,
  userId: string,
): Promise<void> {
  const { database, viewerId } = context;
  assertHost(await requireVisibleEvent(database, viewerId, eventId), viewerId);
  await database.transaction().execute(async transaction => {
    await lockUserPair(transaction, [userId, viewerId]);
    if (await deleteAttendance(transaction, eventId, userId)) {
      await transaction.insertInto('attendanceRemovals').values({ eventId, userId }).execute();
      await notifyRemovedAttendee(transaction, [eventId], userId);
    }
  });
  await emitAttendanceChanges(context, [eventId]);
}

async function deleteAttendanceByHost(transaction: Database, hostId: string, userId: string) {
  const rows = await transaction
    .deleteFrom('attendance')
    .where('userId', '=', userId)
    .where(
      'eventId',
      'in',
      transaction.selectFrom('events').select('id').where('hostId', '=', hostId),
    )
    .returning('eventId')
    .execute();
  return rows.map(row => row.eventId);
}

/** Applies a new block to both users' attendance. Returns the IDs of events that lost an attendee. */
export async function separateAttendance(
  transaction: Database,
  blockerId: string,
  blockedId: string,
): Promise<string[]> {
  const blockerEventIds = await deleteAttendanceByHost(transaction, blockerId, blockedId);
  const blockedEventIds = await deleteAttendanceByHost(transaction, blockedId, blockerId);
  await notifyRemovedAttendee(transaction, blockerEventIds, blockedId);
  await notifyBlockers(transaction, blockedId, sql`blocks.blocker_id = ${blockerId}`);
  return [...blockerEventIds, ...blockedEventIds];
}
