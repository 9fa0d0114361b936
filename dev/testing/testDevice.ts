import { createCredentials } from '../../src/api/credentials';
import { getAppRuntime } from '../../src/runtime/appRuntime';
import { createFakeDevice, type FakeDeviceOptions } from '../fakes/createFakeDevice';
import { GRANTED_LOCATION } from '../fakes/deviceSettings';
import { startInMemoryApi, type InMemoryApi } from '../inMemoryApi/startInMemoryApi';
import { createFakeMapService } from '../map/fakeMapService';

const cleanups: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

/** An in-memory API that closes after the test. */
export async function startTestApi() {
  const api = await startInMemoryApi();
  cleanups.push(api.close);
  return api;
}

export interface TestDeviceOptions extends Omit<FakeDeviceOptions, 'apiUrl' | 'map'> {
  /** The default is a signed-in phone with location granted; false is a fresh installation. */
  isSignedIn?: boolean;
}

export function createTestDevice(
  api: InMemoryApi,
  { isSignedIn = true, settings, ...options }: TestDeviceOptions = {},
) {
  const map = createFakeMapService();
  const signedInSettings = isSignedIn && {
    keychainSecret: JSON.stringify(createCredentials(api.accounts.issueTokens())),
    locationPermission: GRANTED_LOCATION,
  };
  const device = createFakeDevice({
    ...options,
    apiUrl: api.url,
    map,
    settings: { ...signedInSettings, ...settings },
  });
  cleanups.push(async () => {
    const runtime = await getAppRuntime(device.services);
    await runtime.scopeStore.getState().scope?.dispose();
  });
  return { ...device, map };
}

/** Starts the app's runtime without screens. */
export async function startTestRuntime(api: InMemoryApi, options?: TestDeviceOptions) {
  const device = createTestDevice(api, options);
  const runtime = await getAppRuntime(device.services);
  return { device, runtime, scope: runtime.scopeStore.getState().scope! };
}
