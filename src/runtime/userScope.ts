import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAuthenticatedTransport } from '../api/authenticatedTransport';
import { createApiClient, type ApiClient } from '../api/client';
import type { CurrentUser } from '../api/credentials';
import { createQueryClient } from '../api/queryClient';
import type { Session } from '../api/session';
import type { SendRequest } from '../api/transport';
import {
  connectNotificationDelivery,
  connectReminders,
} from '../notifications/connectNotifications';
import { ACTIVE_ROUTE_GROUP, syncOfflineMaps } from '../offline/offlineMaps';
import { createPrefixedStorage } from '../offline/prefixedStorage';
import { clearPersistedQueries, persistQueries, restoreQueries } from '../offline/queryPersistence';
import { clearQueuedRecording } from '../offline/saveRecordedWalk';
import { createUserUploadQueue, type UserUploadQueue } from '../offline/userUploadQueue';
import { createRecorder } from '../recording/createRecorder';
import { createSavedRoutes, type SavedRoutes } from '../offline/savedRoutes';
import { createLocationWatcher, type LocationWatcher } from '../recording/locationWatcher';
import type { Recorder } from '../recording/recorderTypes';
import { connectRecordingNotification } from '../recording/recordingNotification';
import { connectEventUpdates } from '../realtime/connectEventUpdates';
import { createRealtimeClient, type RealtimeClient } from '../realtime/realtimeClient';
import type { Services } from '../services';
import type { KeyValueStorage } from '../services/storage';
import type { ConnectionState } from './connection';
import { getUserDirectory } from './eraseUserData';
import { loadOnboardingStore, type OnboardingState } from './onboarding';
import { loadRouteFilterStore, type RouteFilters } from './routeFilters';
import { loadSearchOrigin, type SearchOrigin } from './searchOrigin';

/** What belongs to one signed-in user and lives outside React. The next user sees none of it. */
export interface UserScope {
  userId: string;
  userStore: StoreApi<CurrentUser>;
  /** The user's directory in the file service. */
  directory: string;
  /** The user's own keys. */
  storage: KeyValueStorage;
  api: ApiClient;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  locationWatcher: LocationWatcher;
  recorder: Recorder;
  uploadQueue: UserUploadQueue;
  onboardingStore: StoreApi<OnboardingState>;
  routeFilterStore: StoreApi<RouteFilters>;
  savedRoutes: SavedRoutes;
  searchOrigin: SearchOrigin;
  /** Runs at sign-out. Deletes the cache, and keeps whatever the server has not yet received. */
  dispose(): Promise<void>;
}

export interface UserScopeDependencies {
  services: Services;
  session: Session;
  sendRequest: SendRequest;
  connectionStore: StoreApi<ConnectionState>;
}

/** Reads only local storage, so that the app starts without a network. */
export async function createUserScope(
  user: CurrentUser,
  { services, session, sendRequest }: UserScopeDependencies,
): Promise<UserScope> {
  const userId = user.id;
  const directory = getUserDirectory(userId);
  const storage = createPrefixedStorage(services.storage, `${directory}/`);
  const api = createApiClient(createAuthenticatedTransport(sendRequest, session, userId));
  const cleanups: (() => unknown)[] = [];

  const userStore = createStore<CurrentUser>(() => user);
  cleanups.push(
    session.store.subscribe(({ credentials }) => {
      if (credentials?.user.id === userId) {
        userStore.setState(credentials.user, true);
      }
    }),
  );

  const queryClient = createQueryClient();
  await restoreQueries(queryClient, storage).catch(services.crashReporter.reportError);
  cleanups.push(persistQueries(queryClient, storage));

  const realtime = createRealtimeClient({ services, session, userId });
  const notificationDependencies = { services, api, queryClient, realtime, userId };
  cleanups.push(
    realtime.dispose,
    connectEventUpdates(realtime, queryClient),
    connectNotificationDelivery(notificationDependencies),
    connectReminders(notificationDependencies),
  );

  const locationWatcher = createLocationWatcher(services.location);
  cleanups.push(
    // The user may be returning from Settings with the permission restored.
    services.lifecycle.subscribe(isForeground => {
      if (isForeground && locationWatcher.store.getState().errorCode) {
        locationWatcher.restart();
      }
    }),
  );
  const recorder = createRecorder({ ...services, locationWatcher, userDirectory: directory });
  await recorder.waitUntilRestored();
  cleanups.push(
    connectRecordingNotification(recorder, services, () => userStore.getState().units),
    recorder.dispose,
  );

  const uploadQueue = createUserUploadQueue(services, directory, { api, queryClient });
  cleanups.push(uploadQueue.dispose);
  await uploadQueue.waitUntilLoaded();
  await clearQueuedRecording({ recorder, uploadQueue }).catch(services.crashReporter.reportError);

  const onboardingStore = await loadOnboardingStore(storage, services.permissions);

  const routeFilterStore = await loadRouteFilterStore(storage);
  const savedRoutes = createSavedRoutes({ services, api, queryClient, userDirectory: directory });
  cleanups.push(savedRoutes.dispose);
  cleanups.push(() =>
    syncOfflineMaps(services, ACTIVE_ROUTE_GROUP, []).catch(services.crashReporter.reportError),
  );

  const searchOrigin = await loadSearchOrigin(storage, services.permissions, locationWatcher);
  cleanups.push(searchOrigin.dispose);

  return {
    userId,
    userStore,
    directory,
    storage,
    api,
    queryClient,
    realtime,
    locationWatcher,
    recorder,
    uploadQueue,
    onboardingStore,
    routeFilterStore,
    savedRoutes,
    searchOrigin,
    async dispose() {
      await Promise.all(cleanups.map(runCleanup => runCleanup()));
      queryClient.clear();
      await clearPersistedQueries(storage);
    },
  };
}
