import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, prepareDatabase } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { withDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { startServer } from '../../src/server.js';
import { createUser } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { createClient, useTestServer } from '../support/testServer.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

test.each(['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIRECTORY'])(
  'production configuration requires %s',
  name => {
    expect(() => parseConfig({})).toThrow(name);
  },
);

test('a refused database login names the cause and the fix', async () => {
  const url = new URL(server.config.databaseUrl);
  url.username = 'missing_role';

  await expect(prepareDatabase(url.href)).rejects.toThrow(/missing_role.*DATABASE_URL/);
});

test('two concurrent migration runs apply each migration once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await withDatabase(databaseUrl, (_database, pool) =>
    pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public'),
  );

  const runs = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(runs.filter(names => names.length > 0)).toHaveLength(1);
});

test('stopping completes a request in progress', async () => {
  let stopping;
  async function send() {
    stopping = instance.stop();
    await expect
      .poll(() =>
        api
          .head('/health')
          .ok(() => true)
          .catch(() => 'closed'),
      )
      .toBe('closed');
  }
  const instance = await startServer(server.config, { mailer: { send } });
  const api = createClient(`http://127.0.0.1:${instance.port}`);

  const response = await api.post('/auth/code/request').send({ email: 'maya@example.org' });

  await stopping;
  expect(response.status).toBe(204);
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
