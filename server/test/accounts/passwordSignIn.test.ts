import { describe, expect, test } from 'vitest';
import {
  createEmailAddress,
  PASSWORD,
  postLogIn,
  postSignUp,
  signInWithCode,
  signUp,
} from '../support/accounts.js';
import { findRow, hideRow, updateRow } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('sign-up', () => {
  test('returns an access token that identifies the new user', async () => {
    const account = await signUp(server, { displayName: 'Priya' });

    const response = await account.api.get('/me');

    expect(response.body).toMatchObject({ id: account.id, displayName: 'Priya', units: 'km' });
  });

  test('stores an Argon2id hash of the password', async () => {
    const account = await signUp(server);

    expect((await findRow(server, 'users', account.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  test.each([
    ['email', 'maya at example', 'Enter a valid email address.'],
    ['email', 42, 'Enter a valid email address.'],
    ['password', 'short', 'Password needs at least 8 characters.'],
    ['displayName', ' M ', 'Display name needs at least 2 characters.'],
    ['displayName', 'M'.repeat(31), 'Display name can be up to 30 characters.'],
    ['displayName', undefined, 'Display name is required.'],
  ])('refuses %s %j with a field message', async (field, value, message) => {
    const response = await postSignUp(server, { [field]: value }).expect(400);

    expect(response.body).toEqual({ code: 'invalid_input', message, fields: { [field]: message } });
  });

  test('refuses a registered address in another case', async () => {
    const { email } = await signUp(server);

    const response = await postSignUp(server, { email: email.toUpperCase() }).expect(409);

    expect(response.body.code).toBe('email_taken');
  });

  test('creates one account from concurrent requests', async () => {
    const email = createEmailAddress();

    const responses = await Promise.all([1, 2, 3].map(() => postSignUp(server, { email })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('accepts the address of a deleted account that is not yet purged', async () => {
    const deleted = await signUp(server);
    await updateRow(server, 'users', deleted.id, { deletionRequestedAt: new Date() });

    const account = await signUp(server, { email: deleted.email });

    expect(account.id).not.toBe(deleted.id);
  });
});

describe('sign-in', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const account = await signUp(server);

    const response = await postLogIn(server, ` ${account.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(account.id);
  });

  test('accepts a password whose accents are composed differently', async () => {
    const { email } = await signUp(server, { password: 'caf\u00e9 latte' });

    const response = await postLogIn(server, email, 'cafe\u0301 latte');

    expect(response.status).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await signUp(server);

    const wrongPassword = await postLogIn(server, email, `${PASSWORD}!`).expect(401);
    const unknownAddress = await postLogIn(server, createEmailAddress()).expect(401);

    expect(wrongPassword.body).toEqual(unknownAddress.body);
  });

  test('tells a hidden user that the account is suspended', async () => {
    const account = await signUp(server);
    await hideRow(server, 'users', account.id);

    const response = await postLogIn(server, account.email).expect(403);

    expect(response.body.code).toBe('account_suspended');
  });
});

describe('rate limit', () => {
  async function failSignIn(email: string, attemptCount: number) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await postLogIn(server, email, 'wrong password').expect(401);
    }
  }

  test('refuses the eleventh attempt, also on another server instance', async () => {
    const { email } = await signUp(server);
    await failSignIn(email, 10);

    const response = await postLogIn(await server.startInstance(), email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('forgets failed attempts after a successful one', async () => {
    const { email } = await signUp(server);
    await failSignIn(email, 9);
    await postLogIn(server, email).expect(200);

    const response = await postLogIn(server, email);

    expect(response.status).toBe(200);
  });

  test('leaves code sign-in available', async () => {
    const { id, email } = await signUp(server);
    await failSignIn(email, 10);

    expect((await signInWithCode(server, email)).id).toBe(id);
  });
});
