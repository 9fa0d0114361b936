import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { isRouteVisible, isWalkVisible } from '../../database/visibility.js';
import { createNotFoundError } from '../../http/errors.js';
import { isAfterCursor, type TimePageQuery } from '../../schemas/pagination.js';

function selectWalks(database: Database, viewerId: string) {
  return database
    .selectFrom('walks')
    .select(builder =>
      builder
        .selectFrom('routes')
        .select('routes.id')
        .whereRef('routes.sourceWalkId', '=', 'walks.id')
        .where(isRouteVisible(viewerId))
        .as('publishedRouteId'),
    );
}

export function getVisibleWalk(database: Database, viewerId: string, walkId: string) {
  return selectWalks(database, viewerId)
    .selectAll('walks')
    .where('walks.id', '=', walkId)
    .where(isWalkVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('walk'));
}
export type WalkRow = Awaited<ReturnType<typeof getVisibleWalk>>;

/** Another user's walk is a 404, even when it is shared. */
export function lockOwnWalk(transaction: Database, ownerId: string, walkId: string) {
  return transaction
    .selectFrom('walks')
    .selectAll()
    .where('id', '=', walkId)
    .where('ownerId', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('walk'));
}

export function listOwnWalks(database: Database, ownerId: string, page: TimePageQuery) {
  return selectWalks(database, ownerId)
    .select(['id', 'title', 'startedAt', 'distanceM', 'movingSeconds', 'visibility'])
    .select(['polyline', 'segmentStarts'])
    .where('ownerId', '=', ownerId)
    .where(isAfterCursor(['startedAt', 'id'], 'desc', page.cursor))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(page.limit + 1)
    .execute();
}
export type WalkSummaryRow = Awaited<ReturnType<typeof listOwnWalks>>[number];

export function sumOwnWalks(database: Database, ownerId: string) {
  return database
    .selectFrom('walks')
    .select([
      sql<number>`count(*)::integer`.as('walkCount'),
      sql<number>`coalesce(sum(distance_m), 0)`.as('distanceM'),
      sql<number>`coalesce(sum(moving_seconds), 0)::double precision`.as('movingSeconds'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}

export async function deleteOwnWalk(database: Database, ownerId: string, walkId: string) {
  await database
    .deleteFrom('walks')
    .where('id', '=', walkId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('walk'));
}
