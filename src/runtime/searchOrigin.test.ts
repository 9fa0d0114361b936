import { GRANTED_LOCATION, SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { loadSearchOrigin } from './searchOrigin';

const NEWPORT = { label: 'Newport, Wales', lat: 51.588, lng: -2.998 };
const BLOCKED_LOCATION = { ...GRANTED_LOCATION, status: 'blocked' };

async function startSearchOrigin(settings = {}) {
  const { device, scope } = await startTestRuntime(await startTestApi(), { settings });
  const { originStore, deviceStore, locateDevice } = scope.searchOrigin;

  async function locateAt(change) {
    device.settings.setState({ position: { ...SAMPLE_POSITION, ...change } });
    await locateDevice();
    device.location.emitFix();
  }

  async function readAfterRelaunch() {
    const reloaded = await loadSearchOrigin(
      scope.storage,
      device.services.permissions,
      scope.locationWatcher,
    );
    return reloaded.originStore.getState();
  }

  return { device, originStore, deviceStore, locateDevice, locateAt, readAfterRelaunch };
}

afterEach(() => jest.useRealTimers());

it('rounds the position to three decimals', async () => {
  const { originStore, locateAt } = await startSearchOrigin();
  await locateAt({ lat: 60.17432, lng: 24.94468 });
  expect(originStore.getState().deviceOrigin).toEqual({ lat: 60.174, lng: 24.945 });
});

it.each([
  ['keeps the origin after a move of 100 m', 60.171, 60.17],
  ['moves the origin after a move of 1 km', 60.18, 60.18],
])('%s', async (_title, lat, expectedLat) => {
  const { originStore, locateAt } = await startSearchOrigin();
  await locateAt({ lat: 60.17 });
  await locateAt({ lat });
  expect(originStore.getState().deviceOrigin.lat).toBe(expectedLat);
});

it('stops the GPS after an accurate fix', async () => {
  const { device, locateAt } = await startSearchOrigin();
  await locateAt({ accuracyM: 20 });
  expect(device.location.isWatching()).toBe(false);
});

it('uses an approximate fix while it waits for a better one', async () => {
  const { device, originStore, locateAt } = await startSearchOrigin();
  await locateAt({ accuracyM: 1500 });
  expect(originStore.getState().deviceOrigin).not.toBeNull();
  expect(device.location.isWatching()).toBe(true);
});

it('gives up after 10 s without a fix', async () => {
  const { device, deviceStore, locateDevice } = await startSearchOrigin({ position: null });
  jest.useFakeTimers();
  await locateDevice();
  jest.advanceTimersByTime(10_000);
  expect(deviceStore.getState().isUnavailable).toBe(true);
  expect(device.location.isWatching()).toBe(false);
});

it('forgets the position when the permission is withdrawn', async () => {
  const { device, originStore, locateAt, locateDevice } = await startSearchOrigin();
  await locateAt({});
  device.settings.setState({ locationPermission: BLOCKED_LOCATION });
  await locateDevice();
  expect(originStore.getState().deviceOrigin).toBeNull();
});

it('starts from the last position, not a searched place, after a relaunch', async () => {
  const { originStore, locateAt, readAfterRelaunch } = await startSearchOrigin();
  await locateAt({ lat: 60.17, lng: 24.94 });
  originStore.setState({ chosenPlace: NEWPORT });
  expect(await readAfterRelaunch()).toEqual({
    chosenPlace: null,
    deviceOrigin: { lat: 60.17, lng: 24.94 },
  });
});

it('keeps the chosen place after a relaunch when location is blocked', async () => {
  const { originStore, readAfterRelaunch } = await startSearchOrigin({
    locationPermission: BLOCKED_LOCATION,
  });
  originStore.setState({ chosenPlace: NEWPORT });
  expect((await readAfterRelaunch()).chosenPlace).toEqual(NEWPORT);
});
