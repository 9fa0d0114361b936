import { randomUUID } from 'node:crypto';
import { createClient, type TestServer } from './testServer.js';

export const PASSWORD = 'correct horse';

export function createEmailAddress() {
  return `${randomUUID()}@example.org`;
}

export function postSignUp(server: TestServer, overrides = {}) {
  const body = { email: createEmailAddress(), password: PASSWORD, displayName: 'Maya' };
  return server.api.post('/auth/signup').send({ ...body, ...overrides });
}

export function postLogIn(server: TestServer, email: string, password = PASSWORD) {
  return server.api.post('/auth/login').send({ email, password });
}

function toAccount(server: TestServer, { user, accessToken, refreshToken }) {
  return { ...user, accessToken, refreshToken, api: createClient(server.url, accessToken) };
}

/** Registers through the API, so the account has a password and an unverified email. */
export async function signUp(server: TestServer, overrides = {}) {
  return toAccount(server, (await postSignUp(server, overrides).expect(201)).body);
}

export function findLatestCode(emails: TestServer['emails'], address: string) {
  return emails.findLast(({ to }) => to === address).text.match(/\d{6}/)[0];
}

export async function requestCode(server: TestServer, email: string) {
  await server.api.post('/auth/code/request').send({ email }).expect(204);
  return findLatestCode(server.emails, email);
}

export function postCode(server: TestServer, email: string, code: string, displayName?: string) {
  return server.api.post('/auth/code/verify').send({ email, code, displayName });
}

export async function signInWithCode(server: TestServer, email: string) {
  const response = await postCode(server, email, await requestCode(server, email)).expect(200);
  return toAccount(server, response.body);
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
