import jwt from 'jsonwebtoken';
import { describe, expect, test } from 'vitest';
import { deleteExpiredCredentialsJob } from '../../src/resources/auth/jobs.js';
import { createUser, hideRow, updateRow } from '../support/factories.js';
import { createClient, useTestServer } from '../support/testServer.js';

const server = useTestServer();

const postRefresh = refreshToken => server.api.post('/auth/refresh').send({ refreshToken });

function expireSessions(user) {
  return server.database
    .updateTable('sessions')
    .set({ expiresAt: new Date(0) })
    .where('userId', '=', user.id)
    .execute();
}

describe('an access token', () => {
  test('is checked on its own among concurrent requests', async () => {
    const [user, signedOutUser] = [await createUser(server), await createUser(server)];
    await server.database.deleteFrom('sessions').where('userId', '=', signedOutUser.id).execute();

    const responses = await Promise.all(
      [user, signedOutUser, user, signedOutUser].map(({ api }) => api.get('/me')),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200, 401]);
  });

  test('lasts 15 minutes', async () => {
    const { iat, exp } = jwt.decode((await createUser(server)).accessToken);

    expect(exp - iat).toBe(15 * 60);
  });

  test.each([
    ['is expired', claims => jwt.sign({ ...claims, exp: 1 }, server.config.tokenSecret)],
    ['has another key', claims => jwt.sign(claims, 'another key')],
    ['is unsigned', claims => jwt.sign(claims, null, { algorithm: 'none' })],
    ['is malformed', () => 'not-a-token'],
    ['is missing', () => undefined],
  ])('is refused when it %s', async (_description, createToken) => {
    const claims = jwt.decode((await createUser(server)).accessToken);

    const response = await createClient(server.url, createToken(claims)).get('/me');

    expect(response.status).toBe(401);
  });

  test('is limited in its request rate', async () => {
    const instance = await server.startInstance({ environment: { USER_REQUESTS_PER_MINUTE: '1' } });
    const user = await createUser(instance);
    await user.api.get('/me').expect(200);

    expect((await user.api.get('/me')).status).toBe(429);
  });
});

describe.each([
  ['sign-out', ({ refreshToken }) => server.api.post('/auth/logout').send({ refreshToken })],
  ['hiding the user', ({ id }) => hideRow(server, 'users', id)],
  ['deletion', ({ id }) => updateRow(server, 'users', id, { deletionRequestedAt: new Date() })],
])('after %s', (_description, endAccess) => {
  test('the access token stops working at once', async () => {
    const user = await createUser(server);
    await user.api.get('/me').expect(200);

    await endAccess(user);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('the refresh token stops working', async () => {
    const user = await createUser(server);

    await endAccess(user);

    expect((await postRefresh(user.refreshToken)).status).toBe(401);
  });
});

describe('a refresh token', () => {
  test('yields a working access token', async () => {
    const user = await createUser(server);

    const { body } = await postRefresh(user.refreshToken);

    expect((await createClient(server.url, body.accessToken).get('/me')).body.id).toBe(user.id);
  });

  test('yields the same successor again after a lost response', async () => {
    const { refreshToken } = await createUser(server);
    const lostResponse = await postRefresh(refreshToken);

    const retry = await postRefresh(refreshToken).expect(200);

    expect(retry.body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  test('is refused once its successor has been used', async () => {
    const { refreshToken } = await createUser(server);
    const { body } = await postRefresh(refreshToken);
    await postRefresh(body.refreshToken).expect(200);

    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  test('is refused after the session expires', async () => {
    const user = await createUser(server);
    await expireSessions(user);

    expect((await postRefresh(user.refreshToken)).status).toBe(401);
  });
});

test('cleanup deletes expired sessions only', async () => {
  const expiredUser = await createUser(server);
  const currentUser = await createUser(server);
  await expireSessions(expiredUser);

  await deleteExpiredCredentialsJob.run(server, {});

  const { rows } = await server.pool.query(
    'SELECT user_id FROM sessions WHERE user_id = ANY ($1)',
    [[expiredUser.id, currentUser.id]],
  );
  expect(rows).toEqual([{ user_id: currentUser.id }]);
});
