import { del, entries, set } from 'idb-keyval';
import type { LocationFix } from '../../src/services/location';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import type { DiskValue, FakeDisk } from '../fakes/fakeDisk';
import { previewMapService } from '../map/previewMapService';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { installNetworkSwitch } from './networkSwitch';
import { SETTINGS_STORAGE_KEY } from './previewSettings';
import { installTimerFreeze, waitUnfrozen } from './timerFreeze';

const DEFAULT_API_PORT = 3000;

export interface PreviewDevice extends FakeDevice {
  /** Reports the fixes with their own intervals, divided by speed. Infinity does not wait. */
  replayTrack(fixes: LocationFix[], speed: number, signal?: AbortSignal): Promise<void>;
}

declare global {
  interface Window {
    /** For the preview's controls and the end-to-end tests. */
    device: PreviewDevice;
  }
}

async function openBrowserDisk(): Promise<FakeDisk> {
  const objectUrls = new WeakMap<Blob, string>();
  return {
    entries: new Map(await entries<string, DiskValue>()),
    saveEntry: (key, value) => (value === undefined ? del(key) : set(key, value)),
    createUri(content) {
      const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(content);
      objectUrls.set(content, objectUrl);
      return objectUrl;
    },
    async readUri(uri) {
      const response = await fetch(uri);
      if (!response.ok) {
        throw new Error(`Download failed with status ${response.status}`);
      }
      return response.blob();
    },
  };
}

/** The page's query string can set apiUrl, and the initialUrl that launched the app. */
export async function createPreviewDevice(): Promise<PreviewDevice> {
  const parameters = new URLSearchParams(location.search);
  const apiUrl = parameters.get('apiUrl') ?? `http://${location.hostname}:${DEFAULT_API_PORT}`;
  const device = createFakeDevice({
    apiUrl,
    map: previewMapService,
    disk: await openBrowserDisk(),
    settings: JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
    initialUrl: parameters.get('initialUrl'),
  });
  device.settings.subscribe(state =>
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(state)),
  );

  let isReplaying = false;
  setInterval(() => isReplaying || device.location.emitFix(), 1000);
  installNetworkSwitch(apiUrl, device.settings);
  const setTimersFrozen = installTimerFreeze();

  return {
    ...device,
    services: {
      ...device.services,
      photoPicker: browserPhotoPicker,
      documentPicker: browserDocumentPicker,
      crashReporter: { reportError: error => console.error(error) },
    },
    setLocked(isLocked) {
      setTimersFrozen(isLocked);
      device.setLocked(isLocked);
    },
    async replayTrack(fixes, speed, signal) {
      isReplaying = true;
      for (const [index, fix] of fixes.entries()) {
        const elapsedMs = fix.timestampMs - (fixes[index - 1] ?? fix).timestampMs;
        await (speed === Infinity ? Promise.resolve() : waitUnfrozen(elapsedMs / speed));
        if (signal?.aborted) {
          break;
        }
        device.location.moveTo(fix, elapsedMs);
      }
      isReplaying = false;
    },
  };
}
