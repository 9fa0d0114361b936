import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';

/** Serialises transactions about the same two users, so that no follow outlives a block. */
export async function lockUserPair(
  transaction: Database,
  userIds: [string, string],
): Promise<void> {
  const key = [...userIds].sort().join();
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
