import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.js';

export async function notifyHostOfJoin(
  transaction: Database,
  eventId: string,
  attendeeId: string,
): Promise<void> {
  await sql`
    SELECT create_notification(host_id, 'attendee_joined', events, ${attendeeId})
    FROM events WHERE id = ${eventId}`.execute(transaction);
}

export async function notifyRemovedAttendee(
  transaction: Database,
  eventIds: string[],
  attendeeId: string,
): Promise<void> {
  await sql`
    SELECT create_notification(${attendeeId}, 'attendance_removed', events)
    FROM events WHERE id = ANY (${eventIds}) AND is_event_active(events)`.execute(transaction);
}

/** Tells users who blocked `blockedId` and attend the same event. `filter` limits the pairs. */
export async function notifyBlockers(
  transaction: Database,
  blockedId: string,
  filter: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    SELECT create_notification(blocker_id, 'blocked_user_joined', events, blocked_id)
    FROM blocks
    JOIN attendance AS blocker ON blocker.user_id = blocker_id
    JOIN attendance AS blocked ON blocked.user_id = blocked_id AND blocked.event_id = blocker.event_id
    JOIN events ON events.id = blocked.event_id
    WHERE blocked_id = ${blockedId} AND is_event_active(events) AND ${filter}`.execute(transaction);
}
