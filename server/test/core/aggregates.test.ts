import { describe, expect, test } from 'vitest';
import {
  createComment,
  createEvent,
  createFollow,
  createPost,
  createReview,
  createRoute,
  createUser,
  findRow,
  hideRow,
  insertRow,
  updateRow,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const createUsers = length => Promise.all(Array.from({ length }, () => createUser(server)));
const requestDeletion = ({ id }) =>
  updateRow(server, 'users', id, { deletionRequestedAt: new Date() });

describe('route ratings', () => {
  async function createReviewedRoute() {
    const [owner, fan, critic] = await createUsers(3);
    const route = await createRoute(server, owner);
    await createReview(server, fan, route, { rating: 5, tags: ['benches'] });
    const review = await createReview(server, critic, route, {
      rating: 2,
      tags: ['benches', 'toilets'],
    });
    return { route, critic, review };
  }

  async function getRatings(route) {
    const { ratingAvg, reviewCount, tagCounts } = await findRow(server, 'routes', route.id);
    return { ratingAvg, reviewCount, tagCounts };
  }

  const withBothReviews = { ratingAvg: 3.5, reviewCount: 2, tagCounts: { benches: 2, toilets: 1 } };
  const withOneReview = { ratingAvg: 5, reviewCount: 1, tagCounts: { benches: 1 } };

  test('leave out a hidden review', async () => {
    const { route, review } = await createReviewedRoute();

    await hideRow(server, 'reviews', review.id);

    expect(await getRatings(route)).toEqual(withOneReview);
  });

  test('keep a deleted account’s review', async () => {
    const { route, critic } = await createReviewedRoute();

    await requestDeletion(critic);
    await server.database.deleteFrom('users').where('id', '=', critic.id).execute();

    expect(await getRatings(route)).toEqual(withBothReviews);
  });

  test('stay exact under concurrent inserts, edits and deletes', async () => {
    const [owner, ...authors] = await createUsers(25);
    const route = await createRoute(server, owner);

    await Promise.all(
      authors.map(async (author, index) => {
        const { id } = await createReview(server, author, route, { rating: 1, tags: ['toilets'] });
        await (index % 2 === 0
          ? updateRow(server, 'reviews', id, { rating: 4, tags: ['benches'] })
          : server.database.deleteFrom('reviews').where('id', '=', id).execute());
      }),
    );

    expect(await getRatings(route)).toEqual({
      ratingAvg: 4,
      reviewCount: 12,
      tagCounts: { benches: 12 },
    });
  });
});

const counters = {
  reviewCount: {
    table: 'routes',
    createParent: createRoute,
    createChild: createReview,
  },
  commentCount: {
    table: 'posts',
    createParent: createPost,
    createChild: createComment,
  },
  likeCount: {
    table: 'posts',
    createParent: createPost,
    createChild: (target, user, post) =>
      insertRow(target, 'likes', { userId: user.id, postId: post.id }),
  },
  goingCount: {
    table: 'events',
    createParent: createEvent,
    createChild: (target, user, event) =>
      insertRow(target, 'attendance', { userId: user.id, eventId: event.id }),
  },
};

describe.each(Object.entries(counters))('%s', (column, { table, createParent, createChild }) => {
  const getCount = async parent => (await findRow(server, table, parent.id))[column];

  async function createParentWithChildren(childCount: number) {
    const [owner, ...users] = await createUsers(childCount + 1);
    const parent = await createParent(server, owner);
    await Promise.all(users.map(user => createChild(server, user, parent)));
    return { parent, user: users[0] };
  }

  test('counts concurrent inserts', async () => {
    const { parent } = await createParentWithChildren(20);

    expect(await getCount(parent)).toBe(20);
  });

  test('follows the hiding and restoring of a user', async () => {
    const { parent, user } = await createParentWithChildren(2);

    await hideRow(server, 'users', user.id);
    const countWhileHidden = await getCount(parent);
    await updateRow(server, 'users', user.id, { hidden: false });

    expect([countWhileHidden, await getCount(parent)]).toEqual([1, 2]);
  });

  test('leaves out a user who is hidden while their row is uncommitted', async () => {
    const { parent } = await createParentWithChildren(1);
    const user = await createUser(server);
    const transaction = await server.database.startTransaction().execute();
    await createChild({ ...server, database: transaction }, user, parent);

    const hiding = hideRow(server, 'users', user.id);
    await expect.poll(countLockWaits, { timeout: 10_000 }).toBe(1);
    await transaction.commit().execute();
    await hiding;

    expect(await getCount(parent)).toBe(1);
  });
});

async function countLockWaits() {
  const { rowCount } = await server.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('commentCount leaves out a deleted account before its purge', async () => {
  const [author, commenter] = await createUsers(2);
  const post = await createPost(server, author);
  await createComment(server, commenter, post);

  await requestDeletion(commenter);

  expect((await findRow(server, 'posts', post.id)).commentCount).toBe(0);
});

test('follow counts leave out a hidden follower', async () => {
  const [followee, follower, hiddenFollower] = await createUsers(3);
  await createFollow(server, follower, followee);
  await createFollow(server, hiddenFollower, followee);

  await hideRow(server, 'users', hiddenFollower.id);

  const { rows } = await server.pool.query(
    'SELECT follower_count FROM follow_counts WHERE user_id = $1',
    [followee.id],
  );
  expect(rows).toEqual([{ follower_count: 1 }]);
});
