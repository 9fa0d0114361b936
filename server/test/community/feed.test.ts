import { describe, expect, test } from 'vitest';
import { createBlock, createFollow, createPost, createUser } from '../support/factories.js';
import { listAllIds } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createFollowee(viewer) {
  const followee = await createUser(server);
  await createFollow(server, viewer, followee);
  return followee;
}

function listNewestFirst(posts) {
  const getSortKey = post => post.createdAt.toISOString() + post.id;
  return posts.sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1)).map(post => post.id);
}

describe('the Following feed', () => {
  test('has the posts of followed users and the viewer, and no others', async () => {
    const viewer = await createUser(server);
    const followedPost = await createPost(server, await createFollowee(viewer));
    const ownPost = await createPost(server, viewer);
    await createPost(server, await createUser(server));

    const ids = await listAllIds(viewer, '/feed', { tab: 'following' });

    expect(ids).toEqual(listNewestFirst([followedPost, ownPost]));
  });

  test.each([1, 3, 50])('merges uneven authors with tied times in pages of %i', async limit => {
    const viewer = await createUser(server);
    const posts = [];
    for (const postCount of [9, 1, 0, 4, 2, 1, 6]) {
      const author = await createFollowee(viewer);
      for (let index = 0; index < postCount; index++) {
        const createdAt = new Date(Date.UTC(2026, 0, 1 + ((posts.length * 7) % 5)));
        posts.push(await createPost(server, author, { createdAt }));
      }
    }

    const ids = await listAllIds(viewer, '/feed', { tab: 'following', limit });

    expect(ids).toEqual(listNewestFirst(posts));
  });

  test('fills a page when newer posts by strangers separate the followed posts', async () => {
    const viewer = await createUser(server);
    const [author, stranger] = [await createFollowee(viewer), await createUser(server)];
    const oldPost = await createPost(server, author, { createdAt: new Date('2026-01-01') });
    await Promise.all(Array.from({ length: 30 }, () => createPost(server, stranger)));
    const newPost = await createPost(server, author);

    const { body } = await viewer.api.get('/feed').query({ tab: 'following', limit: 2 });

    expect(body.items.map(post => post.id)).toEqual([newPost.id, oldPost.id]);
  });

  test('continues past a page’s worth of hidden posts', async () => {
    const viewer = await createUser(server);
    const author = await createFollowee(viewer);
    const post = await createPost(server, author, { createdAt: new Date('2026-01-01') });
    await Promise.all([1, 2, 3].map(() => createPost(server, author, { hidden: true })));

    expect(await listAllIds(viewer, '/feed', { tab: 'following', limit: 1 })).toEqual([post.id]);
  });
});

describe('the Nearby feed', () => {
  const listNearbyIds = (viewer, centre) =>
    listAllIds(viewer, '/feed', { tab: 'nearby', ...centre });

  test.each([
    ['London, across the meridian', { lat: 51.5, lng: -0.1 }],
    ['Shetland', { lat: 60.3, lng: -1.3 }],
    ['Fiji, across the antimeridian', { lat: -16.8, lng: 179.95 }],
  ])('has posts 18 km away and none 32 km away in %s', async (_name, centre) => {
    const viewer = await createUser(server);
    const createPostAt = (northKm, eastKm) => {
      const lng = centre.lng + eastKm / 111.2 / Math.cos((centre.lat * Math.PI) / 180);
      const position = { lat: centre.lat + northKm / 111.2, lng: ((lng + 540) % 360) - 180 };
      return createPost(server, viewer, position);
    };
    const nearPosts = [await createPostAt(18, 0), await createPostAt(0, 18)];
    await createPostAt(-32, 0);
    await createPostAt(0, 32);

    expect(await listNearbyIds(viewer, centre)).toEqual(listNewestFirst(nearPosts));
  });

  test('leaves out a user who has blocked the viewer', async () => {
    const centre = { lat: 55.9, lng: -3.2 };
    const [viewer, author] = [await createUser(server), await createUser(server)];
    await createPost(server, author, centre);
    await createBlock(server, author, viewer);

    expect(await listNearbyIds(viewer, centre)).toEqual([]);
  });

  test('answers at the pole', async () => {
    expect(await listNearbyIds(await createUser(server), { lat: 90, lng: 180 })).toEqual([]);
  });

  test('refuses a request without a position', async () => {
    const viewer = await createUser(server);

    expect((await viewer.api.get('/feed?tab=nearby')).status).toBe(400);
  });
});

test('a profile lists only that user’s posts', async () => {
  const [viewer, author] = [await createUser(server), await createUser(server)];
  const post = await createPost(server, author);
  await createPost(server, viewer);

  expect(await listAllIds(viewer, `/users/${author.id}/posts`)).toEqual([post.id]);
});
