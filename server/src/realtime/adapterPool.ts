import type { Pool, PoolClient } from 'pg';
import { createPool } from '../database/connection.js';

// One connection listens and one publishes, which keeps messages in order.
const POOL_SIZE = 2;

/**
 * The adapter never releases a listening connection that the database has closed, so each
 * restart of PostgreSQL would cost a pool slot. This pool releases such connections itself.
 */
export function createAdapterPool(databaseUrl: string, onError: (error: Error) => void): Pool {
  const pool = createPool(databaseUrl, POOL_SIZE, onError);
  const acquiredClients = new WeakSet<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}
