import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { findNearestLocality } from '../../src/gazetteer/findNearestLocality.js';
import { decodePolyline, measureDistanceM } from '../../src/geometry/track.js';
import {
  createPhoto,
  createPost,
  createRoute,
  createStraightTrack,
  createUser,
  hideRow,
  origin,
  updateRow,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';
import { publishWalk, saveWalk } from '../support/walkRequests.js';

const server = useTestServer();

function sendPost(author, values) {
  return author.api.post('/posts').send({ id: randomUUID(), ...values });
}

/** `readPost` returns what another user sees now. */
async function arrangeWalkPost(walkValues = {}, postValues = { caption: 'Ducks!' }) {
  const [author, reader] = [await createUser(server), await createUser(server)];
  const walk = await saveWalk(author, walkValues);
  const { body: post } = await sendPost(author, { walkId: walk.id, ...postValues }).expect(201);
  const readPost = async () => (await reader.api.get(`/posts/${post.id}`)).body;
  return { author, reader, walk, post, readPost };
}

async function getLocalityFields(position = origin) {
  const { name, lat, lng } = await findNearestLocality(server.database, position);
  return { areaName: name, lat, lng };
}

describe('creating a post', () => {
  test('a repeated request returns the same post', async () => {
    const { author, walk, post } = await arrangeWalkPost();

    const response = await sendPost(author, { id: post.id, walkId: walk.id });

    expect(response.body).toEqual(post);
  });

  test('refuses a post without a walk, route or photo', async () => {
    const response = await sendPost(await createUser(server), { caption: 'Hello' });

    expect(response.body.fields).toEqual({ photoIds: 'Add a walk or a photo.' });
  });

  test.each([
    [500, 201],
    [501, 400],
  ])('answers a caption of %i emoji with %i', async (length, expectedStatus) => {
    const author = await createUser(server);
    const photoIds = [(await createPhoto(server, author)).id];

    const response = await sendPost(author, { photoIds, caption: '🦆'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  test('refuses another user’s walk', async () => {
    const { reader, walk } = await arrangeWalkPost();

    expect((await sendPost(reader, { walkId: walk.id })).status).toBe(404);
  });

  test('refuses another user’s photo', async () => {
    const photo = await createPhoto(server, await createUser(server));

    const response = await sendPost(await createUser(server), { photoIds: [photo.id] });

    expect(response.body.code).toBe('photo_not_found');
  });

  test('shares another user’s route', async () => {
    const route = await createRoute(server, await createUser(server));

    const response = await sendPost(await createUser(server), { routeId: route.id });

    expect(response.body).toMatchObject({ route: { name: route.name }, ...origin });
  });
});

describe('location privacy', () => {
  test('no point is within 200 m of the walk’s ends', async () => {
    const { walk, readPost } = await arrangeWalkPost();
    const recordedPoints = decodePolyline(walk.polyline);

    const post = await readPost();

    const distancesM = [post, ...decodePolyline(post.walk.polyline)].flatMap(point =>
      [recordedPoints[0], recordedPoints.at(-1)].map(end => measureDistanceM(point, end)),
    );
    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(200);
  });

  test('rounds the statistics and derives the pace from them', async () => {
    const { readPost } = await arrangeWalkPost({ distanceM: 2037, movingSeconds: 1822 });

    const { walk } = await readPost();

    expect(walk).toMatchObject({ distanceM: 2000, movingSeconds: 1800, avgPaceSecPerKm: 900 });
  });

  test('keeps the walk’s note private', async () => {
    const { readPost } = await arrangeWalkPost({ note: 'Key under the mat' });

    expect(JSON.stringify(await readPost())).not.toContain('Key under the mat');
  });

  test('locates a wholly masked walk at the nearest locality', async () => {
    const { readPost } = await arrangeWalkPost({ track: createStraightTrack(300) });

    expect(await readPost()).toMatchObject({
      walk: { polyline: '' },
      ...(await getLocalityFields()),
    });
  });

  test('locates a photo post at the nearest locality', async () => {
    const author = await createUser(server);
    const photoIds = [(await createPhoto(server, author)).id];

    const response = await sendPost(author, { photoIds, ...origin });

    expect(response.body).toMatchObject(await getLocalityFields());
  });

  test('moves away from a home location that is set later', async () => {
    const { author, post, readPost } = await arrangeWalkPost();

    await author.api.patch('/me').send({ homeLat: post.lat, homeLng: post.lng }).expect(200);

    expect(measureDistanceM(await readPost(), post)).toBeGreaterThanOrEqual(200);
  });

  test('shows the route once the walk is published', async () => {
    const { author, walk, readPost } = await arrangeWalkPost();

    const route = await publishWalk(author, walk, { isStartPublic: true });

    expect(await readPost()).toMatchObject({ route: { polyline: route.polyline }, ...origin });
  });

  test('a route post moves away from a home location that is set later', async () => {
    const { author, walk, readPost } = await arrangeWalkPost();
    await publishWalk(author, walk, { isStartPublic: true });

    await author.api.patch('/me').send({ homeLat: origin.lat, homeLng: origin.lng }).expect(200);

    expect(measureDistanceM(await readPost(), origin)).toBeGreaterThanOrEqual(200);
  });

  test('returns to the masked walk when its route is hidden', async () => {
    const { author, walk, post, readPost } = await arrangeWalkPost();
    const route = await publishWalk(author, walk, { isStartPublic: true });

    await hideRow(server, 'routes', route.id);

    expect(await readPost()).toMatchObject({ route: null, lat: post.lat, lng: post.lng });
  });
});

describe('deleting', () => {
  test('a deleted walk leaves the caption and no point of its track', async () => {
    const { author, walk, post, readPost } = await arrangeWalkPost();

    await author.api.delete(`/walks/${walk.id}`).expect(204);

    const localityFields = await getLocalityFields(post);
    expect(await readPost()).toMatchObject({ caption: 'Ducks!', walk: null, ...localityFields });
  });

  test('a deleted walk takes a post that has nothing else', async () => {
    const { author, walk, readPost } = await arrangeWalkPost({}, { caption: '' });

    await author.api.delete(`/walks/${walk.id}`).expect(204);

    expect((await readPost()).code).toBe('not_found');
  });

  test('deleting a walk’s only post makes the walk private', async () => {
    const { author, reader, walk, post } = await arrangeWalkPost();

    await author.api.delete(`/posts/${post.id}`).expect(204);

    expect((await reader.api.get(`/walks/${walk.id}`)).status).toBe(404);
  });

  test('a walk stays public while another post shows it', async () => {
    const { author, walk, readPost } = await arrangeWalkPost();
    const { body: secondPost } = await sendPost(author, { walkId: walk.id });

    await author.api.delete(`/posts/${secondPost.id}`).expect(204);

    expect((await readPost()).walkId).toBe(walk.id);
  });

  test('refuses another user’s post', async () => {
    const { reader, post } = await arrangeWalkPost();

    expect((await reader.api.delete(`/posts/${post.id}`)).status).toBe(403);
  });
});

describe('moderation', () => {
  test('hiding a walk’s only post hides the walk', async () => {
    const { reader, walk, post } = await arrangeWalkPost();

    await hideRow(server, 'posts', post.id);

    expect((await reader.api.get(`/walks/${walk.id}`)).status).toBe(404);
  });

  test('a restored post has its walk and location again', async () => {
    const { post, readPost } = await arrangeWalkPost();
    await hideRow(server, 'posts', post.id);

    await updateRow(server, 'posts', post.id, { hidden: false });

    expect(await readPost()).toEqual(post);
  });
});

describe('likes', () => {
  test('liking twice counts once', async () => {
    const user = await createUser(server);
    const path = `/posts/${(await createPost(server, user)).id}`;

    await Promise.all([user.api.put(`${path}/like`), user.api.put(`${path}/like`)]);

    expect((await user.api.get(path)).body).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test('unliking removes only the viewer’s like', async () => {
    const [user, other] = [await createUser(server), await createUser(server)];
    const path = `/posts/${(await createPost(server, user)).id}`;
    await Promise.all([user.api.put(`${path}/like`), other.api.put(`${path}/like`)]);

    await user.api.delete(`${path}/like`).expect(204);

    expect((await user.api.get(path)).body).toMatchObject({ likeCount: 1, isLiked: false });
  });
});
