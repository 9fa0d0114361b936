import { expect, test } from 'vitest';
import { sendVerificationCodeJob } from '../../src/resources/auth/jobs.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function enqueueVerification(database = server.database) {
  const user = await createUser(server, { emailVerifiedAt: null });
  await server.jobQueue.enqueue(database, sendVerificationCodeJob, { userId: user.id });
  return user;
}

const listRecipients = () => server.emails.map(({ to }) => to);

test('drops a job whose transaction rolls back', async () => {
  const transaction = await server.database.startTransaction().execute();
  await enqueueVerification(transaction);
  await transaction.rollback().execute();

  await server.runJobs();

  expect(listRecipients()).toEqual([]);
});

test('keeps no payload of a finished job', async () => {
  await enqueueVerification();

  await server.runJobs();

  const { rows } = await server.pool.query('SELECT data FROM pgboss.job');
  expect(rows).toEqual([]);
});

test('refuses a job that is not listed', async () => {
  const unlistedJob = { ...sendVerificationCodeJob, name: 'unlisted' };

  await expect(server.jobQueue.enqueue(server.database, unlistedJob, {})).rejects.toThrow(
    'not listed',
  );
});

test('a worker retries a failed job without repeating the rest of its batch', async () => {
  const failingUser = await enqueueVerification();
  const otherUser = await enqueueVerification();
  let hasFailed = false;
  async function send(email) {
    if (email.to === failingUser.email && !hasFailed) {
      hasFailed = true;
      throw new Error('SMTP is down');
    }
    await server.mailer.send(email);
  }
  const worker = await server.startInstance({
    mailer: { send },
    environment: { LOG_LEVEL: 'silent' },
  });

  await worker.jobQueue.startWorkers(worker);

  await expect
    .poll(
      async () => {
        await server.pool.query('UPDATE pgboss.job SET start_after = now()');
        return listRecipients();
      },
      { timeout: 15_000 },
    )
    .toEqual([otherUser.email, failingUser.email]);
});
