/** `npm run fixture:database` writes the fixture of the version in package.json. Needs pg_dump. */
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import packageJson from '../../package.json' with { type: 'json' };
import { requestCode, signUp } from '../support/accounts.js';
import { buildExampleRequest } from '../support/exampleRequests.js';
import { createBlock, createEvent, createUser, insertRow } from '../support/factories.js';
import { buildNode, buildWay, importTestRegion } from '../support/mapFeatures.js';
import { sendOperation } from '../support/openApi.js';
import { createScenario } from '../support/scenario.js';
import { listTableNames } from '../support/tables.js';
import { useTestServer } from '../support/testServer.js';
import { publishWalk, saveWalk } from '../support/walkRequests.js';
import { fixtureEnvironment, getFixturePaths } from './fixtureFiles.js';

const OMITTED_KEYS = ['server', 'api', 'accessToken', 'maskSecret'];

const server = useTestServer({ environment: fixtureEnvironment });

async function insertMapRows(user) {
  await importTestRegion(server, [
    buildWay({ highway: 'footway', name: 'Harbour Way' }, [0, 0], [0, 2000]),
    buildNode({ 'addr:housenumber': '1', 'addr:postcode': 'BS1 4RN' }, [10, 10]),
  ]);
  await server.api.get('/tiles/14/8073/5452.pbf').expect(200);
  await publishWalk(user, await saveWalk(user));
}

/** Fills the tables that a scenario leaves empty. */
async function insertRemainingRows(scenario) {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  await insertMapRows(user);
  await createBlock(server, user, otherUser);
  const event = await createEvent(server, user);
  await insertRow(server, 'attendanceRemovals', { eventId: event.id, userId: otherUser.id });
  await insertRow(server, 'socketIoAttachments', { payload: Buffer.from('payload') });
  await requestCode(server, user.email);
  for (const operationId of ['createReport', 'registerDevice', 'updateNotificationPreferences']) {
    const request = await buildExampleRequest(operationId, scenario);
    await sendOperation(user.api, operationId, request);
  }
}

async function listEmptyTables() {
  const statements = (await listTableNames(server.pool)).map(
    name => `SELECT '${name}' AS name WHERE NOT EXISTS (SELECT FROM ${name})`,
  );
  return (await server.pool.query(statements.join(' UNION ALL '))).rows;
}

/** Plain statements without psql's backslash commands, so that loading needs no client program. */
function dumpDatabase(): string {
  const options = ['--inserts', '--no-owner', '--no-privileges', server.config.databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8', maxBuffer: Infinity });
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

test('writes a dump with rows in every table', async () => {
  const scenario = await createScenario(server);
  await insertRemainingRows(scenario);
  // Has a password, and a queued verification email.
  const newcomer = await signUp(server);
  await server.pool.query(`
    UPDATE sessions SET expires_at = '2190-01-01';
    UPDATE events SET starts_at = '2190-01-01'`);
  expect(await listEmptyTables()).toEqual([]);

  const { dumpPath, scenarioPath } = getFixturePaths(packageJson.version);
  const omitKeys = (key, value) => (OMITTED_KEYS.includes(key) ? undefined : value);
  await writeFile(dumpPath, gzipSync(dumpDatabase()));
  await writeFile(scenarioPath, JSON.stringify({ ...scenario, newcomer }, omitKeys));
});
