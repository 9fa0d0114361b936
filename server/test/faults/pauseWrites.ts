import { expect, onTestFinished } from 'vitest';
import type { TestServer } from '../support/testServer.js';

const LOCK_KEY = 1;
const TRIGGER_TIMING = { statement: 'NOT DEFERRABLE', commit: 'INITIALLY DEFERRED' };

/**
 * Makes each write to `table` wait, so that a test can inject a fault at an exact point: in the
 * `statement`, or in the `commit`, which then succeeds without the server learning of it.
 */
export async function pauseWrites(
  { pool }: TestServer,
  table: string,
  stage: keyof typeof TRIGGER_TIMING = 'statement',
) {
  const client = await pool.connect();
  await client.query(`
    SELECT pg_advisory_lock(${LOCK_KEY});
    CREATE FUNCTION pause_write() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(${LOCK_KEY}); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER pause_write AFTER INSERT OR DELETE ON ${table}
    ${TRIGGER_TIMING[stage]} FOR EACH ROW EXECUTE FUNCTION pause_write()`);

  async function countPausedWrites() {
    const { rowCount } = await client.query(`
      SELECT FROM pg_stat_activity WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`);
    return rowCount;
  }

  /** Resolves once the paused transactions have ended. */
  async function resume() {
    await client.query('SELECT pg_advisory_unlock_all()');
    await client.query('DROP FUNCTION IF EXISTS pause_write CASCADE');
  }
  onTestFinished(() => resume().finally(() => client.release()));

  return { waitForWrite: () => expect.poll(countPausedWrites).toBeGreaterThan(0), resume };
}
