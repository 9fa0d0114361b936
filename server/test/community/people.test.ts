import { beforeAll, describe, expect, test } from 'vitest';
import { createBlock, createFollow, createUser, hideRow } from '../support/factories.js';
import { listAllIds, listAllItems } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function createUsers(count) {
  return Promise.all(Array.from({ length: count }, () => createUser(server)));
}

const followUser = (user, followee) => user.api.post('/follows').send({ followeeId: followee.id });
const blockUser = (user, blocked) => user.api.post('/blocks').send({ blockedId: blocked.id });
const getProfile = async (viewer, user) => (await viewer.api.get(`/users/${user.id}`)).body;

describe('profiles', () => {
  test('a profile has only public fields', async () => {
    const user = await createUser(server, { bio: 'Hello', homeLat: 51.5, homeLng: -2.5 });

    expect(await getProfile(await createUser(server), user)).toEqual({
      id: user.id,
      displayName: 'Maya',
      avatarUrl: null,
      bio: 'Hello',
      isFollowed: false,
      isFollower: false,
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('counts leave out a hidden follower', async () => {
    const [user, follower] = await createUsers(2);
    await createFollow(server, follower, user);

    await hideRow(server, 'users', follower.id);

    expect((await getProfile(user, user)).followerCount).toBe(0);
  });
});

describe('follows', () => {
  test('following twice counts once', async () => {
    const [user, followee] = await createUsers(2);

    await followUser(user, followee).expect(204);
    await followUser(user, followee).expect(204);

    expect(await getProfile(user, followee)).toMatchObject({ isFollowed: true, followerCount: 1 });
  });

  test('unfollowing removes the follow', async () => {
    const [user, followee] = await createUsers(2);
    await createFollow(server, user, followee);

    await user.api.delete(`/follows/${followee.id}`).expect(204);

    expect(await listAllIds(user, `/users/${user.id}/following`)).toEqual([]);
  });

  test('refuses following oneself', async () => {
    const user = await createUser(server);

    expect((await followUser(user, user)).body.message).toBe('You can’t follow yourself.');
  });

  test('pages through every follower once', async () => {
    const [user, ...followers] = await createUsers(6);
    await Promise.all(followers.map(follower => createFollow(server, follower, user)));

    const ids = await listAllIds(user, `/users/${user.id}/followers`, { limit: 2 });

    expect(ids.sort()).toEqual(followers.map(({ id }) => id).sort());
  });
});

describe('blocks', () => {
  test('blocking removes follows in both directions', async () => {
    const [user, other] = await createUsers(2);
    await createFollow(server, user, other);
    await createFollow(server, other, user);

    await blockUser(user, other).expect(204);

    expect(await getProfile(user, user)).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  test('a blocked user cannot follow the blocker', async () => {
    const [user, other] = await createUsers(2);
    await createBlock(server, user, other);

    expect((await followUser(other, user)).status).toBe(404);
  });

  test('no follow survives a simultaneous block', async () => {
    const [user, ...others] = await createUsers(16);

    await Promise.all(others.flatMap(other => [blockUser(user, other), followUser(other, user)]));

    expect((await getProfile(user, user)).followerCount).toBe(0);
  });

  test('lists the users whom the viewer blocked, and not those who blocked the viewer', async () => {
    const [user, blocked, blocker] = await createUsers(3);
    await createBlock(server, user, blocked);
    await createBlock(server, blocker, user);

    expect(await listAllIds(user, '/blocks')).toEqual([blocked.id]);
  });

  test('unblocking shows the profile again', async () => {
    const [user, other] = await createUsers(2);
    await createBlock(server, user, other);

    await user.api.delete(`/blocks/${other.id}`).expect(204);

    expect((await getProfile(user, other)).id).toBe(other.id);
  });

  test('the blocked user cannot lift the block', async () => {
    const [user, other] = await createUsers(2);
    await createBlock(server, user, other);

    await other.api.delete(`/blocks/${user.id}`);

    expect((await getProfile(other, user)).code).toBe('not_found');
  });

  test('refuses blocking oneself', async () => {
    const user = await createUser(server);

    expect((await blockUser(user, user)).body.message).toBe('You can’t block yourself.');
  });
});

describe('search', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await createUser(server, { displayName: 'Zoe the viewer' });
    for (const displayName of ['Zoë Ng', 'Anna Zoeller', 'Zoey', '100% Dad']) {
      await createUser(server, { displayName });
    }
    await createBlock(server, await createUser(server, { displayName: 'Zoe blocker' }), viewer);
  });

  async function searchNames(q) {
    return (await listAllItems(viewer, '/users', { q, limit: 1 })).map(user => user.displayName);
  }

  test('ignores case, accents and extra spaces', async () => {
    expect(await searchNames('  ZOE   ng ')).toEqual(['Zoë Ng']);
  });

  test('puts names that start with the text first', async () => {
    expect((await searchNames('zoe')).indexOf('Anna Zoeller')).toBe(2);
  });

  test('matches short text at the start of a name, without the viewer or a blocker', async () => {
    expect((await searchNames('zo')).sort()).toEqual(['Zoey', 'Zoë Ng']);
  });

  test.each([
    ['00%', ['100% Dad']],
    ['%', []],
    ['___', []],
  ])('treats %s as text', async (q, expectedNames) => {
    expect(await searchNames(q)).toEqual(expectedNames);
  });

  test('does not search email addresses', async () => {
    expect(await searchNames('example.org')).toEqual([]);
  });
});
