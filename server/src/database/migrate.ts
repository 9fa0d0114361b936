import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { serverDirectory } from '../config.js';

const discardLog = () => undefined;

/** Applies pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: join(serverDirectory, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Several instances may start at once.
    advisoryLockMode: 'wait',
    // A failure is thrown; the runner's own log would repeat the whole SQL file.
    log: discardLog,
  });
  return migrations.map(migration => migration.name);
}
