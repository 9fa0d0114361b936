import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updateListedItems } from './listCache';
import { getPageItems } from './pagination';
import type { Page, Schemas } from './types';

export type Route = Schemas['Route'];
export type RouteSummary = Schemas['RouteSummary'];
export type Review = Schemas['Review'];

type RoutePages = InfiniteData<Page<RouteSummary>>;

/** A favourite as it is kept for offline use. */
export interface SavedRoute {
  route: Route;
  reviewPage: Schemas['ReviewPage'];
  /** The files whose download finished. */
  photoFileNames: string[];
  hasAllPhotos: boolean;
}

export const routeKeys = {
  all: ['routes'] as const,
  /** Every query under this key holds pages of RouteSummary. */
  lists: ['routes', 'list'] as const,
  searches: ['routes', 'list', 'search'] as const,
  favourites: ['routes', 'list', 'favourites'] as const,
  pins: ['routes', 'pins'] as const,
  detail: (routeId: string | undefined) => ['routes', 'detail', routeId] as const,
  reviews: (routeId: string) => ['routes', 'reviews', routeId] as const,
  allSaved: ['savedRoutes'] as const,
  saved: (routeId: string | undefined) => ['savedRoutes', routeId] as const,
};

export function getSavedRoute(
  queryClient: QueryClient,
  routeId: string | undefined,
): SavedRoute | undefined {
  return queryClient.getQueryData(routeKeys.saved(routeId));
}

export function findListedRoute(
  queryClient: QueryClient,
  routeId: string,
): RouteSummary | undefined {
  return queryClient
    .getQueriesData<RoutePages>({ queryKey: routeKeys.lists })
    .flatMap(([, data]) => getPageItems(data))
    .find(route => route.id === routeId);
}

function updateListedRoute(
  queryClient: QueryClient,
  routeId: string,
  updateRoute: (route: RouteSummary) => RouteSummary | null,
): void {
  updateListedItems(queryClient, routeKeys.lists, route => route.id === routeId, updateRoute);
}

export function removeListedRoute(queryClient: QueryClient, routeId: string): void {
  updateListedRoute(queryClient, routeId, () => null);
}

export function cacheFavourite(
  queryClient: QueryClient,
  routeId: string,
  isFavourite: boolean,
): void {
  queryClient.setQueryData<Route>(
    routeKeys.detail(routeId),
    route => route && { ...route, isFavourite },
  );
  updateListedRoute(queryClient, routeId, route => ({ ...route, isFavourite }));
}

/**
 * Writes the user's review, or its deletion, into the cache as well as refetching. A review leaves
 * the upload queue next, and must not seem lost when the signal drops before the refetch.
 */
export async function cacheOwnReview(
  queryClient: QueryClient,
  routeId: string,
  ownReview: Review | null,
): Promise<void> {
  const queryKey = routeKeys.detail(routeId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Route>(queryKey, route => route && { ...route, ownReview });
  void queryClient.invalidateQueries({ queryKey: routeKeys.all });
}
