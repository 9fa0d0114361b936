import { beforeAll, expect, it } from 'vitest';
import { insertSampleReviews } from '../../dev/seeds/reviews.js';
import { insertSampleRoutes } from '../../dev/seeds/routes.js';
import { referenceSeeds, runSeeds } from '../../dev/seeds/index.js';
import { insertSeedUsers } from '../../dev/seeds/users.js';
import { limits } from '../../src/limits.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let routes;

beforeAll(async () => {
  await runSeeds(server, referenceSeeds);
  await insertSeedUsers(server.database);
  await insertSampleRoutes(server);
  await insertSampleReviews(server);
  routes = await server.database.selectFrom('routes').selectAll().execute();
}, 60_000);

it('seeds at least a dozen routes that are long enough to publish', () => {
  const publishable = routes.filter(route => route.distanceM >= limits.routeDistanceM.min);
  expect(publishable).toHaveLength(routes.length);
  expect(routes.length).toBeGreaterThanOrEqual(12);
});

it('marks a sample route step-free exactly when the map check finds no obstacle', () => {
  const conflicts = routes.filter(route => route.stepFree !== (route.mappedObstacles.length === 0));
  expect(conflicts.map(route => route.name)).toEqual([]);
});
