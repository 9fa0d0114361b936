import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  createBlock,
  createComment,
  createEvent,
  createPost,
  createReview,
  createRoute,
  createUser,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const guide = readFileSync(new URL('../../../docs/moderation.md', import.meta.url), 'utf8');

/** Runs the SQL under a heading of the guide, as a moderator would paste it. */
async function runGuideStatement(heading, targetId = '') {
  const [, statement] = guide.match(new RegExp(`## ${heading}\n.*?\`\`\`sql(.*?)\`\`\``, 's'));
  return (await server.pool.query(statement.replace('TARGET_ID', targetId))).rows;
}

async function listOpenReports(targetId) {
  return (await runGuideStatement('Read the queue')).filter(row => row.target_id === targetId);
}

function sendReport(reporter, targetType, targetId, reason = 'Spam') {
  return reporter.api.post('/reports').send({ targetType, targetId, reason });
}

async function arrangePost() {
  const [author, reporter] = [await createUser(server), await createUser(server)];
  return { author, reporter, post: await createPost(server, author) };
}

describe('POST /reports', () => {
  test.each([
    ['post', author => createPost(server, author)],
    ['comment', async author => createComment(server, author, await createPost(server, author))],
    ['review', async author => createReview(server, author, await createRoute(server, author))],
    ['route', author => createRoute(server, author)],
    ['event', author => createEvent(server, author)],
    ['user', author => author],
  ])('puts a reported %s in the moderators’ queue', async (targetType, createTarget) => {
    const author = await createUser(server);
    const target = await createTarget(author);

    await sendReport(await createUser(server), targetType, target.id).expect(204);

    expect(await listOpenReports(target.id)).toMatchObject([
      { target_type: targetType, author_id: author.id, reporter_count: 1, hidden: false },
    ]);
  });

  test('counts each reporter once', async () => {
    const { reporter, post } = await arrangePost();

    await sendReport(reporter, 'post', post.id).expect(204);
    await sendReport(reporter, 'post', post.id).expect(204);
    await sendReport(await createUser(server), 'post', post.id).expect(204);

    expect(await listOpenReports(post.id)).toMatchObject([{ reporter_count: 2 }]);
  });

  test('accepts a report of an author who has blocked the reporter', async () => {
    const { author, reporter, post } = await arrangePost();
    await createBlock(server, author, reporter);

    expect((await sendReport(reporter, 'post', post.id)).status).toBe(204);
  });

  test('refuses an unknown target', async () => {
    const response = await sendReport(await createUser(server), 'post', randomUUID());

    expect(response.status).toBe(404);
  });

  test('refuses a blank reason', async () => {
    const { reporter, post } = await arrangePost();

    const response = await sendReport(reporter, 'post', post.id, '  ');

    expect(response.body.fields).toEqual({ reason: 'Reason is required.' });
  });
});

describe('the moderation guide', () => {
  test('hides a post', async () => {
    const { reporter, post } = await arrangePost();

    await runGuideStatement('Hide', post.id);

    expect((await reporter.api.get(`/posts/${post.id}`)).status).toBe(404);
  });

  test('restores a post', async () => {
    const { reporter, post } = await arrangePost();
    await runGuideStatement('Hide', post.id);

    await runGuideStatement('Restore', post.id);

    expect((await reporter.api.get(`/posts/${post.id}`)).status).toBe(200);
  });

  test('closes reports', async () => {
    const { reporter, post } = await arrangePost();
    await sendReport(reporter, 'post', post.id).expect(204);

    await runGuideStatement('Close the reports', post.id);

    expect(await listOpenReports(post.id)).toEqual([]);
  });
});
