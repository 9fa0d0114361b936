import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../context/UserScopeContext';
import { findCachedRoutes, type RouteCriteria } from '../offline/cachedRouteSearch';
import type { Bounds, Coordinate } from '../utils/geometry';
import { ApiError } from './errors';
import { limits } from './generated/limits';
import { cursorPagination, getPageItems } from './pagination';
import { routeKeys, type RouteSummary } from './routeCache';
import type { Schemas } from './types';

/** For queries that each keystroke or map move creates. */
const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * 60_000, meta: { persistence: 'none' } } as const;

export interface RouteSearch {
  query: UseInfiniteQueryResult<InfiniteData<Schemas['RouteSearchPage']>>;
  /** The server's results or, until they arrive, the last cached ones. */
  routes: RouteSummary[];
  isRadiusExpanded: boolean;
}

function toFilterParameters({ searchText, filters }: RouteCriteria) {
  const q = [...searchText].slice(0, limits.searchText.maxLength).join('');
  return { ...filters, maxDistanceM: filters.maxDistanceM ?? undefined, q: q || undefined };
}

/** `origin` and `criteria` must keep their identity between renders. Idle without an origin. */
export function useRouteSearch(origin: Coordinate | null, criteria: RouteCriteria): RouteSearch {
  const api = useApi();
  const queryClient = useQueryClient();
  const parameters = origin && {
    lat: origin.lat,
    lng: origin.lng,
    ...toFilterParameters(criteria),
  };
  const query = useInfiniteQuery({
    ...cursorPagination,
    ...(criteria.searchText !== '' && TRANSIENT_QUERY_OPTIONS),
    queryKey: [...routeKeys.searches, { origin, ...criteria }],
    queryFn: parameters
      ? ({ pageParam: cursor, signal }) =>
          api.get('/routes', { query: { ...parameters, cursor }, signal })
      : skipToken,
  });

  const { data } = query;
  // While a response is still possible, results for a distant place would only flash past.
  const maxMoveM = query.error ? Infinity : limits.routeRadiusM.default;
  // A refusal has no offline banner, so it must not be covered by cached results.
  const isRefused = query.error instanceof ApiError;
  const routes = useMemo(
    () =>
      !data && origin && !isRefused
        ? findCachedRoutes(queryClient, origin, criteria, maxMoveM)
        : getPageItems(data),
    [data, origin, isRefused, queryClient, criteria, maxMoveM],
  );

  const radiusM = data?.pages[0]?.radiusM ?? 0;
  return {
    query,
    routes,
    isRadiusExpanded: radiusM > limits.routeRadiusM.default && routes.length > 0,
  };
}

/** Keeps the previous pins on the map while those of new `bounds` load. */
export function useRoutePinsQuery(
  bounds: Bounds | null,
  criteria: RouteCriteria,
): UseQueryResult<Schemas['RoutePin'][]> {
  const api = useApi();
  const query = bounds && {
    west: Math.max(bounds[0], -180),
    south: bounds[1],
    east: Math.min(bounds[2], 180),
    north: bounds[3],
    ...toFilterParameters(criteria),
  };
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...routeKeys.pins, query],
    queryFn: query
      ? async ({ signal }) => (await api.get('/routes/pins', { query, signal })).items
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
