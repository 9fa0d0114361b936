import { beforeEach, expect, test } from 'vitest';
import { refreshStaleAccessibility } from '../../src/accessibility/reports.js';
import { encodeTrack } from '../../src/geometry/track.js';
import { createStraightTrack, createUser, origin } from '../support/factories.js';
import { buildNode, buildWay, importTestRegion, toCoordinate } from '../support/mapFeatures.js';
import { useTestServer } from '../support/testServer.js';
import { publishWalk, saveWalk } from '../support/walkRequests.js';

const server = useTestServer();

/** A 2 km path under the factories' straight track, with steps `stepsY` metres along it. */
function buildMap(stepsY, stepsTags = {}) {
  return [
    buildWay({ highway: 'footway' }, [0, 0], [0, stepsY]),
    buildWay({ highway: 'steps', ...stepsTags }, [0, stepsY], [0, stepsY + 10]),
    buildWay({ highway: 'footway' }, [0, stepsY + 10], [0, 2000]),
    buildNode({ amenity: 'toilets' }, [30, 1000]),
  ];
}

async function publishRoute() {
  const owner = await createUser(server);
  const { id } = await publishWalk(owner, await saveWalk(owner));
  const getRoute = async () => (await owner.api.get(`/routes/${id}`).expect(200)).body;
  return { id, owner, getRoute };
}

beforeEach(() => importTestRegion(server, buildMap(1000)));

test('a published route has a report with the map’s date', async () => {
  const { getRoute } = await publishRoute();
  expect((await getRoute()).accessibility).toMatchObject({
    obstacles: [{ kind: 'steps' }],
    facilities: [{ kind: 'toilets' }],
    mapDate: '2026-03-01',
  });
});

test('the route’s list item names its obstacles', async () => {
  const { id, owner } = await publishRoute();
  const { body } = await owner.api.get('/routes').query(origin).expect(200);
  expect(body.items.find(route => route.id === id).mappedObstacles).toEqual(['steps']);
});

test('steps with a ramp are not among the mapped obstacles', async () => {
  await importTestRegion(server, buildMap(1000, { 'ramp:wheelchair': 'yes' }));
  const { getRoute } = await publishRoute();
  expect((await getRoute()).mappedObstacles).toEqual([]);
});

test('the publishing preview names the obstacles', async () => {
  const user = await createUser(server);
  const response = await user.api.post('/routes/preview').send(encodeTrack(createStraightTrack()));
  expect(response.body.mappedObstacles).toEqual(['steps']);
});

test('steps on a masked end are not revealed', async () => {
  await importTestRegion(server, buildMap(100));
  const { getRoute } = await publishRoute();
  expect((await getRoute()).accessibility.obstacles).toEqual([]);
});

test('setting a home location removes the markers that it masks', async () => {
  const { owner, getRoute } = await publishRoute();
  const { lat: homeLat, lng: homeLng } = toCoordinate([0, 1000]);
  await owner.api.patch('/me').send({ homeLat, homeLng }).expect(200);
  expect((await getRoute()).accessibility).toMatchObject({ obstacles: [], facilities: [] });
});

test('a refresh after a map import uses the new data', async () => {
  const { getRoute } = await publishRoute();
  await importTestRegion(server, buildMap(1000, { step_count: '9' }));
  await refreshStaleAccessibility(server.database);
  expect((await getRoute()).accessibility.obstacles).toMatchObject([{ stepCount: 9 }]);
});

test('a refresh removes the report once its region is deleted', async () => {
  const { getRoute } = await publishRoute();
  await server.database.deleteFrom('mapRegions').execute();
  await refreshStaleAccessibility(server.database);
  expect(await getRoute()).toMatchObject({ accessibility: null, mappedObstacles: [] });
});
