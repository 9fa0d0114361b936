import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/connection.js';
import { isEventVisible } from '../../database/visibility.js';
import type { EventSummary } from './schemas.js';

const status = sql<EventSummary['status']>`CASE
  WHEN events.cancelled_at IS NOT NULL THEN 'cancelled'
  WHEN is_event_active(events) THEN 'scheduled'
  ELSE 'finished' END`;

/** The events that the viewer may see. */
export function selectEventSummaries(database: Database, viewerId: string) {
  return database
    .selectFrom('events')
    .select([
      'events.id',
      'hostId',
      'title',
      'startsAt',
      'durationMin',
      'meetLat',
      'meetLng',
      'meetLabel',
      'capacity',
      'goingCount',
      status.as('status'),
      sql<boolean>`EXISTS (
        SELECT FROM attendance WHERE event_id = events.id AND user_id = ${viewerId})`.as('isGoing'),
    ])
    .where(isEventVisible(viewerId));
}

export type EventSummaryRow = InferResult<ReturnType<typeof selectEventSummaries>>[number];

export function toEventSummary(row: EventSummaryRow): EventSummary {
  return {
    id: row.id,
    hostId: row.hostId,
    title: row.title,
    startsAt: row.startsAt.toISOString(),
    durationMin: row.durationMin,
    meetLat: row.meetLat,
    meetLng: row.meetLng,
    meetLabel: row.meetLabel,
    capacity: row.capacity,
    goingCount: row.goingCount,
    status: row.status,
    isGoing: row.isGoing,
  };
}
