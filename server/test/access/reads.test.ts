import { beforeAll, describe, expect, test } from 'vitest';
import { apiOperations } from '../support/openApi.js';
import { createScenario } from '../support/scenario.js';
import { useTestServer } from '../support/testServer.js';
import { readCases, readRequests, sendRead } from './readCases.js';
import { listRevealedKinds, restrictions } from './restrictions.js';

const server = useTestServer();

test('every read operation is classified in readCases.ts', () => {
  const reads = apiOperations.filter(({ method }) => ['get', 'head'].includes(method));

  expect(Object.keys(readCases).toSorted()).toEqual(
    reads.map(({ operationId }) => operationId).toSorted(),
  );
});

// Without this, a request that never returned the content would pass every restriction below.
describe('without a restriction', () => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario(server);
  });

  test.each(readRequests)('$operationId [$index] reveals $reveals', async readCase => {
    const response = await sendRead(scenario, readCase);

    expect(listRevealedKinds(scenario, response)).toEqual(readCase.reveals);
  });
});

describe.each(restrictions)('when %s', (description, restrictedKinds, applyRestriction) => {
  const concealedKinds = [...restrictedKinds, 'privateData'];
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario(server);
    await applyRestriction(scenario);
  });

  test.each(readRequests.filter(({ exceptWhen }) => exceptWhen !== description))(
    '$operationId [$index] conceals it',
    async readCase => {
      const response = await sendRead(scenario, readCase);

      const revealedKinds = listRevealedKinds(scenario, response);
      expect(revealedKinds.filter(kind => concealedKinds.includes(kind))).toEqual([]);
      expect(response.status).toBeOneOf(
        concealedKinds.includes(readCase.target) ? [404] : [200, 204],
      );
    },
  );
});
