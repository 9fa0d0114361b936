import { beforeEach, expect, test } from 'vitest';
import { decodeTrack, measureTrackM } from '../src/geometry/track.js';
import {
  createPhoto,
  createStraightTrack,
  createUser,
  findRow,
  hideRow,
} from './support/factories.js';
import { useTestServer } from './support/testServer.js';
import { buildRouteInput, publishWalk, saveWalk } from './support/walkRequests.js';

const PUBLIC_ENDS = { isStartPublic: true, isEndPublic: true };

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createUser(server);
});

const postRoute = (user, walk, overrides = {}) =>
  user.api.post('/routes').send(buildRouteInput(walk, overrides));

test('masks both ends by default and keeps the walk’s distance', async () => {
  const walk = await saveWalk(owner);
  const route = await publishWalk(owner, walk);
  expect(route).toMatchObject({ ...walk.visibleTrack, isPartlyHidden: true, distanceM: 2000 });
});

test('shows the whole track when both ends are public', async () => {
  const walk = await saveWalk(owner);
  const route = await publishWalk(owner, walk, PUBLIC_ENDS);
  expect(route).toMatchObject({ polyline: walk.polyline, isPartlyHidden: false });
});

test('previews exactly what publishing stores', async () => {
  const walk = await saveWalk(owner);
  const { polyline, segmentStarts } = walk;
  const preview = await owner.api
    .post('/routes/preview')
    .send({ polyline, segmentStarts, isEndPublic: true });
  expect((await publishWalk(owner, walk, { isEndPublic: true })).polyline).toBe(
    preview.body.polyline,
  );
});

test('links the walk to its route and gives it the route’s attributes', async () => {
  const walk = await saveWalk(owner);
  const route = await publishWalk(owner, walk, { surface: 'gravel' });
  const { body } = await owner.api.get(`/walks/${walk.id}`);
  expect(body).toMatchObject({ publishedRouteId: route.id, surface: 'gravel' });
});

test('names the area after the nearest town when it is left out', async () => {
  const route = await publishWalk(owner, await saveWalk(owner), { areaName: undefined });
  expect(route.areaName).toBe('Bristol');
});

test('previews an empty track when nothing would be visible', async () => {
  const { polyline, segmentStarts } = await saveWalk(owner, { track: createStraightTrack(510) });
  const preview = await owner.api.post('/routes/preview').send({ polyline, segmentStarts });
  expect(preview.body).toMatchObject({ polyline: '', mappedObstacles: [] });
});

test('keeps the outline’s segments apart when the track repeats a point', async () => {
  const [points] = createStraightTrack();
  const track = [[points[0], ...points.slice(0, 50)], points.slice(150)];
  const { id } = await publishWalk(owner, await saveWalk(owner, { track }), PUBLIC_ENDS);
  const { outline } = await findRow(server, 'routes', id);
  expect(measureTrackM(decodeTrack(outline))).toBeCloseTo(measureTrackM(track), -1);
});

test('shares only the chosen photos', async () => {
  const photoIds = [(await createPhoto(server, owner)).id, (await createPhoto(server, owner)).id];
  const walk = await saveWalk(owner, { photoIds });
  const route = await publishWalk(owner, walk, { photoIds: [photoIds[1]] });
  expect((await findRow(server, 'routes', route.id)).photoIds).toEqual([photoIds[1]]);
});

test('replaces a route that is sent again with edits', async () => {
  const walk = await saveWalk(owner);
  const { id } = await publishWalk(owner, walk);
  await publishWalk(owner, walk, { id, name: 'Edited' });
  expect((await findRow(server, 'routes', id)).name).toBe('Edited');
});

test('refuses a second route from the same walk', async () => {
  const walk = await saveWalk(owner);
  await publishWalk(owner, walk);
  expect((await postRoute(owner, walk).expect(409)).body.code).toBe('already_published');
});

test('never overwrites another user’s route', async () => {
  const { id } = await publishWalk(owner, await saveWalk(owner));
  const otherUser = await createUser(server);
  await postRoute(otherUser, await saveWalk(otherUser), { id }).expect(409);
});

test('refuses another user’s walk', async () => {
  await postRoute(await createUser(server), await saveWalk(owner)).expect(404);
});

test('refuses to publish a route again after a moderator hid it', async () => {
  const walk = await saveWalk(owner);
  const { id } = await publishWalk(owner, walk);
  await hideRow(server, 'routes', id);
  await postRoute(owner, walk, { id }).expect(403);
});

test('refuses a walk under 500 m', async () => {
  const walk = await saveWalk(owner, { track: createStraightTrack(490) });
  expect((await postRoute(owner, walk, PUBLIC_ENDS)).body.code).toBe('walk_too_short');
});

test('explains when nothing would be visible', async () => {
  const [outward] = createStraightTrack(190);
  const track = [[...outward, ...outward.toReversed(), ...outward]];
  const walk = await saveWalk(owner, { track });
  expect((await postRoute(owner, walk)).body.code).toBe('nothing_visible');
});

test.each(['buggyFriendly', 'stepFree', 'surface', 'difficulty'])('requires %s', async field => {
  const response = await postRoute(owner, await saveWalk(owner), { [field]: undefined });
  expect(response.body.fields).toHaveProperty(field);
});
