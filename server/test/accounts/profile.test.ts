import { describe, expect, test } from 'vitest';
import { PASSWORD, postLogIn, signInWithCode, signUp } from '../support/accounts.js';
import { createPhoto, createUser, updateRow } from '../support/factories.js';
import { createClient, useTestServer } from '../support/testServer.js';

const server = useTestServer();
const newPassword = 'battery staple';

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const user = await createUser(server, { bio: 'Twins' });

    const response = await user.api.patch('/me').send({ units: 'mi' });

    expect(response.body).toMatchObject({ units: 'mi', bio: 'Twins', displayName: 'Maya' });
  });

  test('ignores columns that are not profile fields', async () => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').send({ email: 'other@example.org' });

    expect(response.body.email).toBe(user.email);
  });

  test('clears the home location with nulls', async () => {
    const user = await createUser(server, { homeLat: 51, homeLng: -2 });

    const response = await user.api.patch('/me').send({ homeLat: null, homeLng: null });

    expect(response.body).toMatchObject({ homeLat: null, homeLng: null });
  });

  test.each([{ homeLat: 51 }, { homeLat: 51, homeLng: null }, { homeLat: 91, homeLng: 0 }])(
    'refuses the home location %j',
    async homeLocation => {
      const user = await createUser(server);

      const response = await user.api.patch('/me').send(homeLocation).expect(400);

      expect(response.body.fields).toHaveProperty('homeLat');
    },
  );

  test('refuses another user’s photo as the avatar', async () => {
    const user = await createUser(server);
    const photo = await createPhoto(server, await createUser(server));

    const response = await user.api.patch('/me').send({ avatarPhotoId: photo.id }).expect(400);

    expect(response.body.code).toBe('photo_not_found');
  });
});

describe('PUT /me/password', () => {
  async function signUpVerified() {
    const account = await signUp(server);
    await updateRow(server, 'users', account.id, { emailVerifiedAt: new Date() });
    return account;
  }

  test('replaces the password', async () => {
    const { api, email } = await signUp(server);

    await api.put('/me/password').send({ currentPassword: PASSWORD, newPassword });

    expect((await postLogIn(server, email, newPassword)).status).toBe(200);
    expect((await postLogIn(server, email, PASSWORD)).status).toBe(401);
  });

  test.each(['wrong password', undefined])('refuses currentPassword %j', async currentPassword => {
    const { api } = await signUp(server);

    const response = await api.put('/me/password').send({ currentPassword, newPassword });

    expect(response.body.fields).toHaveProperty('currentPassword');
  });

  test('signs out other devices only', async () => {
    const { api, email } = await signUp(server);
    const otherDevice = createClient(server.url, (await postLogIn(server, email)).body.accessToken);

    await api.put('/me/password').send({ currentPassword: PASSWORD, newPassword });

    expect((await otherDevice.get('/me')).status).toBe(401);
    expect((await api.get('/me')).status).toBe(200);
  });

  test('needs no current password just after a code sign-in', async () => {
    const { api } = await signInWithCode(server, (await signUpVerified()).email);

    expect((await api.put('/me/password').send({ newPassword })).status).toBe(200);
  });

  test('needs the current password an hour after a code sign-in', async () => {
    const { api, id } = await signInWithCode(server, (await signUpVerified()).email);
    await server.pool.query(
      `UPDATE sessions SET created_at = now() - interval '1 hour' WHERE user_id = $1`,
      [id],
    );

    expect((await api.put('/me/password').send({ newPassword })).status).toBe(400);
  });
});
