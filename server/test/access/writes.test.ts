import { beforeAll, describe, expect, test } from 'vitest';
import { buildExampleRequest } from '../support/exampleRequests.js';
import { createBlock, createUser } from '../support/factories.js';
import { apiOperations, sendOperation } from '../support/openApi.js';
import { createScenario } from '../support/scenario.js';
import { listTableNames } from '../support/tables.js';
import { useTestServer } from '../support/testServer.js';
import { restrictions } from './restrictions.js';
import { interactionCases, nonOwnerCases } from './writeCases.js';

const server = useTestServer();

const PUBLIC_OPERATION_IDS = [
  ...['signUp', 'logIn', 'requestSignInCode', 'verifySignInCode', 'refreshSession', 'logOut'],
  ...['getOperator', 'getHealth', 'checkReachability', 'getTile', 'getOfflineStyle'],
  ...['getPhoto', 'getEventSharePage'],
];

/** Leaves out what a refusal or a background task may change. */
async function readAllRows() {
  const tableNames = await listTableNames(server.pool);
  const statements = tableNames
    .filter(name => name !== 'rate_limits')
    .map(name => `SELECT '${name}' AS name, to_jsonb(t) - 'dispatched_at' AS row FROM ${name} t`);
  return (await server.pool.query(`${statements.join(' UNION ALL ')} ORDER BY name, row`)).rows;
}

async function expectNoChange(scenario, user, { operationId, input, status }) {
  const example = await buildExampleRequest(operationId, scenario);
  const request = { ...example, body: { ...example.body, ...(await input?.(scenario))?.body } };
  const rowsBefore = await readAllRows();

  const response = await sendOperation(user.api, operationId, request);

  expect(response.status).toBe(status);
  expect(await readAllRows()).toEqual(rowsBefore);
}

test('every write operation is classified in writeCases.ts', () => {
  const writes = apiOperations.filter(({ method }) => !['get', 'head'].includes(method));

  expect(Object.keys(nonOwnerCases).toSorted()).toEqual(
    writes.map(({ operationId }) => operationId).toSorted(),
  );
});

test.each(apiOperations.filter(({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId)))(
  '$operationId needs an access token',
  async ({ operationId }) => {
    expect((await sendOperation(server.api, operationId)).status).toBe(401);
  },
);

describe('a user who is not the owner', () => {
  const cases = Object.entries(nonOwnerCases).flatMap(([operationId, attempts]) =>
    attempts.map(attempt => ({ operationId, ...attempt })),
  );
  let scenario;
  beforeAll(async () => {
    scenario = { ...(await createScenario(server)), intruder: await createUser(server) };
    // Gives deleteBlock another user's row to leave alone.
    await createBlock(server, await createUser(server), scenario.author);
  });

  test.each(cases)('gets $status from $operationId and changes nothing', attempt =>
    expectNoChange(scenario, scenario.intruder, attempt),
  );

  test('cannot list an event’s attendees', () =>
    expectNoChange(scenario, scenario.intruder, { operationId: 'listAttendees', status: 403 }));
});

for (const [description, restrictedKinds, applyRestriction] of restrictions) {
  const cases = interactionCases.filter(({ target }) => restrictedKinds.includes(target));
  if (cases.length === 0) {
    continue;
  }

  describe(`when ${description}`, () => {
    let scenario;
    beforeAll(async () => {
      scenario = await createScenario(server);
      await applyRestriction(scenario);
    });

    test.each(cases)('$operationId gives $status and changes nothing', interaction =>
      expectNoChange(scenario, scenario.viewer, interaction),
    );
  });
}
