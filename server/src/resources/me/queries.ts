import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Users } from '../../database/generated/schema.js';
import { createUnauthorizedError } from '../../http/errors.js';

export type UserRow = Selectable<Users>;

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) {
    return getUser(database, userId);
  }
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('isActive', '=', true)
    .returningAll()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

export function getSignIn(database: Database, sessionId: string) {
  return database
    .selectFrom('sessions')
    .select(['signInMethod', 'createdAt'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}
