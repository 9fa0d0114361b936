import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, EMPTY_TEMPLATE_URL } from '../../dev/databases.js';
import { withClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { readRequests, sendRead } from '../access/readCases.js';
import { listRevealedKinds } from '../access/restrictions.js';
import { postLogIn } from '../support/accounts.js';
import { createClient, useTestServer } from '../support/testServer.js';
import { fixtureDirectory, fixtureEnvironment, getFixturePaths } from './fixtureFiles.js';

const versions = readdirSync(fixtureDirectory)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => basename(fileName, '.json'));

async function restoreAndMigrate(dumpPath: string) {
  const databaseUrl = await createTemporaryDatabase(EMPTY_TEMPLATE_URL);
  try {
    const dump = gunzipSync(readFileSync(dumpPath)).toString();
    await withClient(databaseUrl, client => client.query(dump));
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}

async function describeSchema(databaseUrl: string): Promise<string[]> {
  const text = `
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT concat_ws(' ', conname, confdeltype) FROM pg_constraint
      WHERE connamespace = 'public'::regnamespace
    UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    UNION ALL SELECT concat_ws(' ', proname, prosrc) FROM pg_proc
      WHERE pronamespace = 'public'::regnamespace
    ORDER BY line`;
  const { rows } = await withClient(databaseUrl, client => client.query(text));
  return rows.map(({ line }) => line);
}

describe.each(versions)('a database written by version %s', version => {
  const { dumpPath, scenarioPath } = getFixturePaths(version);
  const server = useTestServer({
    createDatabase: () => restoreAndMigrate(dumpPath),
    environment: fixtureEnvironment,
  });
  const scenario = { ...JSON.parse(readFileSync(scenarioPath, 'utf8')), server };

  beforeAll(async () => {
    const { refreshToken } = scenario.viewer;
    const { body } = await server.api.post('/auth/refresh').send({ refreshToken }).expect(200);
    scenario.viewer.api = createClient(server.url, body.accessToken);
  });

  // Fails when an applied migration is edited. A released one needs a new migration instead.
  test('migrates to the schema of a new database', async () => {
    const newDatabaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    onTestFinished(() => dropDatabase(newDatabaseUrl));

    expect(await describeSchema(server.config.databaseUrl)).toEqual(
      await describeSchema(newDatabaseUrl),
    );
  });

  test('accepts a stored password', async () => {
    expect((await postLogIn(server, scenario.newcomer.email)).status).toBe(200);
  });

  test('runs a queued job', async () => {
    await server.runJobs();

    expect(server.emails.map(({ to }) => to)).toContain(scenario.newcomer.email);
  });

  // Photo files are not part of the database.
  test.each(readRequests.filter(({ operationId }) => operationId !== 'getPhoto'))(
    'serves $operationId [$index] with its content',
    async readCase => {
      const response = await sendRead(scenario, readCase);

      expect(response.status).toBeLessThan(300);
      expect(listRevealedKinds(scenario, response)).toEqual(readCase.reveals);
    },
  );
});
