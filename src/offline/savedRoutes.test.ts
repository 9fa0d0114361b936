import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { getSavedRoute } from '../api/routeCache';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startWithRoute(settings = {}) {
  const api = await startTestApi();
  const route = api.routes.addRoute({ photoUrls: ['/media/ducks?signature=first'] });
  return { api, route, ...(await startTestRuntime(api, { settings })) };
}

function listPhotoFiles({ services }, scope) {
  return services.files.listDirectory(`${scope.directory}/savedPhotos`);
}

afterEach(() => jest.restoreAllMocks());

it('downloads both sizes of a photo and the map around the route', async () => {
  const { route, device, scope } = await startWithRoute();
  await scope.savedRoutes.sync([route.id]);
  expect(await listPhotoFiles(device, scope)).toEqual(['ducks-thumbnail.jpg', 'ducks-full.jpg']);
  expect(device.map.offlineAreas.size).toBe(1);
});

it('keeps a saved route beyond the cache’s age limit', async () => {
  const { api, route, device, scope } = await startWithRoute();
  await scope.savedRoutes.sync([route.id]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 90 * DAY_MS);
  const relaunched = await startTestRuntime(api, { disk: device.disk });
  expect(getSavedRoute(relaunched.scope.queryClient, route.id).route.name).toBe(route.name);
});

it('does not download a recently saved route again', async () => {
  const { api, route, scope } = await startWithRoute();
  await scope.savedRoutes.sync([route.id]);
  await scope.savedRoutes.sync([route.id]);
  expect(api.listRequests('GET /routes/{id}')).toHaveLength(1);
});

it('resumes photos that could not be written', async () => {
  const { route, device, scope } = await startWithRoute({ isDiskFull: true });
  await scope.savedRoutes.sync([route.id]);
  device.settings.setState({ isDiskFull: false });
  await scope.savedRoutes.sync([route.id]);
  expect(await listPhotoFiles(device, scope)).toHaveLength(2);
});

it('releases the details, photos and map of a route that is no longer a favourite', async () => {
  const { route, device, scope } = await startWithRoute();
  await scope.savedRoutes.sync([route.id]);
  await scope.savedRoutes.sync([]);
  expect(getSavedRoute(scope.queryClient, route.id)).toBeUndefined();
  expect(await listPhotoFiles(device, scope)).toEqual([]);
  expect(device.map.offlineAreas.size).toBe(0);
});

it('deletes the photos at sign-out', async () => {
  const { route, device, scope } = await startWithRoute();
  await scope.savedRoutes.sync([route.id]);
  await scope.dispose();
  expect(await listPhotoFiles(device, scope)).toEqual([]);
});
