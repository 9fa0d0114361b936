import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import { toGeography } from '../../database/expressions.js';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import { isRouteVisible, isUserVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createNotFoundError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import { selectRouteSummary, type RouteSummary } from '../routes/summary.js';
import { selectUserSummary, toUserSummary } from '../users/userSummary.js';
import type { Event, EventSummary, NearbyEventsQuery } from './schemas.js';
import { getShareUrl } from './sharePage.js';
import { selectEventSummaries, toEventSummary, type EventSummaryRow } from './summary.js';

/** An event is listed until it ends or, if cancelled, until its start. */
const isListed = sql<boolean>`(is_event_active(events) OR starts_at > now())`;
/** Implied by `isListed`, but lets an index scan skip past events. */
const earliestListedStart = sql<Date>`
  (now() - make_interval(mins => ${limits.eventDurationMin.max}))`;

async function listEvents(
  { database, viewerId }: ViewerContext,
  filter: RawBuilder<boolean>,
  { cursor, limit }: TimePageQuery,
): Promise<Page<EventSummary>> {
  const earliestStart = sql<Date>`(SELECT greatest(${earliestListedStart}, ${cursor?.[0] ?? null}))`;
  // The spatial index can order by distance in time, but by nothing else. WITH TIES keeps every
  // event that shares the last start, so that the outer query can order them by ID.
  const soonestEvents = selectEventSummaries(database, viewerId)
    .where(filter)
    .where('startsAt', '>=', earliestStart)
    .where(isListed)
    .where(isAfterCursor(['startsAt', 'id'], 'asc', cursor))
    .orderBy(sql`starts_at <-> ${earliestStart}`)
    .fetch(limit + 1, 'with ties');
  const rows = await database
    .selectFrom(soonestEvents.as('events'))
    .selectAll()
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit + 1)
    .modifyEnd(asPreparedStatement)
    .execute();
  return toPage(rows, limit, row => [row.startsAt, row.id], toEventSummary);
}

export function listNearbyEvents(context: ViewerContext, query: NearbyEventsQuery) {
  const isNearby = sql<boolean>`
    ST_DWithin(meet_point, ${toGeography(query)}, ${query.radiusKm * 1000}, use_spheroid => false)`;
  return listEvents(context, isNearby, query);
}

export function listOwnEvents(context: ViewerContext, query: TimePageQuery) {
  const isHostedOrAttended = sql<boolean>`events.id IN (
    SELECT id FROM events WHERE host_id = ${context.viewerId}
    UNION ALL SELECT event_id FROM attendance WHERE user_id = ${context.viewerId})`;
  return listEvents(context, isHostedOrAttended, query);
}

function createEventNotFoundError(): Error {
  return createNotFoundError('event');
}

/** Throws a 404 unless the viewer may see the event. */
export function requireVisibleEvent(
  database: Database,
  viewerId: string,
  eventId: string,
): Promise<EventSummaryRow> {
  return selectEventSummaries(database, viewerId)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(createEventNotFoundError);
}

/** As requireVisibleEvent, with `goingCount` and `status` fixed until the transaction ends. */
export async function lockVisibleEvent(
  transaction: Database,
  viewerId: string,
  eventId: string,
): Promise<EventSummaryRow> {
  // A separate statement, so that the read's snapshot includes the lock's previous holder.
  await transaction
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .execute();
  return requireVisibleEvent(transaction, viewerId, eventId);
}

export function selectVisibleAttendees(database: Database, viewerId: string, eventId: string) {
  return database
    .selectFrom('attendance')
    .select(['userId', 'createdAt', selectUserSummary('attendance.userId').as('user')])
    .where('eventId', '=', eventId)
    .where(isUserVisible(viewerId, 'attendance.userId'))
    .orderBy('createdAt')
    .orderBy('userId');
}

export async function getEvent(context: ViewerContext, eventId: string): Promise<Event> {
  const { config, database, viewerId, signPhotoUrl } = context;
  const attendees = selectVisibleAttendees(database, viewerId, eventId).limit(
    limits.eventAttendeePreview.maxCount,
  );
  const row = await selectEventSummaries(database, viewerId)
    .select([
      'description',
      'timeZone',
      selectUserSummary('events.hostId').as('host'),
      jsonArrayFrom(attendees).as('attendees'),
      sql<RouteSummary | null>`(
        SELECT ${selectRouteSummary(viewerId)} FROM routes
        WHERE routes.id = events.route_id AND ${isRouteVisible(viewerId)})`.as('route'),
      sql<boolean>`EXISTS (
        SELECT FROM attendance JOIN blocks ON blocked_id = user_id JOIN users ON users.id = user_id
        WHERE event_id = events.id AND blocker_id = ${viewerId} AND users.is_active
      )`.as('hasBlockedAttendee'),
      sql<boolean>`EXISTS (
        SELECT FROM attendance_removals WHERE event_id = events.id AND user_id = ${viewerId}
      )`.as('isRemoved'),
    ])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(createEventNotFoundError);
  return {
    ...toEventSummary(row),
    description: row.description,
    timeZone: row.timeZone,
    host: toUserSummary(row.host, signPhotoUrl),
    routeId: row.route?.id ?? null,
    route: row.route,
    attendees: row.attendees.map(({ user }) => toUserSummary(user, signPhotoUrl)),
    hasBlockedAttendee: row.hasBlockedAttendee,
    isRemoved: row.isRemoved,
    shareUrl: getShareUrl(config, eventId),
  };
}
