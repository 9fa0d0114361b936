import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, EMPTY_TEMPLATE_URL } from '../../dev/databases.js';
import { serverDirectory } from '../../src/config.js';
import { withDatabase } from '../../src/database/connection.js';
import { jobs } from '../../src/jobs/index.js';
import { startServer } from '../../src/server.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startServerProcess } from '../support/serverProcess.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createDatabase(templateUrl?: string) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test('two processes that start on an empty database apply each migration once', async () => {
  const databaseUrl = await createDatabase(EMPTY_TEMPLATE_URL);

  await Promise.all([1, 2].map(() => startServerProcess(server, { DATABASE_URL: databaseUrl })));

  const { rows } = await withDatabase(databaseUrl, (_database, pool) =>
    pool.query('SELECT name FROM migrations ORDER BY name'),
  );
  const fileNames = await readdir(join(serverDirectory, 'migrations'));
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(fileNames.toSorted());
});

test('instances that create the job queues at once all start', async () => {
  const config = { ...server.config, databaseUrl: await createDatabase() };

  const results = await Promise.allSettled([1, 2, 3].map(() => startServer(config)));
  await Promise.all(results.map(({ value: instance }) => instance?.stop()));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('a started process has scheduled the clean-up jobs', async () => {
  await startServerProcess(server);

  const { rows } = await server.pool.query('SELECT name FROM pgboss.schedule');
  const recurringJobs = jobs.filter(({ schedule }) => schedule).map(({ name }) => name);
  expect(rows.map(({ name }) => name).toSorted()).toEqual(recurringJobs.toSorted());
  expect(recurringJobs).toEqual(
    expect.arrayContaining(['delete-orphaned-media', 'delete-expired-credentials']),
  );
});

test('an unreachable database gives one line with the cause and the fix', async () => {
  const proxy = await startDatabaseProxy(server.config.databaseUrl);
  proxy.stop();

  await expect(startServerProcess(server, { DATABASE_URL: proxy.url })).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.+\)\..*DATABASE_URL.*$/,
  );
});

test('a missing secret gives its name and no stack trace', async () => {
  await expect(startServerProcess(server, { TOKEN_SECRET: '' })).rejects.toThrow(
    /^Invalid configuration:\n.*\n.*TOKEN_SECRET$/,
  );
});
