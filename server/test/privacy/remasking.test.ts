import { beforeEach, expect, test } from 'vitest';
import { decodeTrack } from '../../src/geometry/track.js';
import { createStraightTrack, createUser, findRow, origin } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';
import { publishWalk, saveWalk } from '../support/walkRequests.js';
import { measureClearanceM, movePoint } from './trackShapes.js';

const MIDPOINT = movePoint(origin, 1000, 0);

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createUser(server);
});

const setHome = ({ lat, lng }) =>
  owner.api.patch('/me').send({ homeLat: lat, homeLng: lng }).expect(200);
const getWalk = async ({ id }) => (await owner.api.get(`/walks/${id}`)).body;
const getRouteTrack = async ({ id }) => decodeTrack(await findRow(server, 'routes', id));

test('setting the home location masks an existing walk', async () => {
  const walk = await saveWalk(owner);
  await setHome(MIDPOINT);
  const { visibleTrack } = await getWalk(walk);
  expect(measureClearanceM(decodeTrack(visibleTrack), MIDPOINT)).toBeGreaterThan(200);
});

test('setting the home location masks the public start of a route', async () => {
  const route = await publishWalk(owner, await saveWalk(owner), { isStartPublic: true });
  await setHome(origin);
  const { startLat, startLng } = await findRow(server, 'routes', route.id);
  expect(measureClearanceM([[{ lat: startLat, lng: startLng }]], origin)).toBeGreaterThan(200);
});

test('setting the home location masks a route whose walk was deleted', async () => {
  const walk = await saveWalk(owner);
  const route = await publishWalk(owner, walk);
  await owner.api.delete(`/walks/${walk.id}`);
  await setHome(MIDPOINT);
  const track = await getRouteTrack(route);
  expect(track).toHaveLength(2);
  expect(measureClearanceM(track, MIDPOINT)).toBeGreaterThan(200);
});

test('correcting the home location restores the part that it hid', async () => {
  const route = await publishWalk(owner, await saveWalk(owner));
  await setHome(MIDPOINT);
  await setHome(movePoint(origin, 5000, 90));
  expect(await getRouteTrack(route)).toEqual(decodeTrack(route));
});

test('a route that the home location masks entirely is withdrawn', async () => {
  const walk = await saveWalk(owner, { track: createStraightTrack(800) });
  await publishWalk(owner, walk);
  await setHome(movePoint(origin, 400, 0));
  expect((await getWalk(walk)).publishedRouteId).toBeNull();
});

test('a walk saved while the home location changes is masked by it', async () => {
  const [walk] = await Promise.all([saveWalk(owner), setHome(MIDPOINT)]);
  const { visibleTrack } = await getWalk(walk);
  expect(measureClearanceM(decodeTrack(visibleTrack), MIDPOINT)).toBeGreaterThan(200);
});

test('re-masking still protects the start that cropping removed', async () => {
  const walk = await saveWalk(owner, { uncroppedStart: MIDPOINT });
  await setHome(movePoint(origin, 5000, 90));
  const { visibleTrack } = await getWalk(walk);
  expect(measureClearanceM(decodeTrack(visibleTrack), MIDPOINT)).toBeGreaterThan(200);
});
