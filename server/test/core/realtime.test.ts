import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { describe, expect, test } from 'vitest';
import {
  createBlock,
  createEvent,
  createPost,
  createUser,
  hideRow,
  updateRow,
} from '../support/factories.js';
import { connectSocket, flushEvents, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const payload = { count: 1 };

async function subscribeToPost() {
  const author = await createUser(server);
  const viewer = await createUser(server);
  const post = await createPost(server, author);
  const socket = await connectSocket(server, viewer);
  const topic = `post:${post.id}` as const;
  expect(await socket.emitWithAck('subscribe', topic)).toEqual({ isSubscribed: true });
  return { author, viewer, post, socket, topic };
}

describe('connection', () => {
  test.each(['not-a-token', undefined, { token: 1 }])('refuses token %j', async accessToken => {
    await expect(connectSocket(server, { accessToken })).rejects.toThrow('unauthorized');
  });

  test.each([
    ['sign-out', ({ refreshToken }) => server.api.post('/auth/logout').send({ refreshToken })],
    ['hiding', ({ id }) => hideRow(server, 'users', id)],
    ['deletion', ({ id }) => updateRow(server, 'users', id, { deletionRequestedAt: new Date() })],
  ])('ends without another event after %s', async (_description, endAccess) => {
    const { viewer, socket, topic } = await subscribeToPost();
    const disconnection = waitForEvent(socket, 'disconnect');

    await endAccess(viewer);
    server.realtime.emitToTopic(topic, 'changed', payload);

    expect(await disconnection).toBe('io server disconnect');
    expect(socket.received).toEqual([]);
  });

  test('ends when its token expires', async () => {
    const claims = jwt.decode((await createUser(server)).accessToken);
    const exp = Math.ceil(Date.now() / 1000) + 2;
    const accessToken = jwt.sign({ ...claims, exp }, server.config.tokenSecret);

    const socket = await connectSocket(server, { accessToken });

    expect(await waitForEvent(socket, 'disconnect')).toBe('io server disconnect');
  });
});

describe('subscription', () => {
  test.each([42, null, 'post:1', `walk:${randomUUID()}`, `post:${randomUUID()}`])(
    'is refused for the unknown topic number %#',
    async topic => {
      const socket = await connectSocket(server, await createUser(server));

      expect(await socket.emitWithAck('subscribe', topic)).toEqual({ isSubscribed: false });
    },
  );

  test('is refused for another user’s topic', async () => {
    const socket = await connectSocket(server, await createUser(server));
    const topic = `user:${(await createUser(server)).id}`;

    expect(await socket.emitWithAck('subscribe', topic)).toEqual({ isSubscribed: false });
  });

  test('is refused for a hidden event', async () => {
    const event = await createEvent(server, await createUser(server), { hidden: true });
    const socket = await connectSocket(server, await createUser(server));

    const acknowledgement = await socket.emitWithAck('subscribe', `event:${event.id}`);

    expect(acknowledgement).toEqual({ isSubscribed: false });
  });
});

describe('delivery', () => {
  test('reaches a subscriber once', async () => {
    const { viewer, socket, topic } = await subscribeToPost();

    server.realtime.emitToTopic(topic, 'changed', payload);

    expect(await flushEvents(server, viewer, socket)).toEqual([['changed', payload]]);
  });

  test.each([
    ['the post is hidden', ({ post }) => hideRow(server, 'posts', post.id)],
    ['the author blocks the viewer', ({ author, viewer }) => createBlock(server, author, viewer)],
    [
      'unsubscribing',
      // The acknowledged message shows that the server has handled the one before it.
      ({ socket, topic }) => socket.emit('unsubscribe', topic).emitWithAck('subscribe', null),
    ],
  ])('stops after %s', async (_description, endAccess) => {
    const subscription = await subscribeToPost();
    await endAccess(subscription);

    server.realtime.emitToTopic(subscription.topic, 'changed', payload);

    expect(await flushEvents(server, subscription.viewer, subscription.socket)).toEqual([]);
  });

  test('skips a subscriber who blocked the actor', async () => {
    const { viewer, socket, topic } = await subscribeToPost();
    const actor = await createUser(server);
    await createBlock(server, viewer, actor);

    server.realtime.emitToTopic(topic, 'changed', payload, { actorId: actor.id });

    expect(await flushEvents(server, viewer, socket)).toEqual([]);
  });

  test('reaches a socket on another server instance', async () => {
    const { viewer, socket, topic } = await subscribeToPost();
    const otherInstance = await server.startInstance();

    otherInstance.realtime.emitToTopic(topic, 'changed', payload);

    expect(await flushEvents(otherInstance, viewer, socket)).toEqual([['changed', payload]]);
  });
});
