import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { createUser, origin } from '../support/factories.js';
import { apiOperations } from '../support/openApi.js';
import { useTestServer } from '../support/testServer.js';
import { buildWalkInput } from '../support/walkRequests.js';

const server = useTestServer();

/** A point every 3 m and 10 s, with an altitude for each. */
function buildDenseWalk(pointCount: number) {
  const indices = Array.from({ length: pointCount }, (_, index) => index);
  return buildWalkInput({
    track: [indices.map(index => ({ lat: origin.lat + index * 0.00003, lng: origin.lng }))],
    timeOffsetsSeconds: indices.map(index => index * 10),
    altitudesM: indices.map(() => 1234.5),
  });
}

test.each(apiOperations.filter(({ requestBody }) => requestBody))(
  '$operationId refuses an oversized body before it is sent',
  async ({ method, path }) => {
    const { accessToken } = await createUser(server);
    const request = createRequest(server.url + path.replace(/[{}]/g, ''), {
      method,
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Length': 10 ** 9 },
    });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();

    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(413);
  },
);

test('refuses a compressed body that expands beyond the limit', async () => {
  const content = gzipSync(JSON.stringify({ email: 'a'.repeat(limits.requestBody.maxBytes) }));

  const response = await server.api
    .post('/auth/login')
    .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
    .serialize(() => content)
    .send(content);

  expect(response.status).toBe(413);
});

test('accepts a walk with the maximum number of points', async () => {
  const user = await createUser(server);

  const response = await user.api.post('/walks').send(buildDenseWalk(limits.trackPoints.maxCount));

  expect(response.status).toBe(201);
});

test('refuses a walk with one point more', async () => {
  const user = await createUser(server);
  const walk = buildDenseWalk(limits.trackPoints.maxCount + 1);

  const response = await user.api.post('/walks').send(walk).expect(400);

  expect(response.body.message).toMatch(/up to 50000 points/);
});
