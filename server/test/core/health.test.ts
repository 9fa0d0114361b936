import { expect, test } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('reports health when the database answers', async () => {
  const response = await server.api.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

test('answers the connectivity probe with 204', async () => {
  const response = await server.api.head('/health');

  expect(response.status).toBe(204);
});
