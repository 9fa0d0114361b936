import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './generated/schema.js';
import { nameMarkedStatements } from './preparedStatements.js';

/** A connection pool or a transaction. Queries name tables and columns in camelCase. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection has to load PostGIS and plan its prepared statements again.
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs `callback` on one connection. A failure to connect names its cause and the fix. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it and create the role as the README says, or set DATABASE_URL in server/.env.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function createPool(
  databaseUrl: string,
  poolSize: number,
  onError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Without probes, a query to a host that lost power would hold its connection for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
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
    dialect: new PostgresDialect({ pool: nameMarkedStatements(pool) }),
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
