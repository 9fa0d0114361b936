import Geolocation from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';
import { createLocationService } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn(async () => true) }));

const COORDS = { latitude: 51.5, longitude: -3, accuracy: 5, altitude: 40, altitudeAccuracy: 3 };

function startWatcher() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = createLocationService().watchPosition(onFix, onError);
  const [emitPosition, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  return { onFix, onError, unsubscribe, emitPosition, emitError, options };
}

beforeEach(() => jest.clearAllMocks());

test('configures background updates without permission prompts', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
});

test('requests a fresh, accurate fix every second regardless of distance', () => {
  expect(startWatcher().options).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    maximumAge: 0,
  });
});

test('maps a position to a fix with an integer timestamp', () => {
  const { emitPosition, onFix } = startWatcher();

  emitPosition({ coords: COORDS, timestamp: 1000.25 });

  expect(onFix).toHaveBeenCalledWith({
    lat: 51.5,
    lng: -3,
    accuracyM: 5,
    altitudeM: 40,
    timestampMs: 1000,
  });
});

test.each([
  ['Android', { altitude: 0, altitudeAccuracy: undefined }],
  ['iOS', { altitudeAccuracy: -1 }],
])('maps the missing altitude of %s to null', (_platform, coords) => {
  const { emitPosition, onFix } = startWatcher();

  emitPosition({ coords: { ...COORDS, ...coords }, timestamp: 1000 });

  expect(onFix.mock.lastCall[0].altitudeM).toBeNull();
});

test.each([
  { code: 1, isEnabled: true, expectedCode: 'permissionDenied' },
  { code: 2, isEnabled: true, expectedCode: 'unavailable' },
  { code: 1, isEnabled: false, expectedCode: 'servicesDisabled' },
  { code: 2, isEnabled: false, expectedCode: 'servicesDisabled' },
])('maps error $code to $expectedCode', async ({ code, isEnabled, expectedCode }) => {
  isLocationEnabled.mockResolvedValueOnce(isEnabled);
  const { emitError, onError } = startWatcher();

  await emitError({ code, PERMISSION_DENIED: 1 });

  expect(onError).toHaveBeenCalledWith(expectedCode);
});

test('clears its watch ID only once', () => {
  const { unsubscribe } = startWatcher();

  unsubscribe();
  unsubscribe();

  expect(Geolocation.clearWatch.mock.calls).toEqual([[1000]]);
});
