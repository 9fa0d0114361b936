import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { isNetworkError } from './errors';
import { getPageItems, updatePageItems } from './pagination';
import type { Page } from './types';

/**
 * Replaces each matching item of the cached lists under `queryKey`, or removes it when `updateItem`
 * returns null. The lists keep their age, and those without a match are not written.
 */
export function updateListedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isMatch: (item: Item) => boolean,
  updateItem: (item: Item) => Item | null,
): void {
  const updateItems = (items: Item[]) =>
    items.flatMap(item => (isMatch(item) ? (updateItem(item) ?? []) : item));
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data as InfiniteData<Page<Item>> | undefined;
    if (getPageItems(data).some(isMatch)) {
      const updatedAt = query.state.dataUpdatedAt;
      queryClient.setQueryData(query.queryKey, updatePageItems(data, updateItems), { updatedAt });
    }
  }
}

/** Without a network or data of its own, `query` gets the latest data cached under `queryKey`. */
export function withOfflineFallback<Query extends { data: unknown; error: unknown }>(
  queryClient: QueryClient,
  query: Query,
  queryKey: QueryKey,
): Query {
  if (query.data !== undefined || !isNetworkError(query.error)) {
    return query;
  }
  const [latestQuery] = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return { ...query, data: latestQuery?.state.data };
}
