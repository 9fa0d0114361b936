import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Client, DatabaseError } from 'pg';
import { serverDirectory } from '../config.js';
import { withClient } from './connection.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const discardLog = () => undefined;

async function assertPostgisAvailable(client: Client): Promise<void> {
  const { rowCount } = await client.query(
    `SELECT FROM pg_available_extensions WHERE name = 'postgis'`,
  );
  if (rowCount === 0) {
    throw new Error(
      `PostGIS is not installed on the PostgreSQL server at ${client.host}:${client.port}. ` +
        'Install the package for your PostgreSQL version, such as postgresql-15-postgis-3.',
    );
  }
}

function explainMissingPrivilege(error: DatabaseError): never {
  if (error.code !== INSUFFICIENT_PRIVILEGE) {
    throw error;
  }
  throw new Error(
    `Cannot migrate the database (${error.message}). The role in DATABASE_URL must own it, ` +
      'and a superuser must run "CREATE EXTENSION postgis" in it first.',
  );
}

/** Applies pending migrations in one transaction and returns their names. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return withClient(databaseUrl, async client => {
    await assertPostgisAvailable(client);
    const migrations = await runner({
      dbClient: client,
      dir: join(serverDirectory, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      // Several instances may start at once.
      advisoryLockMode: 'wait',
      // A failure is thrown; the runner's own log would repeat the whole SQL file.
      log: discardLog,
    }).catch(explainMissingPrivilege);
    return migrations.map(migration => migration.name);
  });
}
