import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../src/services';
import { createEmitter } from './createEmitter';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from './deviceSettings';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFiles, createFakeStorage, type FakeDisk } from './fakeDisk';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakePush,
  createFakeRecordingNotification,
  type FakePush,
  type FakeRecordingNotification,
} from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakeSystemDialogs, type FakeSystemDialogs } from './fakeSystemDialogs';

/** One run of the app on a fake phone. To relaunch, create another with its disk and settings. */
export interface FakeDevice {
  services: Services;
  settings: StoreApi<DeviceSettings>;
  disk: FakeDisk;
  location: FakeLocation;
  push: FakePush;
  recordingNotification: FakeRecordingNotification;
  dialogs: FakeSystemDialogs;
  reportedErrors: unknown[];
  setLocked(isLocked: boolean): void;
}

export interface FakeDeviceOptions extends Pick<Services, 'apiUrl' | 'map'> {
  settings?: Partial<DeviceSettings>;
  disk?: FakeDisk;
  /** The link that launched the app. */
  initialUrl?: string | null;
}

export function createFakeDevice({
  apiUrl,
  map,
  settings: initialSettings,
  disk = { entries: new Map() },
  initialUrl = null,
}: FakeDeviceOptions): FakeDevice {
  const settings = createStore(() => ({ ...DEFAULT_DEVICE_SETTINGS, ...initialSettings }));
  const foregroundChanges = createEmitter<boolean>();
  let isForeground = true;

  const clock = { getTimeMs: () => Date.now() + settings.getState().clockOffsetMs };
  const isDiskFull = () => settings.getState().isDiskFull;
  const recordingNotification = createFakeRecordingNotification(
    () => isForeground && settings.getState().locationPermission.status === 'granted',
  );
  const isSuspended = () => !isForeground && recordingNotification.getContent() === null;
  const location = createFakeLocation(settings, clock, isSuspended);
  const push = createFakePush(settings);
  const dialogs = createFakeSystemDialogs(initialUrl);
  const reportedErrors: unknown[] = [];

  const services: Services = {
    ...dialogs.services,
    apiUrl,
    map,
    clock,
    location,
    push,
    recordingNotification,
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(disk, isDiskFull),
    storage: createFakeStorage(disk, isDiskFull),
    permissions: createFakePermissions(settings, () => dialogs.openedUrls.push('app-settings:')),
    crashReporter: { reportError: error => void reportedErrors.push(error) },
    lifecycle: { isForeground: () => isForeground, subscribe: foregroundChanges.subscribe },
    connectivity: {
      subscribe(listener) {
        listener(settings.getState().isOnline);
        return settings.subscribe(({ isOnline }, previous) => {
          if (isOnline !== previous.isOnline) {
            listener(isOnline);
          }
        });
      },
    },
    keychain: {
      readSecret: async () => settings.getState().keychainSecret,
      writeSecret: async keychainSecret => settings.setState({ keychainSecret }),
      clearSecret: async () => settings.setState({ keychainSecret: null }),
    },
  };

  return {
    services,
    settings,
    disk,
    location,
    push,
    recordingNotification,
    dialogs,
    reportedErrors,
    setLocked(isLocked) {
      isForeground = !isLocked;
      foregroundChanges.emit(isForeground);
    },
  };
}
