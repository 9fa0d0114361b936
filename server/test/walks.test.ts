import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { decodeTrack, measureTrackM } from '../src/geometry/track.js';
import {
  createPhoto,
  createStraightTrack,
  createUser,
  findRow,
  updateRow,
} from './support/factories.js';
import { useTestServer } from './support/testServer.js';
import { buildWalkInput, publishWalk, saveWalk } from './support/walkRequests.js';

const server = useTestServer();
let owner;
let otherUser;

beforeEach(async () => {
  owner = await createUser(server);
  otherUser = await createUser(server);
});

const listTitles = async user => (await user.api.get('/walks')).body.items.map(walk => walk.title);

describe('POST /walks', () => {
  test('saves a private walk with its pace', async () => {
    const walk = await saveWalk(owner, { title: '  Ducks <&> geese ' });
    expect(walk).toMatchObject({
      title: 'Ducks <&> geese',
      visibility: 'private',
      avgPaceSecPerKm: 900,
    });
  });

  test('keeps the time and altitude of each point', async () => {
    const samples = {
      timeOffsetsSeconds: [0, 9, null, 27, 36, 45, 54],
      altitudesM: [1.5, 2, 2, null, 3, 3, 4],
    };
    const { id } = await saveWalk(owner, { track: createStraightTrack(60), ...samples });
    expect((await owner.api.get(`/walks/${id}`)).body).toMatchObject(samples);
  });

  test('creates one walk from concurrent repeats', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => saveWalk(owner, { id })));
    expect(await listTitles(owner)).toHaveLength(1);
  });

  test('replaces a walk that is sent again with edits', async () => {
    const { id } = await saveWalk(owner);
    await saveWalk(owner, { id, title: 'Edited' });
    expect(await listTitles(owner)).toEqual(['Edited']);
  });

  test('never overwrites another user’s walk', async () => {
    const { id } = await saveWalk(owner);
    await otherUser.api
      .post('/walks')
      .send(buildWalkInput({ id, title: 'Taken' }))
      .expect(409);
    expect(await listTitles(owner)).toEqual(['Morning walk']);
  });

  test('saves a walk whose followed route no longer exists', async () => {
    expect(await saveWalk(owner, { routeId: randomUUID() })).toMatchObject({ routeId: null });
  });

  test('refuses another user’s photo', async () => {
    const photo = await createPhoto(server, otherUser);
    await owner.api
      .post('/walks')
      .send(buildWalkInput({ photoIds: [photo.id] }))
      .expect(400);
  });

  test.each([
    ['title', { title: '   ' }],
    ['title', { title: 'x'.repeat(61) }],
    ['distanceM', { track: createStraightTrack(40) }],
    ['distanceM', { distanceM: 9000 }],
    ['polyline', { polyline: 'not a polyline' }],
    ['polyline', { segmentStarts: [0, 5000] }],
    ['endedAt', { endedAt: '2026-05-01T08:00:00Z' }],
    ['movingSeconds', { movingSeconds: 2 ** 40 }],
    ['altitudesM', { altitudesM: [1, 2] }],
    ['photoIds', { photoIds: Array.from({ length: 7 }, () => randomUUID()) }],
  ])('refuses an invalid %s with a field message (case %#)', async (field, overrides) => {
    const response = await owner.api.post('/walks').send(buildWalkInput(overrides)).expect(400);
    expect(response.body.fields).toHaveProperty(field);
  });
});

describe('GET /walks', () => {
  test('pages through the viewer’s own walks, newest first', async () => {
    await saveWalk(otherUser);
    for (const hour of ['06', '08', '07']) {
      await saveWalk(owner, { title: hour, startedAt: `2026-05-01T${hour}:00:00Z` });
    }
    const first = (await owner.api.get('/walks?limit=2')).body;
    const second = (await owner.api.get(`/walks?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(walk => walk.title)).toEqual(['08', '07', '06']);
  });

  test('adds up the viewer’s own walks', async () => {
    await Promise.all([owner, owner, otherUser].map(user => saveWalk(user, { distanceM: 2000 })));
    const { body } = await owner.api.get('/me/walk-totals');
    expect(body).toEqual({ walkCount: 2, distanceM: 4000, movingSeconds: 3600 });
  });
});

describe('GET /walks/:id', () => {
  test('shows the owner which part others would see', async () => {
    const walk = await saveWalk(owner);
    // Each end of the 2,000 m loses 202 to 298 m, and the rest of a 10 m edge.
    const visibleM = measureTrackM(decodeTrack(walk.visibleTrack));
    expect(visibleM).toBeGreaterThan(1380);
    expect(visibleM).toBeLessThan(1600);
  });

  test('hides a private walk from others', async () => {
    const walk = await saveWalk(owner);
    await otherUser.api.get(`/walks/${walk.id}`).expect(404);
  });

  test('gives others only the masked track and rounded figures of a shared walk', async () => {
    const walk = await saveWalk(owner, {
      note: 'Key is under the mat',
      distanceM: 2034,
      movingSeconds: 1811,
    });
    await updateRow(server, 'walks', walk.id, { visibility: 'public' });
    expect((await otherUser.api.get(`/walks/${walk.id}`)).body).toEqual({
      isOwner: false,
      id: walk.id,
      ownerId: owner.id,
      title: walk.title,
      distanceM: 2000,
      movingSeconds: 1800,
      avgPaceSecPerKm: 900,
      ...walk.visibleTrack,
    });
  });
});

describe('PATCH and DELETE /walks/:id', () => {
  test('changes only the fields that are sent', async () => {
    const walk = await saveWalk(owner, { note: 'Windy' });
    const { body } = await owner.api.patch(`/walks/${walk.id}`).send({ title: 'Renamed' });
    expect(body).toMatchObject({ title: 'Renamed', note: 'Windy' });
  });

  test.each(['patch', 'delete'])('refuses %s by another user', async method => {
    const walk = await saveWalk(owner);
    await updateRow(server, 'walks', walk.id, { visibility: 'public' });
    await otherUser.api[method](`/walks/${walk.id}`).send({ title: 'Taken' }).expect(404);
    expect(await listTitles(owner)).toEqual([walk.title]);
  });

  test('deletes the walk and keeps its published route', async () => {
    const walk = await saveWalk(owner);
    const route = await publishWalk(owner, walk);
    await owner.api.delete(`/walks/${walk.id}`).expect(204);
    expect(await listTitles(owner)).toEqual([]);
    expect(await findRow(server, 'routes', route.id)).toMatchObject({ polyline: route.polyline });
  });
});
