import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '..';
import { resolveApiUrl } from './apiUrl';
import { createCrashReporter } from './crashReporter';
import { AndroidDateTimePicker, IosDateTimePicker } from './dateTimePickers';
import { createConnectivityService, lifecycleService } from './deviceState';
import { documentPickerService } from './documentPicker';
import { fileService } from './files';
import { createKeychainService } from './keychain';
import { linkService } from './links';
import { createLocationService } from './location';
import { nativeMapService } from './map';
import { registerNotificationEvents } from './notificationEvents';
import { createPermissionService } from './permissions';
import { photoPickerService } from './photoPicker';
import { createPushService } from './push';
import { createRecordingNotificationService } from './recordingNotification';
import { shareService } from './share';

export interface BuildConfiguration {
  apiUrl?: string;
  sentryDsn?: string;
}

/**
 * Call once, when the bundle loads: Android can start the foreground service's task and deliver
 * notification events without mounting a component.
 */
export function createNativeServices(configuration: BuildConfiguration): Services {
  const crashReporter = createCrashReporter(configuration.sentryDsn);
  const apiUrl = resolveApiUrl(configuration.apiUrl);
  const subscribeToNotificationEvents = registerNotificationEvents();

  return {
    apiUrl,
    clock: { getTimeMs: Date.now },
    connectivity: createConnectivityService(apiUrl),
    crashReporter,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    documentPicker: documentPickerService,
    files: fileService,
    keychain: createKeychainService(fileService),
    lifecycle: lifecycleService,
    links: linkService,
    location: createLocationService(),
    map: nativeMapService,
    permissions: createPermissionService(),
    photoPicker: photoPickerService,
    push: createPushService(AsyncStorage, subscribeToNotificationEvents),
    recordingNotification: createRecordingNotificationService(subscribeToNotificationEvents),
    share: shareService,
    // Unlike createAsyncStorage's databases, the default one is excluded from iCloud backups.
    storage: AsyncStorage,
  };
}
