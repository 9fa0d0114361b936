import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as Permissions from 'react-native-permissions';
import { createPermissionService } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn(async () => true) }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, ACCESS_BACKGROUND_LOCATION } =
  Permissions.PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = Permissions.PERMISSIONS.IOS;

function createService(platform, statuses = {}) {
  Platform.OS = platform;
  Permissions.check.mockImplementation(async permission => statuses[permission] ?? 'denied');
  return createPermissionService();
}

beforeEach(() => jest.clearAllMocks());

test('reports disabled location services before any permission', async () => {
  isLocationEnabled.mockResolvedValueOnce(false);
  const service = createService('ios', { [LOCATION_WHEN_IN_USE]: 'blocked' });

  expect((await service.checkLocation()).status).toBe('servicesDisabled');
});

test('requests alerts and sounds for notifications', async () => {
  expect(await createService('ios').requestNotifications()).toBe('granted');
  expect(Permissions.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

describe('iOS', () => {
  test('reports reduced accuracy as approximate', async () => {
    Permissions.checkLocationAccuracy.mockResolvedValueOnce('reduced');
    const service = createService('ios', { [LOCATION_WHEN_IN_USE]: 'granted' });

    expect(await service.checkLocation()).toEqual({
      status: 'granted',
      isBackgroundGranted: false,
      isPrecise: false,
    });
  });

  test('does not check accuracy before location is granted', async () => {
    await createService('ios').checkLocation();

    expect(Permissions.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test('requests Always after When In Use is granted', async () => {
    await createService('ios', { [LOCATION_WHEN_IN_USE]: 'granted' }).requestBackgroundLocation();

    expect(Permissions.request).toHaveBeenCalledWith(LOCATION_ALWAYS);
  });

  test('does not request Always before When In Use is granted', async () => {
    await createService('ios').requestBackgroundLocation();

    expect(Permissions.request).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  test('requests fine and coarse location together', async () => {
    await createService('android').requestForegroundLocation();

    expect(Permissions.requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  test('reports coarse location alone as approximate', async () => {
    const service = createService('android', { [ACCESS_COARSE_LOCATION]: 'granted' });

    expect(await service.checkLocation()).toMatchObject({ status: 'granted', isPrecise: false });
  });

  test('reports background location as granted before Android 10', async () => {
    const service = createService('android', {
      [ACCESS_COARSE_LOCATION]: 'granted',
      [ACCESS_BACKGROUND_LOCATION]: 'unavailable',
    });

    expect((await service.checkLocation()).isBackgroundGranted).toBe(true);
  });

  test('keeps reporting a blocked location request in later checks', async () => {
    Permissions.requestMultiple.mockResolvedValueOnce({ [ACCESS_COARSE_LOCATION]: 'blocked' });
    const service = createService('android');

    await service.requestForegroundLocation();

    expect((await service.checkLocation()).status).toBe('blocked');
  });

  test('reports a grant made in Settings after a blocked request', async () => {
    Permissions.requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
    const service = createService('android');

    await service.requestNotifications();

    expect(await service.checkNotifications()).toBe('granted');
  });
});
