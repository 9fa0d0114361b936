import type { Database } from '../../database/connection.js';
import { createUnauthorizedError } from '../../http/errors.js';

/**
 * Holds off the hiding or deletion of the user until the transaction ends. Those lock the user and
 * then their events, so call this before locking an event.
 */
export async function lockActiveUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('isActive', '=', true)
    .forShare()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}
