import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getPageItems } from '../api/pagination';
import { routeKeys, type RouteSummary } from '../api/routeCache';
import type { Page } from '../api/types';
import { countActiveFilters, type RouteFilters } from '../runtime/routeFilters';
import { measureDistanceM, type Coordinate } from '../utils/geometry';
import { getRouteStart } from '../utils/routes';

export interface RouteCriteria {
  /** Trimmed. */
  searchText: string;
  filters: RouteFilters;
}

type SearchKey = RouteCriteria & { origin: Coordinate };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'‘’]/g, '');
}

function matchesCriteria(route: RouteSummary, { searchText, filters }: RouteCriteria): boolean {
  const routeText = normalizeText(`${route.name} ${route.areaName}`);
  const words = normalizeText(searchText).split(/[\s,-]+/);
  return (
    words.every(word => routeText.includes(word)) &&
    (!filters.buggy || route.hasBuggyBadge) &&
    (!filters.stepFree || route.stepFree) &&
    route.distanceM >= filters.minDistanceM &&
    route.distanceM <= (filters.maxDistanceM ?? Infinity) &&
    (filters.difficulty.length === 0 || filters.difficulty.includes(route.difficulty)) &&
    (filters.surface.length === 0 || filters.surface.includes(route.surface)) &&
    filters.facilities.every(facility => route.facilities.includes(facility))
  );
}

function listCachedSearches(queryClient: QueryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: routeKeys.searches })
    .filter(({ state }) => state.data !== undefined)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({
      ...(queryKey.at(-1) as SearchKey),
      routes: getPageItems(state.data as InfiniteData<Page<RouteSummary>>),
    }));
}

/**
 * Answers a search from the latest cached one within `maxMoveM` of `origin`, preferring one whose
 * filters left nothing out. Searches are never merged, because an older one can still list a route
 * that has since been hidden.
 */
export function findCachedRoutes(
  queryClient: QueryClient,
  origin: Coordinate,
  criteria: RouteCriteria,
  maxMoveM: number,
): RouteSummary[] {
  const searches = listCachedSearches(queryClient).filter(
    search => search.searchText === '' && measureDistanceM(search.origin, origin) <= maxMoveM,
  );
  const completeSearch = searches.find(
    ({ filters }) =>
      countActiveFilters(filters) === 0 ||
      JSON.stringify(filters) === JSON.stringify(criteria.filters),
  );
  const measureFromOriginM = (route: RouteSummary) =>
    measureDistanceM(origin, getRouteStart(route));
  return ((completeSearch ?? searches[0])?.routes ?? [])
    .filter(route => matchesCriteria(route, criteria))
    .sort((first, second) => measureFromOriginM(first) - measureFromOriginM(second));
}
