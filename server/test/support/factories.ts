/** Each factory inserts a valid row directly and returns it. `overrides` are camelCase columns. */
import { randomUUID } from 'node:crypto';
import { encodeTrack } from '../../src/geometry/track.js';
import { createSession } from '../../src/resources/auth/sessions.js';
import { createClient, type TestServer } from './testServer.js';

export const origin = { lat: 51.45, lng: -2.6 };
const METRES_PER_DEGREE = 111_195;
const HOUR_MS = 60 * 60 * 1000;

/** One segment heading north from `start`, with a point every 10 m. */
export function createStraightTrack(distanceM = 2000, start = origin) {
  return [
    Array.from({ length: distanceM / 10 + 1 }, (_, index) => ({
      lat: start.lat + (index * 10) / METRES_PER_DEGREE,
      lng: start.lng,
    })),
  ];
}

export function insertRow(server: TestServer, table, values) {
  return server.database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateRow(server: TestServer, table, id, changes) {
  return server.database.updateTable(table).set(changes).where('id', '=', id).execute();
}

export function findRow(server: TestServer, table, id) {
  return server.database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
}

/** What a moderator does in the database console. */
export function hideRow(server: TestServer, table, id) {
  return updateRow(server, table, id, { hidden: true });
}

/** A verified, signed-in user. `user.api` sends their access token. */
export async function createUser(server: TestServer, overrides = {}) {
  const user = await insertRow(server, 'users', {
    email: `${randomUUID()}@example.org`,
    emailVerifiedAt: new Date(),
    displayName: 'Maya',
    // Fixed, so that privacy zones are the same in every run.
    maskSecret: '00000000-0000-4000-8000-000000000001',
    ...overrides,
  });
  const { database, config, url } = server;
  const { accessToken, refreshToken } = await createSession(database, config, user.id, 'password');
  return { ...user, accessToken, refreshToken, api: createClient(url, accessToken) };
}

export function createBlock(server: TestServer, blocker, blocked) {
  return insertRow(server, 'blocks', { blockerId: blocker.id, blockedId: blocked.id });
}

export function createFollow(server: TestServer, follower, followee) {
  return insertRow(server, 'follows', { followerId: follower.id, followeeId: followee.id });
}

/** A media row without files, enough to attach. */
export function createPhoto(server: TestServer, owner, overrides = {}) {
  const values = { id: randomUUID(), ownerId: owner.id, width: 4, height: 3 };
  return insertRow(server, 'media', { ...values, ...overrides });
}

export function createWalk(server: TestServer, owner, overrides = {}) {
  return insertRow(server, 'walks', {
    id: randomUUID(),
    ownerId: owner.id,
    title: 'Morning walk',
    startedAt: new Date(Date.now() - HOUR_MS),
    endedAt: new Date(),
    movingSeconds: 1800,
    distanceM: 2000,
    ...encodeTrack(createStraightTrack()),
    ...overrides,
  });
}

export function createRoute(server: TestServer, owner, overrides = {}) {
  return insertRow(server, 'routes', {
    id: randomUUID(),
    ownerId: owner.id,
    name: 'Harbour path',
    areaName: 'Bristol',
    ...encodeTrack(createStraightTrack()),
    startLat: origin.lat,
    startLng: origin.lng,
    distanceM: 2000,
    difficulty: 'easy',
    surface: 'paved',
    buggyFriendly: true,
    stepFree: true,
    ...overrides,
  });
}

export function createReview(server: TestServer, author, route, overrides = {}) {
  const values = { authorId: author.id, routeId: route.id, rating: 4 };
  return insertRow(server, 'reviews', { ...values, ...overrides });
}

export function createPost(server: TestServer, author, overrides = {}) {
  const values = { id: randomUUID(), authorId: author.id, caption: 'Ducks!', ...origin };
  return insertRow(server, 'posts', { ...values, ...overrides });
}

export function createComment(server: TestServer, author, post, overrides = {}) {
  const values = { id: randomUUID(), authorId: author.id, postId: post.id, text: 'Lovely' };
  return insertRow(server, 'comments', { ...values, ...overrides });
}

export function createEvent(server: TestServer, host, overrides = {}) {
  return insertRow(server, 'events', {
    id: randomUUID(),
    hostId: host.id,
    title: 'Buggy stroll',
    startsAt: new Date(Date.now() + 24 * HOUR_MS),
    durationMin: 60,
    meetLat: origin.lat,
    meetLng: origin.lng,
    meetLabel: 'Park gate',
    ...overrides,
  });
}
