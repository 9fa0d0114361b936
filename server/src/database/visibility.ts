/**
 * The only definition of who may see what. Every list, detail, socket event and media response
 * filters with these predicates. `table` is the table's name or alias in the calling query.
 */
import { sql, type RawBuilder } from 'kysely';
import type { Operand } from './compileOnce.js';

type Predicate = RawBuilder<boolean>;

// Uncorrelated subqueries: PostgreSQL hashes each once and keeps the outer query's index order.
function selectBlockedUserIds(viewerId: Operand<string>) {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}

function isNotHidden(table: string): Predicate {
  return sql`NOT ${sql.ref(`${table}.hidden`)}`;
}

/** The user is not hidden, deleted, or blocked in either direction. */
export function isUserVisible(viewerId: string, userIdColumn = 'users.id'): Predicate {
  return sql`${sql.ref(userIdColumn)} NOT IN (
    SELECT id FROM users WHERE NOT is_active UNION ALL ${selectBlockedUserIds(viewerId)})`;
}

/** As isUserVisible, for content that outlives a deleted account as "Former member". */
function isContributorVisible(viewerId: Operand<string>, userIdColumn: string): Predicate {
  const userId = sql.ref(userIdColumn);
  return sql`(${userId} IS NULL OR ${userId} NOT IN (
    SELECT id FROM users WHERE NOT is_active AND hidden
    UNION ALL ${selectBlockedUserIds(viewerId)}))`;
}

/** Anyone but the owner may receive only the masked track, and never the note or photos. */
export function isWalkVisible(viewerId: string, table = 'walks'): Predicate {
  return sql`(${sql.ref(`${table}.ownerId`)} = ${viewerId} OR (
    ${sql.ref(`${table}.visibility`)} = 'public' AND ${isUserVisible(viewerId, `${table}.ownerId`)}))`;
}

/** A route's track is empty while its owner's home location masks all of it. */
export function isRouteVisible(viewerId: Operand<string>, table = 'routes'): Predicate {
  return sql`(${isNotHidden(table)} AND ${sql.ref(`${table}.polyline`)} <> ''
    AND ${isContributorVisible(viewerId, `${table}.ownerId`)})`;
}

/** The caller also checks the review's route. */
export function isReviewVisible(viewerId: string, table = 'reviews'): Predicate {
  return sql`(${isNotHidden(table)} AND ${isContributorVisible(viewerId, `${table}.authorId`)})`;
}

export function isPostVisible(viewerId: string, table = 'posts'): Predicate {
  return sql`(${isNotHidden(table)} AND ${isUserVisible(viewerId, `${table}.authorId`)})`;
}

/** The caller also checks the comment's post. */
export function isCommentVisible(viewerId: string, table = 'comments'): Predicate {
  return sql`(${isNotHidden(table)} AND ${isUserVisible(viewerId, `${table}.authorId`)})`;
}

export function isEventVisible(viewerId: string, table = 'events'): Predicate {
  return sql`(${isNotHidden(table)} AND ${isUserVisible(viewerId, `${table}.hostId`)})`;
}
