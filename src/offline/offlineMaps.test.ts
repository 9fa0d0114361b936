import { createFakeMapService } from '../../dev/map/fakeMapService';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { encodeTrack } from '../utils/geometry';
import { ACTIVE_ROUTE_GROUP, syncOfflineMaps } from './offlineMaps';

const TRACK = encodeTrack([
  [
    { lat: 51.58, lng: -3 },
    { lat: 51.59, lng: -2.99 },
  ],
]);

function createServices() {
  return { apiUrl: 'https://api.test', map: createFakeMapService() };
}

test('keeps the tiles within 750 m of a route', async () => {
  const services = createServices();

  await syncOfflineMaps(services, 'favourites', [{ id: 'a', ...TRACK }]);

  expect(services.map.offlineAreas.get('favourites/a').bounds).toEqual(
    [-3.0108, 51.5733, -2.9792, 51.5967].map(degrees => expect.closeTo(degrees, 3)),
  );
});

test('releases a route that has left the group, and nothing of another group', async () => {
  const services = createServices();
  await syncOfflineMaps(services, 'favourites', [{ id: 'a', ...TRACK }]);
  await syncOfflineMaps(services, 'active-route', [{ id: 'a', ...TRACK }]);

  await syncOfflineMaps(services, 'favourites', [{ id: 'b', ...TRACK }]);

  expect(await services.map.listOfflineAreaIds()).toEqual(['active-route/a', 'favourites/b']);
});

test('applies overlapping calls in order', async () => {
  const services = createServices();

  await Promise.all([
    syncOfflineMaps(services, 'favourites', [{ id: 'a', ...TRACK }]),
    syncOfflineMaps(services, 'favourites', []),
  ]);

  expect(await services.map.listOfflineAreaIds()).toEqual([]);
});

test('skips a route without a visible track', async () => {
  const services = createServices();

  await syncOfflineMaps(services, 'favourites', [{ id: 'a', ...encodeTrack([]) }]);

  expect(await services.map.listOfflineAreaIds()).toEqual([]);
});

test('releases the followed route when the session ends', async () => {
  const { device, scope } = await startTestRuntime(await startTestApi());
  await syncOfflineMaps(device.services, ACTIVE_ROUTE_GROUP, [{ id: 'a', ...TRACK }]);

  await scope.dispose();

  expect(await device.map.listOfflineAreaIds()).toEqual([]);
});
