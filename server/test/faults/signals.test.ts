import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import { describe, expect, test } from 'vitest';
import { createPhoto, createPost, createUser, findRow } from '../support/factories.js';
import { createImage, postPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';
import { buildWalkInput } from '../support/walkRequests.js';
import {
  expectRetriesToComplete,
  expectStoredComments,
  getStatus,
  postComment,
  postCommentsUntilFault,
} from './commentLoad.js';
import { pauseWrites } from './pauseWrites.js';

// Retries go to this instance, as they would go to a restarted or surviving process.
const server = useTestServer();

/** Kills a new process while `sendRequest` is writing to `table`. */
async function killDuringWrite(user, table, stage, sendRequest) {
  const instance = await startServerProcess(server);
  const pause = await pauseWrites(server, table, stage);
  const response = sendRequest(instance.connectUser(user));
  await pause.waitForWrite();
  await instance.sendSignal('SIGKILL');
  await pause.resume();
  await response;
}

describe('SIGKILL', () => {
  test('under load loses no acknowledged write, and retries duplicate none', async () => {
    const instance = await startServerProcess(server);
    const user = await createUser(server);
    const post = await createPost(server, user);

    const load = await postCommentsUntilFault(instance.connectUser(user), post, () =>
      instance.sendSignal('SIGKILL'),
    );

    await expectRetriesToComplete(server, user, post, load);
  });

  describe.each(['statement', 'commit'])('during the %s', stage => {
    test('of a walk leaves one walk after the retry', async () => {
      const user = await createUser(server);
      const walk = buildWalkInput();
      const postWalk = ({ api }) => getStatus(api.post('/walks').send(walk));

      await killDuringWrite(user, 'walks', stage, postWalk);

      expect(await postWalk(user)).toBe(201);
      expect((await user.api.get('/walks')).body.items).toMatchObject([
        { id: walk.id, polyline: walk.polyline },
      ]);
    });

    test('of an upload leaves one complete photo after the retry', async () => {
      const user = await createUser(server);
      const [id, content] = [randomUUID(), await createImage().jpeg().toBuffer()];
      const upload = client => getStatus(postPhoto(client, content, id));

      await killDuringWrite(user, 'media', stage, upload);

      expect(await upload(user)).toBe(201);
      expect((await server.mediaStorage.listKeys(user.id)).toSorted()).toEqual([
        `${user.id}/${id}-full.jpg`,
        `${user.id}/${id}-thumbnail.jpg`,
      ]);
    });
  });

  test('during a job leaves it to be retried once it expires', async () => {
    const user = await createUser(server);
    await createPhoto(server, user);
    await killDuringWrite(user, 'media', 'statement', ({ api }) => getStatus(api.delete('/me')));

    // Every instance runs this maintenance on a timer, which is too slow to wait for.
    await server.pool.query(`UPDATE pgboss.job SET started_on = now() - expire_in * 2`);
    const executeSql = (text, values) => server.pool.query(text, values);
    await new PgBoss({ db: { executeSql } }).maintain();
    await server.runJobs();

    expect(await findRow(server, 'users', user.id)).toBeUndefined();
  });
});

describe('SIGTERM', () => {
  test('under load answers every write that it stored, then exits with 0', async () => {
    const instance = await startServerProcess(server);
    const user = instance.connectUser(await createUser(server));
    const post = await createPost(server, user);

    const load = await postCommentsUntilFault(user, post, async () =>
      expect(await instance.sendSignal('SIGTERM')).toBe(0),
    );

    expect(load.failures.filter(({ status }) => status !== null)).toEqual([]);
    await expectStoredComments(server, post, load.acknowledgedIds);
  });

  test('refuses new connections and completes a request in progress', async () => {
    const instance = await startServerProcess(server);
    const user = instance.connectUser(await createUser(server));
    const pause = await pauseWrites(server, 'comments');
    const status = postComment(user, await createPost(server, user), randomUUID());
    await pause.waitForWrite();

    instance.sendSignal('SIGTERM');
    await expect.poll(() => getStatus(instance.api.head('/health'))).toBeNull();
    await pause.resume();

    expect(await status).toBe(201);
  });

  test('closes sockets in a way that makes clients reconnect', async () => {
    const instance = await startServerProcess(server);
    const socket = await connectSocket(instance, await createUser(server));
    const disconnectReason = waitForEvent(socket, 'disconnect');

    await instance.sendSignal('SIGTERM');

    expect(await disconnectReason).toBe('transport close');
  });
});
