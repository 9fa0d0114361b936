import { describe, expect, test } from 'vitest';
import { prepareDatabase } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { withDatabase } from '../../src/database/connection.js';
import { createUser } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

test.each([
  'DATABASE_URL',
  'TOKEN_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'CONTACT_EMAIL',
  'MEDIA_DIRECTORY',
])('production configuration requires %s', name => {
  expect(() => parseConfig({})).toThrow(name);
});

test('a refused database login names the cause and the fix', async () => {
  const url = new URL(server.config.databaseUrl);
  url.username = 'missing_role';

  await expect(prepareDatabase(url.href)).rejects.toThrow(/missing_role.*DATABASE_URL/);
});

describe('after the database closes every connection', () => {
  const pollOptions = { timeout: 15_000, interval: 200 };

  function terminateConnections() {
    return withDatabase(server.config.databaseUrl, (_database, pool) =>
      pool.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                  WHERE datname = current_database() AND pid <> pg_backend_pid()`),
    );
  }

  test('requests succeed again', async () => {
    const user = await createUser(server);

    await terminateConnections();

    await expect.poll(async () => (await user.api.get('/me')).status, pollOptions).toBe(200);
  });

  test('events cross between instances again', async () => {
    const otherInstance = await server.startInstance({ environment: { LOG_LEVEL: 'silent' } });
    const user = await createUser(server);
    const socket = await connectSocket(server, user);

    await terminateConnections();

    await expect
      .poll(() => {
        otherInstance.realtime.emitToUser(user.id, 'changed', {});
        return socket.received.length;
      }, pollOptions)
      .toBeGreaterThan(0);
  });
});
