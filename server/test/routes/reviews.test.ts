import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBlock,
  createPhoto,
  createReview,
  createRoute,
  createUser,
  hideRow,
  updateRow,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let owner;
let author;
let route;

beforeEach(async () => {
  [owner, author] = await Promise.all([createUser(server), createUser(server)]);
  route = await createRoute(server, owner);
});

const postReview = (user, body) => user.api.post(`/routes/${route.id}/reviews`).send(body);
const deleteReview = user => user.api.delete(`/routes/${route.id}/reviews/mine`);
const createUsers = count => Promise.all(Array.from({ length: count }, () => createUser(server)));

async function listReviews(query = {}) {
  return (await owner.api.get(`/routes/${route.id}/reviews`).query(query).expect(200)).body;
}

async function getAggregates() {
  const { ratingAvg, reviewCount, tagCounts } = (await owner.api.get(`/routes/${route.id}`)).body;
  return { ratingAvg, reviewCount, tagCounts };
}

describe('aggregates', () => {
  it('counts a new review', async () => {
    await postReview(author, { rating: 4, tags: ['benches'] }).expect(200);
    expect(await getAggregates()).toEqual({
      ratingAvg: 4,
      reviewCount: 1,
      tagCounts: { benches: 1 },
    });
  });

  it('replaces the review when its author posts again', async () => {
    await postReview(author, { rating: 4, tags: ['benches'] });
    await postReview(author, { rating: 2, tags: ['café'] });
    expect(await getAggregates()).toEqual({ ratingAvg: 2, reviewCount: 1, tagCounts: { café: 1 } });
  });

  it('resets when the only review is deleted', async () => {
    await postReview(author, { rating: 4, tags: ['benches'] });
    await deleteReview(author).expect(204);
    expect(await getAggregates()).toEqual({ ratingAvg: 0, reviewCount: 0, tagCounts: {} });
  });

  it('stays correct under concurrent create, edit and delete', async () => {
    const [creators, editors, deleters] = await Promise.all([8, 8, 8].map(createUsers));
    for (const user of [...editors, ...deleters]) {
      await createReview(server, user, route, { rating: 1, tags: ['toilets'] });
    }
    await Promise.all(
      creators.flatMap((creator, index) => [
        postReview(creator, { rating: 5, tags: ['benches'] }).expect(200),
        postReview(editors[index], { rating: 2, tags: ['benches'] }).expect(200),
        deleteReview(deleters[index]).expect(204),
      ]),
    );
    expect(await getAggregates()).toEqual({
      ratingAvg: 3.5,
      reviewCount: 16,
      tagCounts: { benches: 16 },
    });
  });

  it('keeps one review when the same user posts concurrently', async () => {
    await Promise.all([1, 2, 3, 4, 5].map(rating => postReview(author, { rating }).expect(200)));
    const { items } = await listReviews();
    expect(await getAggregates()).toMatchObject({ reviewCount: 1, ratingAvg: items[0].rating });
  });
});

describe('posting', () => {
  it('stores a repeated tag once', async () => {
    const { body } = await postReview(author, { rating: 3, tags: ['benches', 'benches'] });
    expect(body.tags).toEqual(['benches']);
  });

  it('accepts 1,000 emoji', async () => {
    await postReview(author, { rating: 3, text: '🦆'.repeat(1000) }).expect(200);
  });

  it.each([
    ['rating', 0],
    ['rating', 6],
    ['rating', 3.5],
    ['text', 'a'.repeat(1001)],
    ['tags', ['dragons']],
    ['photoIds', Array.from({ length: 5 }, () => crypto.randomUUID())],
  ])('refuses an invalid %s with a message for the field (case %#)', async (field, value) => {
    const { body } = await postReview(author, { rating: 3, [field]: value }).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('refuses another user’s photo', async () => {
    const photo = await createPhoto(server, owner);
    await postReview(author, { rating: 3, photoIds: [photo.id] }).expect(400);
  });

  it('answers 404 for a hidden route', async () => {
    await hideRow(server, 'routes', route.id);
    await postReview(author, { rating: 3 }).expect(404);
  });

  it('answers without a server error while the route is being unpublished', async () => {
    const users = await createUsers(8);
    const responses = await Promise.all([
      ...users.map(user => postReview(user, { rating: 3 })),
      owner.api.delete(`/routes/${route.id}`),
    ]);
    expect(responses.filter(response => response.status >= 500)).toEqual([]);
  });

  it('does not let a hidden review be deleted and posted again', async () => {
    await createReview(server, author, route, { hidden: true });
    await deleteReview(author);
    await postReview(author, { rating: 1 }).expect(403);
  });
});

describe('listing', () => {
  it('pages through reviews newest first', async () => {
    for (const [index, user] of (await createUsers(3)).entries()) {
      await createReview(server, user, route, { rating: index + 1, createdAt: new Date(index) });
    }
    const firstPage = await listReviews({ limit: 2 });
    const secondPage = await listReviews({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(item => item.rating)).toEqual([3, 2, 1]);
  });

  it('keeps a deleted account’s review without its author', async () => {
    await createReview(server, author, route);
    await updateRow(server, 'users', author.id, { deletionRequestedAt: new Date() });
    expect((await listReviews()).items).toMatchObject([{ author: null, rating: 4 }]);
  });

  it('omits a blocked user’s review', async () => {
    await createReview(server, author, route);
    await createBlock(server, author, owner);
    expect((await listReviews()).items).toEqual([]);
  });

  it('answers 404 for a hidden route', async () => {
    await hideRow(server, 'routes', route.id);
    await author.api.get(`/routes/${route.id}/reviews`).expect(404);
  });
});
