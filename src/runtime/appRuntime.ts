import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/client';
import { createSession, type Session } from '../api/session';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { watchConnection, type ConnectionState } from './connection';
import { completeForcedSignOut } from './forcedSignOut';
import { watchIncomingLinks, type IncomingLinkState } from './incomingLinks';
import { loadDevicePreferences, type DevicePreferences } from './preferences';
import { createUserScope, type UserScope } from './userScope';

export interface ScopeState {
  /** Null while signed out. */
  scope: UserScope | null;
  /** Why the stored session or the user's local data could not be opened. */
  error: unknown;
}

/** What lives as long as the JavaScript process, whoever is signed in. */
export interface AppRuntime {
  /** For the operations that need no token. */
  publicApi: ApiClient;
  session: Session;
  scopeStore: StoreApi<ScopeState>;
  connectionStore: StoreApi<ConnectionState>;
  preferencesStore: StoreApi<DevicePreferences>;
  incomingLinkStore: StoreApi<IncomingLinkState>;
  /** Resolves once the scope matches the session. Also retries after an error. */
  synchronizeScope(): Promise<void>;
}

async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const connectionStore = watchConnection(services);
  const incomingLinkStore = watchIncomingLinks(services);
  const sendRequest = createTransport(services.apiUrl, isServerReachable =>
    connectionStore.setState({ isServerReachable }),
  );
  const publicApi = createApiClient(sendRequest);
  const session = createSession(publicApi, services);
  const scopeStore = createStore<ScopeState>(() => ({ scope: null, error: null }));

  let isSessionRestored = false;

  async function replaceScope() {
    if (!isSessionRestored) {
      await session.restore();
      isSessionRestored = true;
      session.store.subscribe(synchronizeScope);
    }
    const user = session.store.getState().credentials?.user;
    const { scope } = scopeStore.getState();
    if (scope && scope.userId === user?.id) {
      return;
    }
    scopeStore.setState({ scope: null, error: null });
    await scope?.dispose().catch(services.crashReporter.reportError);
    if (scope && session.store.getState().isExpired) {
      await completeForcedSignOut(services, scope).catch(services.crashReporter.reportError);
    }
    if (user) {
      const dependencies = { services, session, sendRequest, connectionStore };
      scopeStore.setState({ scope: await createUserScope(user, dependencies) });
    }
  }

  let scopeReplacement = Promise.resolve();
  function synchronizeScope() {
    scopeReplacement = scopeReplacement.then(replaceScope).catch(error => {
      services.crashReporter.reportError(error);
      scopeStore.setState({ error });
    });
    return scopeReplacement;
  }

  const [preferencesStore] = await Promise.all([
    loadDevicePreferences(services.storage),
    synchronizeScope(),
  ]);

  return {
    publicApi,
    session,
    scopeStore,
    connectionStore,
    preferencesStore,
    incomingLinkStore,
    synchronizeScope,
  };
}

const runtimesByServices = new WeakMap<Services, Promise<AppRuntime>>();

/**
 * Android unmounts the app when it is swiped away during a walk, while the process keeps recording.
 * The next mount therefore has to find the same runtime.
 */
export function getAppRuntime(services: Services): Promise<AppRuntime> {
  const runtime = runtimesByServices.get(services) ?? createAppRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
