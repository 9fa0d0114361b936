import { describe, expect, test } from 'vitest';
import {
  createEmailAddress,
  createWrongCode,
  findLatestCode,
  postCode,
  postLogIn,
  requestCode,
  signInWithCode,
  signUp,
} from '../support/accounts.js';
import { createUser, updateRow } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('a sign-in code', () => {
  test('signs in when typed with a space', async () => {
    const { id, email } = await createUser(server);
    const code = await requestCode(server, email);

    const response = await postCode(server, email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.body.user.id).toBe(id);
  });

  test('works once among concurrent requests', async () => {
    const { email } = await createUser(server);
    const code = await requestCode(server, email);

    const responses = await Promise.all([1, 2, 3].map(() => postCode(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('entered after %i minutes gives status %i', async (minutes, expectedStatus) => {
    const { email } = await createUser(server);
    const code = await requestCode(server, email);
    await server.pool.query(
      'UPDATE email_codes SET expires_at = expires_at - make_interval(mins => $1) WHERE email = $2',
      [minutes, email],
    );

    expect((await postCode(server, email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('entered after %i wrong attempts gives status %i', async (attemptCount, expectedStatus) => {
    const { email } = await createUser(server);
    const code = await requestCode(server, email);
    await Promise.all(
      Array.from({ length: attemptCount }, () => postCode(server, email, createWrongCode(code))),
    );

    expect((await postCode(server, email, code)).status).toBe(expectedStatus);
  });

  test('is not stored in readable form', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const { rows } = await server.pool.query('SELECT * FROM email_codes WHERE email = $1', [email]);

    expect(rows[0].code_hash).not.toContain(code);
  });

  test('is sent at most five times in a row', async () => {
    const email = createEmailAddress();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => server.api.post('/auth/code/request').send({ email })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });
});

describe('for a new address', () => {
  test('asks for a display name', async () => {
    const email = createEmailAddress();

    const response = await postCode(server, email, await requestCode(server, email)).expect(400);

    expect(response.body.code).toBe('display_name_required');
  });

  test('does not reveal that it is new without the right code', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const response = await postCode(server, email, createWrongCode(code));

    expect(response.body.code).toBe('invalid_code');
  });

  test('creates a verified account when the same code returns with a name', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    await postCode(server, email, code);

    const { body } = await postCode(server, email, code, 'Tom');

    expect(body.user).toMatchObject({
      displayName: 'Tom',
      isEmailVerified: true,
      hasPassword: false,
    });
  });
});

describe('for an account with a password', () => {
  test('revokes the tokens of an unverified account', async () => {
    const earlierRegistrant = await signUp(server);

    await signInWithCode(server, earlierRegistrant.email);

    expect((await earlierRegistrant.api.get('/me')).status).toBe(401);
  });

  test('revokes the password of an unverified account', async () => {
    const { email } = await signUp(server);

    await signInWithCode(server, email);

    expect((await postLogIn(server, email)).status).toBe(401);
  });

  test('keeps the password and tokens of a verified account', async () => {
    const account = await signUp(server);
    await updateRow(server, 'users', account.id, { emailVerifiedAt: new Date() });

    await signInWithCode(server, account.email);

    expect((await account.api.get('/me')).body.hasPassword).toBe(true);
  });
});

describe('email verification', () => {
  test('accepts the code sent after sign-up', async () => {
    const account = await signUp(server);
    await server.runJobs();
    const code = findLatestCode(server.emails, account.email);

    const response = await account.api.post('/me/email/verify').send({ code });

    expect(response.body).toMatchObject({ isEmailVerified: true, hasPassword: true });
  });

  test('refuses a wrong code with a field message', async () => {
    const account = await signUp(server);
    await account.api.post('/me/email/request').expect(204);
    const code = createWrongCode(findLatestCode(server.emails, account.email));

    const response = await account.api.post('/me/email/verify').send({ code }).expect(400);

    expect(response.body.fields.code).toContain('isn’t right');
  });

  test('keeps a requested code valid when the sign-up email is delayed', async () => {
    const account = await signUp(server);
    await account.api.post('/me/email/request').expect(204);
    const code = findLatestCode(server.emails, account.email);
    await server.runJobs();

    const response = await account.api.post('/me/email/verify').send({ code });

    expect(response.body.isEmailVerified).toBe(true);
  });
});
