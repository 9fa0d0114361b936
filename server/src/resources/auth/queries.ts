import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Users } from '../../database/generated/schema.js';
import { ApiError } from '../../http/errors.js';

export function selectAccountByEmail(database: Database, email: string) {
  return database
    .selectFrom('users')
    .select(['id', 'passwordHash', 'emailVerifiedAt', 'hidden'])
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null);
}

export async function insertUser(database: Database, user: Insertable<Users>): Promise<string> {
  const message = 'That email already has an account. Try signing in.';
  const { id } = await database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'email_taken', message, { email: message }));
  return id;
}
