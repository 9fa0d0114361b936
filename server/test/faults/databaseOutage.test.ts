import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createPost, createUser, findRow } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';
import { expectRetriesToComplete, getStatus, postCommentsUntilFault } from './commentLoad.js';
import { pauseWrites } from './pauseWrites.js';

const server = useTestServer();

async function startBehindProxy() {
  const proxy = await startDatabaseProxy(server.config.databaseUrl);
  const instance = await startServerProcess(server, { DATABASE_URL: proxy.url });
  return { proxy, instance, user: instance.connectUser(await createUser(server)) };
}

function waitForHealth(instance) {
  return expect.poll(() => getStatus(instance.api.get('/health'))).toBe(200);
}

test('answers 503 during an outage under load, and afterwards stores each write once', async () => {
  const { proxy, instance, user } = await startBehindProxy();
  const post = await createPost(server, user);

  const load = await postCommentsUntilFault(user, post, proxy.stop);
  proxy.restart();
  await waitForHealth(instance);

  expect(new Set(load.failures.map(({ status }) => status))).toEqual(new Set([503]));
  await expectRetriesToComplete(server, user, post, load);
});

test('keeps running when the outage interrupts a job', async () => {
  const { proxy, instance, user } = await startBehindProxy();
  const pause = await pauseWrites(server, 'users');
  await user.api.delete('/me').expect(204);
  await pause.waitForWrite();

  proxy.stop();
  await expect.poll(() => instance.logMessages).toContain('Job failed');
  await expect.poll(() => getStatus(instance.api.get('/health'))).toBe(503);
  await pause.resume();
  proxy.restart();

  await waitForHealth(instance);
});

test('runs new jobs after an outage', async () => {
  const { proxy, instance, user } = await startBehindProxy();
  proxy.stop();
  await instance.api.get('/health').expect(503);
  proxy.restart();
  await waitForHealth(instance);

  await user.api.delete('/me').expect(204);

  await expect.poll(() => findRow(server, 'users', user.id)).toBeUndefined();
});

test('delivers events from another instance to a socket that outlasted an outage', async () => {
  const { proxy, instance, user } = await startBehindProxy();
  const socket = await connectSocket(instance, user);

  proxy.stop();
  await expect.poll(() => instance.logMessages).toContain('Realtime operation failed');
  proxy.restart();

  await expect
    .poll(() => {
      server.realtime.emitToUser(user.id, 'changed', {});
      return socket.received.length;
    })
    .toBeGreaterThan(0);
});

test('exits cleanly on SIGTERM during an outage', async () => {
  const { proxy, instance } = await startBehindProxy();
  proxy.stop();

  expect(await instance.sendSignal('SIGTERM')).toBe(0);
});
