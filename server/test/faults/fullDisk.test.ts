import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { rateLimits } from '../../src/resources/auth/rateLimits.js';
import { createUser, findRow } from '../support/factories.js';
import { createImage, postPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/serverProcess.js';
import { useTestServer } from '../support/testServer.js';
import { saveWalk } from '../support/walkRequests.js';

const server = useTestServer();
const photo = await createImage(1600, 1600).jpeg().toBuffer();

/** Filling a real file system needs root. Under a file size limit, writes also fail part-way. */
function startWithFileSizeLimit() {
  const commandPrefix = ['sh', '-c', 'ulimit -f 4 && exec "$@"', 'sh'];
  return startServerProcess(server, { TSX_DISABLE_CACHE: '1' }, commandPrefix);
}

test('a partly written upload answers 503 and leaves nothing, while walks are still saved', async () => {
  const user = (await startWithFileSizeLimit()).connectUser(await createUser(server));
  const id = randomUUID();

  await postPhoto(user, photo, id).expect(503);

  expect(await findRow(server, 'media', id)).toBeUndefined();
  expect(await server.mediaStorage.listKeys(user.id)).toEqual([]);
  await saveWalk(user);
});

test('uploads resume when space is free, however often they were retried', async () => {
  let isFull = true;
  const write = (key, content) =>
    isFull
      ? Promise.reject(Object.assign(new Error('No space left'), { code: 'ENOSPC' }))
      : server.mediaStorage.write(key, content);
  const instance = await server.startInstance({
    mediaStorage: { ...server.mediaStorage, write },
    environment: { LOG_LEVEL: 'silent' },
  });
  const user = await createUser(instance);
  await postPhoto(user, photo).expect(503);
  const lastAllowedAttempt = rateLimits.dailyUploadsByUser.points - 1;
  await server.pool.query('UPDATE rate_limits SET points = $1', [lastAllowedAttempt]);
  await postPhoto(user, photo).expect(503);

  isFull = false;

  expect((await postPhoto(user, photo)).status).toBe(201);
});
