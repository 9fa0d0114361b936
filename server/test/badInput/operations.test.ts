import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { importSampleRegion } from '../../dev/sampleRegion.js';
import { buildExampleRequest } from '../support/exampleRequests.js';
import { apiOperations, expectDocumentedResponse, sendOperation } from '../support/openApi.js';
import { createScenario } from '../support/scenario.js';
import { useTestServer } from '../support/testServer.js';
import { propertyOptions } from './seed.js';
import { createValueArbitrary, listBoundaryValues } from './values.js';

const server = useTestServer({ environment: { USER_REQUESTS_PER_MINUTE: '1000000' } });

beforeAll(() => importSampleRegion(server.database));

function listFields({ parameters = [], requestBody }) {
  const [media] = Object.values(requestBody?.content ?? {});
  const bodyFields = Object.entries(media?.schema.properties ?? {});
  return [
    ...parameters.map(({ name, schema, in: location }) => ({
      part: location === 'path' ? 'params' : 'query',
      name,
      schema,
    })),
    ...bodyFields.map(([name, schema]) => ({ part: 'body', name, schema })),
  ];
}

function listKnownIds(scenario) {
  const rowIds = Object.values(scenario).flatMap(({ id }) => id ?? []);
  return [...rowIds, scenario.author.avatarPhotoId.toUpperCase()];
}

/** Sends the example request with some fields replaced. Each change is `[field, value]`. */
async function sendChangedExample(scenario, operationId, changes) {
  await server.database.deleteFrom('rateLimits').execute();
  const request = await buildExampleRequest(operationId, scenario);
  for (const [{ part, name }, value] of changes) {
    request[part] = { ...request[part], [name]: value };
  }
  const response = await sendOperation(request.user.api, operationId, request);

  const description = JSON.stringify(changes.map(([{ name }, value]) => [name, value]));
  expect(response.status, description.slice(0, 500)).toBeLessThan(500);
  expectDocumentedResponse(operationId, response);
  return response;
}

describe.each(apiOperations)('$operationId', operation => {
  const { operationId } = operation;
  const fields = listFields(operation);
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario(server);
  });

  // Shows that the changed requests below start from one that reaches the handler and real rows.
  test('accepts its request in exampleRequests.ts', async () => {
    const response = await sendChangedExample(scenario, operationId, []);

    expect(response.status, response.text).toBeLessThan(300);
  });

  if (fields.length === 0) {
    return;
  }

  test('answers random values as documented', async () => {
    const knownIds = listKnownIds(scenario);
    const change = fc.oneof(
      ...fields.map(field => fc.tuple(fc.constant(field), createValueArbitrary(field, knownIds))),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 4 }), async changes => {
        await sendChangedExample(scenario, operationId, changes);
      }),
      propertyOptions,
    );
  });

  test.each(fields)('answers boundary values of $name as documented', async field => {
    for (const value of listBoundaryValues(field, listKnownIds(scenario))) {
      await sendChangedExample(scenario, operationId, [[field, value]]);
    }
  });
});
