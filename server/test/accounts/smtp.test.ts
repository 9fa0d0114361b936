import { afterAll, beforeEach, expect, test } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createEmailAddress, findLatestCode, postCode, signUp } from '../support/accounts.js';
import { useTestServer } from '../support/testServer.js';

const inbox = await startSmtpInbox();
const server = useTestServer({
  mailer: undefined,
  environment: { SMTP_URL: inbox.url, LOG_LEVEL: 'silent' },
});

beforeEach(() => {
  inbox.isAvailable = true;
});
afterAll(() => inbox.close());

test('delivers a working sign-in code over SMTP', async () => {
  const email = createEmailAddress();
  await server.api.post('/auth/code/request').send({ email });

  const response = await postCode(server, email, findLatestCode(inbox.emails, email), 'Tom');

  expect(response.status).toBe(200);
});

test('says that no code is coming while SMTP is down', async () => {
  inbox.isAvailable = false;

  const response = await server.api
    .post('/auth/code/request')
    .send({ email: createEmailAddress() });

  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

test('sends one verification email after SMTP recovers', async () => {
  inbox.isAvailable = false;
  const { email } = await signUp(server);
  await server.runJobs();

  inbox.isAvailable = true;
  await server.runJobs();
  await server.runJobs();

  expect(inbox.emails.filter(({ to }) => to === email)).toHaveLength(1);
});
