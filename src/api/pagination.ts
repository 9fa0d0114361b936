import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from './types';

/** Spread into the options of useInfiniteQuery for any list that returns {items, nextCursor}. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }): string | undefined =>
    lastPage.nextCursor ?? undefined,
};

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Rewrites the items of a cached list, for use with setQueriesData. */
export function updatePageItems<Item, ItemPage extends Page<Item>>(
  data: InfiniteData<ItemPage & Page<Item>> | undefined,
  updateItems: (items: Item[]) => Item[],
): InfiniteData<ItemPage> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) })),
    }
  );
}

/** Adds an item to the start of a cached list, for use with setQueryData. */
export function prependPageItem<Item>(
  data: InfiniteData<Page<Item>> | undefined,
  item: Item,
): InfiniteData<Page<Item>> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) =>
        index === 0 ? { ...page, items: [item, ...page.items] } : page,
      ),
    }
  );
}
