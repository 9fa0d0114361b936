import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { findRow } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

const CLIENT_COUNT = 16;

/** Resolves to the status, or to null when the connection fails. */
export function getStatus(request): Promise<number | null> {
  return request.then(
    response => response.status,
    () => null,
  );
}

export function postComment(user, post, id: string) {
  return getStatus(user.api.post(`/posts/${post.id}/comments`).send({ id, text: 'Lovely' }));
}

/**
 * Posts comments from concurrent clients, each until its first failure, and calls `injectFault`
 * once some have succeeded. Returns the acknowledged IDs and each client's failure.
 */
export async function postCommentsUntilFault(user, post, injectFault) {
  const acknowledgedIds = [];
  async function runClient() {
    for (;;) {
      const id = randomUUID();
      const status = await postComment(user, post, id);
      if (status !== 201) {
        return { id, status };
      }
      acknowledgedIds.push(id);
    }
  }
  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(2 * CLIENT_COUNT);
  await injectFault();
  return { failures: await Promise.all(clients), acknowledgedIds };
}

/** The post has exactly these comments, and its counter agrees. */
export async function expectStoredComments(server: TestServer, post, expectedIds: string[]) {
  const { rows } = await server.pool.query('SELECT id FROM comments WHERE post_id = $1', [post.id]);
  expect(rows.map(({ id }) => id).toSorted()).toEqual(expectedIds.toSorted());
  expect((await findRow(server, 'posts', post.id)).commentCount).toBe(expectedIds.length);
}

/** Repeats the failed requests as the app does, then expects each comment exactly once. */
export async function expectRetriesToComplete(server, user, post, { acknowledgedIds, failures }) {
  const failedIds = failures.map(({ id }) => id);
  for (const id of failedIds) {
    expect(await postComment(user, post, id)).toBe(201);
  }
  await expectStoredComments(server, post, [...acknowledgedIds, ...failedIds]);
}
