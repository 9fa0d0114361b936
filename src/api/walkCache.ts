import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { updatePageItems } from './pagination';
import type { Schemas } from './types';

type WalkPages = InfiniteData<Schemas['WalkPage']>;

export const walkKeys = {
  all: ['walks'] as const,
  list: ['walks', 'list'] as const,
  totals: ['walks', 'totals'] as const,
  detail: (walkId: string) => ['walks', 'detail', walkId] as const,
};

/**
 * Writes the walk into the cached list as well as refetching it. The walk leaves the upload queue
 * next, and must not seem lost when the signal drops before the refetch.
 */
export async function cacheSavedWalk(
  queryClient: QueryClient,
  walk: Schemas['Walk'],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: walkKeys.list });
  const { id, title, startedAt, distanceM, movingSeconds, avgPaceSecPerKm } = walk;
  const { polyline, segmentStarts, visibility, publishedRouteId } = walk;
  const summary = {
    id,
    title,
    startedAt,
    distanceM,
    movingSeconds,
    avgPaceSecPerKm,
    polyline,
    segmentStarts,
    visibility,
    publishedRouteId,
  };

  queryClient.setQueryData(walkKeys.detail(id), walk);
  queryClient.setQueryData<WalkPages>(walkKeys.list, data => {
    const otherWalks = updatePageItems(data, items => items.filter(item => item.id !== id));
    const [firstPage = { items: [], nextCursor: null }, ...laterPages] = otherWalks?.pages ?? [];
    return {
      pages: [{ ...firstPage, items: [summary, ...firstPage.items] }, ...laterPages],
      pageParams: data?.pageParams ?? [undefined],
    };
  });
  void queryClient.invalidateQueries({ queryKey: walkKeys.list });
  void queryClient.invalidateQueries({ queryKey: walkKeys.totals });
}

/** Posts and routes show parts of a walk, so every query is refetched. */
export function uncacheDeletedWalk(queryClient: QueryClient, walkId: string): void {
  queryClient.removeQueries({ queryKey: walkKeys.detail(walkId) });
  queryClient.setQueryData<WalkPages>(walkKeys.list, data =>
    updatePageItems(data, items => items.filter(item => item.id !== walkId)),
  );
  void queryClient.invalidateQueries();
}

export function cachePublishedRoute(
  queryClient: QueryClient,
  walkId: string,
  publishedRouteId: string | null,
): void {
  queryClient.setQueryData<Schemas['Walk']>(
    walkKeys.detail(walkId),
    walk => walk && { ...walk, publishedRouteId },
  );
  void queryClient.invalidateQueries();
}
