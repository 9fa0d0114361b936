import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createBlock, createComment, createPost, createUser } from '../support/factories.js';
import { listAllIds } from '../support/pages.js';
import { connectSocket, flushEvents } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function arrangePost() {
  const [author, commenter, reader] = await Promise.all([1, 2, 3].map(() => createUser(server)));
  const post = await createPost(server, author);
  const path = `/posts/${post.id}/comments`;
  const sendComment = (values = {}) =>
    commenter.api.post(path).send({ id: randomUUID(), text: 'Lovely', ...values });
  return { author, commenter, reader, post, path, sendComment };
}

/** Returns a function that lists the events received so far. */
async function subscribeToPost(user, post) {
  const socket = await connectSocket(server, user);
  await socket.emitWithAck('subscribe', `post:${post.id}`);
  return () => flushEvents(server, user, socket);
}

describe('commenting', () => {
  test('a repeated request counts once', async () => {
    const { reader, post, sendComment } = await arrangePost();
    const id = randomUUID();

    await Promise.all([sendComment({ id }).expect(201), sendComment({ id }).expect(201)]);

    expect((await reader.api.get(`/posts/${post.id}`)).body.commentCount).toBe(1);
  });

  test.each([' \n', 'a'.repeat(301)])('refuses blank or over-long text (%#)', async text => {
    const { sendComment } = await arrangePost();

    expect((await sendComment({ text })).body.fields).toHaveProperty('text');
  });

  test('refuses a user whom the post’s author has blocked', async () => {
    const { author, commenter, sendComment } = await arrangePost();
    await createBlock(server, author, commenter);

    expect((await sendComment()).status).toBe(404);
  });

  test('lists comments newest first, across pages', async () => {
    const { commenter, reader, post, path } = await arrangePost();
    const expectedIds = [];
    for (const day of [3, 2, 1]) {
      const createdAt = new Date(2026, 0, day);
      expectedIds.push((await createComment(server, commenter, post, { createdAt })).id);
    }

    expect(await listAllIds(reader, path, { limit: 2 })).toEqual(expectedIds);
  });
});

test.each([
  ['commenter', 204],
  ['author', 204],
  ['reader', 403],
])('deleting a comment as the %s answers %i', async (role, expectedStatus) => {
  const scenario = await arrangePost();
  const { body: comment } = await scenario.sendComment();

  const response = await scenario[role].api.delete(`/comments/${comment.id}`);

  expect(response.status).toBe(expectedStatus);
});

describe('comment:new', () => {
  test('reaches a subscriber once, even when the request is repeated', async () => {
    const { commenter, reader, post, sendComment } = await arrangePost();
    const listEvents = await subscribeToPost(reader, post);
    const id = randomUUID();

    await sendComment({ id });
    await sendComment({ id });

    expect(await listEvents()).toEqual([
      ['comment:new', { id, postId: post.id, authorId: commenter.id, text: 'Lovely' }],
    ]);
  });

  test.each(['author', 'commenter'])('stops once the %s blocks the subscriber', async role => {
    const scenario = await arrangePost();
    const listEvents = await subscribeToPost(scenario.reader, scenario.post);
    await createBlock(server, scenario[role], scenario.reader);

    await scenario.sendComment().expect(201);

    expect(await listEvents()).toEqual([]);
  });
});
