import { expect, test } from 'vitest';
import { createUser, createWalk } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const note = 'é'.repeat(1000);

async function getLargeResponse(acceptEncoding) {
  const user = await createUser(server);
  const walk = await createWalk(server, user, { note });
  return user.api.get(`/walks/${walk.id}`).set('Accept-Encoding', acceptEncoding);
}

test('compresses a large response for a client that accepts gzip', async () => {
  const response = await getLargeResponse('br, gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(response.body.note).toBe(note);
});

test('sends plain JSON to a client that does not accept gzip', async () => {
  const response = await getLargeResponse('identity');

  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.body.note).toBe(note);
});
