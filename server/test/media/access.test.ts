import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createBlock,
  createPost,
  createReview,
  createRoute,
  createUser,
  createWalk,
  hideRow,
  updateRow,
} from '../support/factories.js';
import { signPhotoUrl, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const DAY_MS = 24 * 60 * 60 * 1000;

const attachPhoto = {
  posts: (owner, photoId) => createPost(server, owner, { photoIds: [photoId] }),
  routes: (owner, photoId) => createRoute(server, owner, { photoIds: [photoId] }),
  async reviews(owner, photoId) {
    const route = await createRoute(server, await createUser(server));
    return createReview(server, owner, route, { photoIds: [photoId] });
  },
  async users(owner, photoId) {
    await updateRow(server, 'users', owner.id, { avatarPhotoId: photoId });
    return owner;
  },
};

async function createSharedPhoto(table = 'posts') {
  const owner = await createUser(server);
  const viewer = await createUser(server);
  const photoId = await uploadPhoto(owner);
  const row = await attachPhoto[table](owner, photoId);
  const url = signPhotoUrl(server, viewer, photoId);
  await server.api.get(url).expect(200);
  return { table, owner, viewer, photoId, row, url };
}

const getStatus = async url => (await server.api.get(url)).status;

describe.each(Object.keys(attachPhoto))('a photo on %s stops loading', table => {
  test.each([
    ['the row is hidden', ({ row }) => hideRow(server, table, row.id)],
    ['its owner is hidden', ({ owner }) => hideRow(server, 'users', owner.id)],
    ['the viewer is hidden', ({ viewer }) => hideRow(server, 'users', viewer.id)],
    ['the owner blocks the viewer', ({ owner, viewer }) => createBlock(server, owner, viewer)],
    ['the viewer blocks the owner', ({ owner, viewer }) => createBlock(server, viewer, owner)],
    [
      'its owner deletes their account',
      ({ owner }) => updateRow(server, 'users', owner.id, { deletionRequestedAt: new Date() }),
    ],
    [
      'it is detached',
      ({ row }) =>
        updateRow(
          server,
          table,
          row.id,
          table === 'users' ? { avatarPhotoId: null } : { photoIds: [] },
        ),
    ],
  ])('when %s', async (_description, endAccess) => {
    const photo = await createSharedPhoto(table);

    await endAccess(photo);

    expect(await getStatus(photo.url)).toBe(404);
  });
});

test('a photo stops loading when its post is deleted', async () => {
  const { row, url } = await createSharedPhoto('posts');

  await server.database.deleteFrom('posts').where('id', '=', row.id).execute();

  expect(await getStatus(url)).toBe(404);
});

test('a review’s photo stops loading when the route is hidden', async () => {
  const { row, url } = await createSharedPhoto('reviews');

  await hideRow(server, 'routes', row.routeId);

  expect(await getStatus(url)).toBe(404);
});

test('a public walk’s photo loads for its owner only', async () => {
  const owner = await createUser(server);
  const photoId = await uploadPhoto(owner);

  await createWalk(server, owner, { photoIds: [photoId], visibility: 'public' });

  expect(await getStatus(signPhotoUrl(server, owner, photoId))).toBe(200);
  expect(await getStatus(signPhotoUrl(server, await createUser(server), photoId))).toBe(404);
});

describe('a signed URL', () => {
  afterEach(() => vi.useRealTimers());

  test('is refused with another viewer’s ID', async () => {
    const { url, viewer, owner } = await createSharedPhoto();

    expect(await getStatus(url.replace(viewer.id, owner.id))).toBe(404);
  });

  test('is refused with an extended expiry', async () => {
    const { url } = await createSharedPhoto();

    expect(await getStatus(url.replace('expires=', 'expires=9'))).toBe(404);
  });

  test.each([
    [6, 200],
    [15, 404],
  ])('after %i days gives status %i', async (dayCount, expectedStatus) => {
    const { url } = await createSharedPhoto();

    vi.setSystemTime(Date.now() + dayCount * DAY_MS);

    expect(await getStatus(url)).toBe(expectedStatus);
  });

  test('is unchanged on the next day of its window', async () => {
    const { viewer, photoId } = await createSharedPhoto();
    vi.setSystemTime('2030-01-04');
    const firstUrl = signPhotoUrl(server, viewer, photoId);

    vi.setSystemTime('2030-01-05');

    expect(signPhotoUrl(server, viewer, photoId)).toBe(firstUrl);
  });
});
