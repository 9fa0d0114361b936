import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withClient } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { loadDevelopmentConfig } from './environment.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `text` in the maintenance database of the server that `databaseUrl` names. */
function queryServer(databaseUrl: string, text: string, values?: unknown[]) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return withClient(maintenanceUrl, client => client.query(text, values));
}

/** Creates the database if it is absent, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await queryServer(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = quoteDatabaseName(databaseUrl);
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** A template for createTemporaryDatabase that has no tables or extensions. */
export const EMPTY_TEMPLATE_URL = 'postgres:///template0';

/** Returns the URL of a new database: a copy of the template, or else migrated. The caller drops it. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `pramble_temporary_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDevelopmentConfig().databaseUrl, name);
  if (templateUrl) {
    const templateName = quoteDatabaseName(templateUrl);
    await queryServer(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
    return databaseUrl;
  }
  try {
    await prepareDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}
