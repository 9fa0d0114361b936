import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './generated/schema.js';

/** A connection pool or a transaction. Queries name tables and columns in camelCase. */
export type Database = Kysely<DB>;

export function createPool(
  databaseUrl: string,
  poolSize: number,
  onError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // PostGIS cost estimates trigger JIT compilation, which takes longer than the queries.
    options: '-c jit=off',
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle clients only; a
  // checked-out client emits its own, and its next query rejects.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Runs `callback` on a small pool and closes it. For command-line tools. */
export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database, pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, 4, error => console.error(error.message));
  try {
    return await callback(createDatabase(pool), pool);
  } finally {
    await pool.end();
  }
}
