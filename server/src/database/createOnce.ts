import { sql } from 'kysely';
import { createIdConflictError } from '../http/errors.js';
import type { Database } from './connection.js';

const ownerColumns = {
  walks: 'ownerId',
  routes: 'ownerId',
  media: 'ownerId',
  posts: 'authorId',
  comments: 'authorId',
  events: 'hostId',
} as const;

interface ClientIdentifiedRow {
  table: keyof typeof ownerColumns;
  id: string;
  ownerId: string;
}

/**
 * Runs `create` in a transaction unless the row with this client-generated ID exists, and returns
 * whether it ran. A repeated request therefore has no effect; another user's ID is a conflict.
 */
export function createOnce(
  database: Database,
  { table, id, ownerId }: ClientIdentifiedRow,
  create: (transaction: Database) => Promise<unknown>,
): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    // There is no row to lock yet, and a retry can arrive while the first request still runs.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
    const { rows } = await sql<{ ownerId: string | null }>`
      SELECT ${sql.ref(ownerColumns[table])} AS owner_id FROM ${sql.table(table)} WHERE id = ${id}
    `.execute(transaction);
    const [existingRow] = rows;
    if (!existingRow) {
      await create(transaction);
      return true;
    }
    if (existingRow.ownerId !== ownerId) {
      throw createIdConflictError();
    }
    return false;
  });
}
