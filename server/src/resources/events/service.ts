import findTimeZone from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createOnce } from '../../database/createOnce.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createFieldError } from '../../http/errors.js';
import { selectVisibleRoute } from '../routes/queries.js';
import { lockActiveUser } from '../users/lockActiveUser.js';
import { getEvent, lockVisibleEvent } from './queries.js';
import { assertHost, assertScheduled } from './rules.js';
import type { Event, EventUpdate, NewEvent } from './schemas.js';
import type { EventSummaryRow } from './summary.js';

function assertFutureStart(startsAt: string): void {
  if (Date.parse(startsAt) <= Date.now()) {
    throw createFieldError('startsAt', 'Choose a start time in the future.');
  }
}

function assertValidUpdate(event: EventSummaryRow, { startsAt, capacity }: EventUpdate): void {
  // An event in progress can still be edited, provided that its start is unchanged.
  if (startsAt && Date.parse(startsAt) !== event.startsAt.getTime()) {
    assertFutureStart(startsAt);
  }
  if (capacity && capacity < event.goingCount) {
    const message = `${event.goingCount} people are going, so the capacity can’t be lower.`;
    throw createFieldError('capacity', message);
  }
}

async function lockLinkedRoute(transaction: Database, hostId: string, routeId: string) {
  await selectVisibleRoute(transaction, hostId, routeId)
    .select('id')
    .forKeyShare()
    .executeTakeFirstOrThrow(() =>
      createFieldError('routeId', 'This route is no longer available. Choose another.'),
    );
}

export async function createEvent(context: ViewerContext, newEvent: NewEvent): Promise<Event> {
  const { database, viewerId: hostId } = context;
  const { id, startsAt, routeId, meetLat, meetLng } = newEvent;
  await createOnce(database, { table: 'events', id, ownerId: hostId }, async transaction => {
    assertFutureStart(startsAt);
    await lockActiveUser(transaction, hostId);
    if (routeId) {
      await lockLinkedRoute(transaction, hostId, routeId);
    }
    await transaction
      .insertInto('events')
      .values({
        ...newEvent,
        hostId,
        startsAt: new Date(startsAt),
        timeZone: findTimeZone(meetLat, meetLng),
      })
      .execute();
  });
  return getEvent(context, id);
}

/** A database trigger notifies the attendees of a changed time or meeting point. */
export async function updateEvent(
  context: ViewerContext,
  eventId: string,
  update: EventUpdate,
): Promise<Event> {
  const { database, realtime, viewerId } = context;
  await database.transaction().execute(async transaction => {
    if (update.routeId) {
      await lockLinkedRoute(transaction, viewerId, update.routeId);
    }
    const event = await lockVisibleEvent(transaction, viewerId, eventId);
    assertHost(event, viewerId);
    assertScheduled(event);
    assertValidUpdate(event, update);
    await transaction
      .updateTable('events')
      .set({
        ...update,
        startsAt: new Date(update.startsAt ?? event.startsAt),
        timeZone: findTimeZone(update.meetLat ?? event.meetLat, update.meetLng ?? event.meetLng),
        updatedAt: new Date(),
      })
      .where('id', '=', eventId)
      .execute();
  });
  realtime.emitToTopic(`event:${eventId}`, 'event:updated', { eventId });
  return getEvent(context, eventId);
}

/** A database trigger notifies the attendees. Repeating the request has no effect. */
export async function cancelEvent(context: ViewerContext, eventId: string): Promise<Event> {
  const { database, realtime, viewerId } = context;
  const isChanged = await database.transaction().execute(async transaction => {
    const event = await lockVisibleEvent(transaction, viewerId, eventId);
    assertHost(event, viewerId);
    if (event.status === 'cancelled') {
      return false;
    }
    assertScheduled(event);
    await transaction
      .updateTable('events')
      .set({ cancelledAt: new Date() })
      .where('id', '=', eventId)
      .execute();
    return true;
  });
  if (isChanged) {
    realtime.emitToTopic(`event:${eventId}`, 'event:cancelled', { eventId });
  }
  return getEvent(context, eventId);
}

/**
 * For account deletion: cancels the user's events, which notifies their attendees, and removes the
 * user's attendance. Returns the IDs of the events that lost an attendee.
 */
export async function withdrawFromEvents(transaction: Database, userId: string): Promise<string[]> {
  await sql`SELECT cancel_hosted_events(${userId})`.execute(transaction);
  const rows = await transaction
    .deleteFrom('attendance')
    .where('userId', '=', userId)
    .returning('eventId')
    .execute();
  return rows.map(row => row.eventId);
}
