import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { deleteOrphanedMediaJob } from '../../src/resources/media/jobs.js';
import { deleteUserMedia } from '../../src/resources/media/service.js';
import { createUser, createWalk, findRow, updateRow } from '../support/factories.js';
import { uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const longAgo = new Date('2020-01-01');

const listFiles = user => server.mediaStorage.listKeys(user.id);
const runCleanup = () => deleteOrphanedMediaJob.run(server, {});

async function backdateFiles(user) {
  for (const key of await listFiles(user)) {
    await utimes(join(server.config.mediaDirectory, key), longAgo, longAgo);
  }
}

async function uploadOldPhoto(user) {
  const photoId = await uploadPhoto(user);
  await updateRow(server, 'media', photoId, { createdAt: longAgo });
  await backdateFiles(user);
  return photoId;
}

test('deletes an old photo that was never attached', async () => {
  const user = await createUser(server);
  const photoId = await uploadOldPhoto(user);

  await runCleanup();

  expect(await findRow(server, 'media', photoId)).toBeUndefined();
  expect(await listFiles(user)).toEqual([]);
});

test('keeps a recent photo that is not attached yet', async () => {
  const user = await createUser(server);
  await uploadPhoto(user);

  await runCleanup();

  expect(await listFiles(user)).toHaveLength(2);
});

test.each([
  ['a walk', (user, photoId) => createWalk(server, user, { photoIds: [photoId] })],
  ['a profile', (user, avatarPhotoId) => updateRow(server, 'users', user.id, { avatarPhotoId })],
])('keeps an old photo attached to %s', async (_description, attachPhoto) => {
  const user = await createUser(server);
  await attachPhoto(user, await uploadOldPhoto(user));

  await runCleanup();

  expect(await listFiles(user)).toHaveLength(2);
});

test('deletes an old file without a row, and keeps a recent one', async () => {
  const user = await createUser(server);
  await server.mediaStorage.write(`${user.id}/old.tmp`, Buffer.from('partial'));
  await backdateFiles(user);
  await server.mediaStorage.write(`${user.id}/recent.tmp`, Buffer.from('partial'));

  await runCleanup();

  expect(await listFiles(user)).toEqual([`${user.id}/recent.tmp`]);
});

test('deleteUserMedia removes the user’s directory', async () => {
  const user = await createUser(server);
  await createWalk(server, user, { photoIds: [await uploadPhoto(user)] });

  await deleteUserMedia(server, user.id);

  expect(await server.mediaStorage.listDirectories()).not.toContain(user.id);
});
