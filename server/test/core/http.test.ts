import { describe, expect, test } from 'vitest';
import { containsText } from '../../src/database/expressions.js';
import { limits } from '../../src/limits.js';
import { createLogger, serializeError } from '../../src/logger.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('malformed requests', () => {
  test.each(['{', '[]', 'null', '"text"', ''])('JSON body %j gives a readable 400', async body => {
    const response = await server.api.post('/auth/login').type('json').send(body).expect(400);

    expect(response.body.message).toMatch(/could not be read|valid email/);
  });

  test('a body above the limit gives 413', async () => {
    const email = 'a'.repeat(limits.requestBody.maxBytes);

    expect((await server.api.post('/auth/login').send({ email })).status).toBe(413);
  });

  test('a malformed path gives 400', async () => {
    expect((await server.api.get('/media/%E0%A4%A')).status).toBe(400);
  });

  test('an unknown path gives the standard error body', async () => {
    const response = await server.api.get('/unknown').expect(404);

    expect(response.body).toEqual({ code: 'not_found', message: expect.any(String) });
  });
});

describe('logs', () => {
  test('name the route and nothing from the request', async () => {
    const lines = [];
    const destination = { write: line => lines.push(line) };
    const logger = createLogger({ ...server.config, logLevel: 'info' }, destination);
    const user = await createUser(await server.startInstance({ logger }));

    await user.api.get('/me?lat=51.45678');

    await expect.poll(() => lines.join()).toContain('"route":"/me"');
    expect(lines.join()).not.toContain('51.45678');
    expect(lines.join()).not.toContain(user.accessToken);
  });

  test('leave addresses, coordinates and row values out of errors', () => {
    const error = Object.assign(new Error('550 <maya@example.org> at 51.45678'), {
      detail: 'Failing row contains (Maya)',
    });

    expect(JSON.stringify(serializeError(error))).not.toMatch(/maya|51\.45678/i);
  });
});

test.each([
  ['CAFE', ['Café Zoë']],
  ['%', ['100% flat']],
  ['％', ['100% flat']],
  ['_', ['a_b']],
  ['\\', ['a\\b']],
])('containsText(%j) matches %j', async (searchText, expectedNames) => {
  const names = ['Café Zoë', '100% flat', 'a_b', 'a\\b'];
  const users = await Promise.all(names.map(displayName => createUser(server, { displayName })));

  const rows = await server.database
    .selectFrom('users')
    .select('displayName')
    .where(
      'id',
      'in',
      users.map(({ id }) => id),
    )
    .where(containsText('displayName', searchText))
    .execute();

  expect(rows.map(({ displayName }) => displayName)).toEqual(expectedNames);
});
