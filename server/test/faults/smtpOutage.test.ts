import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { rateLimits } from '../../src/resources/auth/rateLimits.js';
import { createEmailAddress, signUp } from '../support/accounts.js';
import { startServerProcess } from '../support/serverProcess.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function startWithSmtpDown() {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  inbox.isAvailable = false;
  return { inbox, instance: await startServerProcess(server, { SMTP_URL: inbox.url }) };
}

test('a worker sends the email of a sign-up once SMTP recovers', async () => {
  const { inbox, instance } = await startWithSmtpDown();
  const { email } = await signUp(instance);
  await expect.poll(() => instance.logMessages).toContain('Job failed');

  inbox.isAvailable = true;

  await expect
    .poll(async () => {
      await server.pool.query('UPDATE pgboss.job SET start_after = now()');
      return inbox.emails.map(({ to }) => to);
    })
    .toEqual([email]);
});

test('codes that could not be sent do not count against the rate limit', async () => {
  const { inbox, instance } = await startWithSmtpDown();
  const email = createEmailAddress();
  const requestCode = () => instance.api.post('/auth/code/request').send({ email });
  for (let attempt = 0; attempt < rateLimits.codeRequestsByEmail.points; attempt++) {
    await requestCode().expect(503);
  }

  inbox.isAvailable = true;

  expect((await requestCode()).status).toBe(204);
});
