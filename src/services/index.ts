import type { ComponentType } from 'react';
import type { CrashReporter } from './crashReporter';
import type { Clock, ConnectivityService, LifecycleService } from './deviceState';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushService, RecordingNotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { DateTimePickerProps, DocumentPickerService, PhotoPickerService } from './pickers';
import type { LinkService, ShareService } from './sharing';
import type { KeychainService, KeyValueStorage } from './storage';

/** Everything that the app needs from a device. The entry point passes it to App. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPickerService;
  files: FileService;
  keychain: KeychainService;
  lifecycle: LifecycleService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  permissions: PermissionService;
  photoPicker: PhotoPickerService;
  push: PushService;
  recordingNotification: RecordingNotificationService;
  share: ShareService;
  storage: KeyValueStorage;
}
