import type { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { ApiError, isNetworkError } from '../api/errors';
import { getSavedRoute, routeKeys, type SavedRoute } from '../api/routeCache';
import type { Services } from '../services';
import { getPhotoFileName, PHOTO_SIZES, resolvePhotoUrl } from '../utils/photoUrls';
import { listRoutePhotoUrls } from '../utils/routes';
import { syncOfflineMaps } from './offlineMaps';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

type PhotoPaths = Partial<Record<string, string>>;

/** Keeps routes on the phone with their newest reviews, their photos and their map tiles. */
export interface SavedRoutes {
  /** The path of each completely downloaded photo, by file name. */
  photoPathStore: StoreApi<PhotoPaths>;
  /** Keeps exactly these routes. Never rejects: the next call resumes whatever failed. */
  sync(routeIds: string[]): Promise<void>;
  /** Deletes the photos and the tiles. The details go with the query cache. */
  dispose(): Promise<void>;
}

interface SavedRoutesOptions {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  userDirectory: string;
}

export function createSavedRoutes(options: SavedRoutesOptions): SavedRoutes {
  const { services, api, queryClient, userDirectory } = options;
  const { apiUrl, files, crashReporter } = services;
  const photoDirectory = `${userDirectory}/savedPhotos`;
  const mapGroupName = `favourites:${userDirectory}`;
  const photoPathStore = createStore(listPhotoPaths);
  const runSerially = pLimit(1);
  let isDisposed = false;

  function listSavedRoutes(): SavedRoute[] {
    return queryClient
      .getQueriesData<SavedRoute>({ queryKey: routeKeys.allSaved })
      .flatMap(([, savedRoute]) => savedRoute ?? []);
  }

  // Not the directory's listing, which can include the file of an interrupted download.
  function listPhotoPaths(): PhotoPaths {
    const fileNames = listSavedRoutes().flatMap(savedRoute => savedRoute.photoFileNames);
    return Object.fromEntries(fileNames.map(name => [name, `${photoDirectory}/${name}`]));
  }

  async function downloadPhotos(photoUrls: string[]) {
    const photoFileNames: string[] = [];
    let hasAllPhotos = true;
    for (const url of photoUrls) {
      for (const size of PHOTO_SIZES) {
        const name = getPhotoFileName(url, size);
        try {
          if (!photoPathStore.getState()[name] && !isDisposed) {
            await files.downloadFile(
              resolvePhotoUrl(apiUrl, url, size),
              `${photoDirectory}/${name}`,
            );
          }
          photoFileNames.push(name);
        } catch {
          hasAllPhotos = false;
        }
      }
    }
    return { photoFileNames, hasAllPhotos };
  }

  async function downloadRoute(id: string): Promise<SavedRoute> {
    const [route, reviewPage] = await Promise.all([
      api.get('/routes/{id}', { path: { id } }),
      api.get('/routes/{id}/reviews', { path: { id } }),
    ]);
    return { route, reviewPage, ...(await downloadPhotos(listRoutePhotoUrls(route))) };
  }

  async function saveRoute(routeId: string) {
    const queryKey = routeKeys.saved(routeId);
    const ageMs = Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    const isCurrent =
      getSavedRoute(queryClient, routeId)?.hasAllPhotos && ageMs < REFRESH_INTERVAL_MS;
    if (isCurrent || isDisposed) {
      return;
    }
    const queryFn = () => downloadRoute(routeId);
    await queryClient.fetchQuery({
      queryKey,
      queryFn,
      staleTime: 0,
      meta: { persistence: 'pinned' },
    });
    photoPathStore.setState(listPhotoPaths(), true);
  }

  async function removeOtherRoutes(routeIds: string[]) {
    queryClient.removeQueries({
      queryKey: routeKeys.allSaved,
      predicate: ({ queryKey }) => !routeIds.includes(String(queryKey.at(-1))),
    });
    photoPathStore.setState(listPhotoPaths(), true);
    for (const name of await files.listDirectory(photoDirectory)) {
      if (!photoPathStore.getState()[name]) {
        await files.remove(`${photoDirectory}/${name}`);
      }
    }
  }

  function reportUnexpectedError(error: unknown) {
    if (!isNetworkError(error) && !(error instanceof ApiError) && !isDisposed) {
      crashReporter.reportError(error);
    }
  }

  async function syncRoutes(routeIds: string[]) {
    for (const routeId of routeIds) {
      await saveRoute(routeId).catch(reportUnexpectedError);
    }
    if (!isDisposed) {
      await removeOtherRoutes(routeIds);
      const routes = listSavedRoutes().map(savedRoute => savedRoute.route);
      await syncOfflineMaps(services, mapGroupName, routes);
    }
  }

  return {
    photoPathStore,
    sync: routeIds => runSerially(() => syncRoutes(routeIds).catch(reportUnexpectedError)),
    async dispose() {
      isDisposed = true;
      await files.remove(photoDirectory).catch(crashReporter.reportError);
      // Signing out does not wait behind a tile download.
      syncOfflineMaps(services, mapGroupName, []).catch(crashReporter.reportError);
    },
  };
}
