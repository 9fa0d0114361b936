import { expect, test, vi } from 'vitest';
import {
  createBlock,
  createComment,
  createEvent,
  createFollow,
  createPost,
  createReview,
  createRoute,
  createUser,
  createWalk,
  findRow,
  insertRow,
} from '../support/factories.js';
import { signPhotoUrl, uploadPhoto } from '../support/photos.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** A user with a row in every table that can refer to one. */
async function createActiveMember() {
  const [member, other] = [await createUser(server), await createUser(server)];
  const photoIds = [await uploadPhoto(member)];
  const walk = await createWalk(server, member, { photoIds });
  const route = await createRoute(server, member, { photoIds, sourceWalkId: walk.id });
  const otherRoute = await createRoute(server, other);
  const otherPost = await createPost(server, other);
  const otherEvent = await createEvent(server, other);
  const hostedEvent = await createEvent(server, member);
  const post = await createPost(server, member, { photoIds });
  await createReview(server, member, otherRoute, { photoIds, rating: 5 });
  await createComment(server, member, otherPost);
  await createFollow(server, member, other);
  await createFollow(server, other, member);
  await createBlock(server, member, await createUser(server));
  await insertRow(server, 'likes', { postId: otherPost.id, userId: member.id });
  await insertRow(server, 'favourites', { routeId: otherRoute.id, userId: member.id });
  await insertRow(server, 'attendance', { eventId: otherEvent.id, userId: member.id });
  await insertRow(server, 'attendance', { eventId: hostedEvent.id, userId: other.id });
  const report = { targetType: 'user', reason: 'Spam' };
  await insertRow(server, 'reports', { ...report, reporterId: other.id, targetId: member.id });
  await insertRow(server, 'reports', { ...report, reporterId: member.id, targetId: other.id });
  await member.api.patch('/me').send({ avatarPhotoId: photoIds[0] }).expect(200);
  await server.api.post('/auth/code/request').send({ email: member.email });
  return { member, other, photoIds, route, post, otherRoute, otherPost };
}

async function createDeletedMember() {
  const content = await createActiveMember();
  await content.member.api.delete('/me').expect(204);
  return content;
}

async function listTablesContaining(text: string) {
  const { rows: tables } = await server.pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'pgboss')`);
  const tableNames = [];
  for (const { name } of tables) {
    const query = `SELECT FROM ${name} AS entry WHERE strpos(entry::text, $1) > 0`;
    if ((await server.pool.query(query, [text])).rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

test('refuses the access token at once', async () => {
  const { member } = await createDeletedMember();
  expect((await member.api.get('/me')).status).toBe(401);
});

test('refuses the refresh token at once', async () => {
  const { refreshToken } = (await createDeletedMember()).member;
  expect((await server.api.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
});

test('disconnects the user’s sockets', async () => {
  const member = await createUser(server);
  const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');
  await member.api.delete('/me');
  expect(await disconnection).toBe('io server disconnect');
});

test('removes posts from view before the purge', async () => {
  const { other, post } = await createDeletedMember();
  expect((await other.api.get(`/posts/${post.id}`)).status).toBe(404);
});

test('stops serving photos before the purge', async () => {
  const { other, photoIds } = await createDeletedMember();
  expect((await server.api.get(signPhotoUrl(server, other, photoIds[0]))).status).toBe(404);
});

test('corrects like and comment counts before the purge', async () => {
  const { other, otherPost } = await createDeletedMember();
  const { body } = await other.api.get(`/posts/${otherPost.id}`);
  expect(body).toMatchObject({ likeCount: 0, commentCount: 0 });
});

test('lets the email register again before the purge', async () => {
  const { email } = (await createDeletedMember()).member;
  const signUp = { email, password: 'another password', displayName: 'Maya' };
  expect((await server.api.post('/auth/signup').send(signUp)).status).toBe(201);
});

test('keeps a route without its owner or photos', async () => {
  const { other, route } = await createDeletedMember();
  await server.runJobs();
  const { body } = await other.api.get(`/routes/${route.id}`);
  expect(body).toMatchObject({ name: route.name, owner: null, photoUrls: [] });
});

test('keeps a review without its author or photos', async () => {
  const { other, otherRoute } = await createDeletedMember();
  await server.runJobs();
  const { body } = await other.api.get(`/routes/${otherRoute.id}/reviews`);
  expect(body.items).toMatchObject([{ rating: 5, author: null, photoUrls: [] }]);
});

test.each(['id', 'email'])('leaves the user’s %s in no table after the purge', async field => {
  const { member } = await createActiveMember();
  expect(await listTablesContaining(member[field])).toContain('public.users');

  await member.api.delete('/me');
  await server.runJobs();

  expect(await listTablesContaining(member[field])).toEqual([]);
});

test('leaves no media file after the purge', async () => {
  const { member } = await createDeletedMember();
  await server.runJobs();
  expect(await server.mediaStorage.listDirectories()).not.toContain(member.id);
});

test('completes a purge whose first attempt failed', async () => {
  await server.runJobs();
  const { member } = await createDeletedMember();
  vi.spyOn(server.mediaStorage, 'delete').mockRejectedValueOnce(new Error('EIO'));
  vi.spyOn(server.logger, 'error').mockReturnValueOnce();
  await server.runJobs();
  expect(await findRow(server, 'users', member.id)).toBeDefined();

  await server.runJobs();

  expect(await findRow(server, 'users', member.id)).toBeUndefined();
});
