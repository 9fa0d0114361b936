import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Joi from 'joi';
import { isNotFoundError } from '../api/errors';
import type { KeyValueStorage } from '../services/storage';
import type { Unsubscribe } from '../services/subscription';
import { parseStoredJson } from '../utils/parseStoredJson';

const KEY_PREFIX = 'query/';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 300;
// A restored list refetches every page that it holds, one after another.
const MAX_PAGE_COUNT = 3;

interface StoredQuery {
  version: 1;
  queryKey: QueryKey;
  data: unknown;
  updatedAtMs: number;
  isPinned: boolean;
}

const storedQuerySchema = Joi.object<StoredQuery>({
  version: Joi.valid(1),
  queryKey: Joi.array(),
  data: Joi.any(),
  updatedAtMs: Joi.number(),
  isPinned: Joi.boolean(),
}).prefs({ presence: 'required' });

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function serializeQuery({ queryKey, state, meta }: Query): string {
  const isPinned = meta?.persistence === 'pinned';
  const data =
    isInfiniteData(state.data) && !isPinned
      ? {
          pages: state.data.pages.slice(0, MAX_PAGE_COUNT),
          pageParams: state.data.pageParams.slice(0, MAX_PAGE_COUNT),
        }
      : state.data;
  const updatedAtMs = state.dataUpdatedAt;
  return JSON.stringify({
    version: 1,
    queryKey,
    data,
    updatedAtMs,
    isPinned,
  } satisfies StoredQuery);
}

async function listQueryKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

/** Loads stored queries into the cache, and deletes those that are invalid or beyond the limits. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const entries = await Promise.all(
    (await listQueryKeys(storage)).map(async key => ({
      key,
      query: parseStoredJson(await storage.getItem(key).catch(() => null), storedQuerySchema),
    })),
  );
  entries.sort(
    (first, second) => (second.query?.updatedAtMs ?? 0) - (first.query?.updatedAtMs ?? 0),
  );

  const removals: Promise<void>[] = [];
  entries.forEach(({ key, query }, index) => {
    const isRecent =
      query && index < MAX_QUERY_COUNT && Date.now() - query.updatedAtMs < MAX_AGE_MS;
    if (query && (isRecent || query.isPinned)) {
      queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAtMs });
    } else {
      removals.push(storage.removeItem(key));
    }
  });
  await Promise.all(removals);
  // Invalidations are not stored, so everything restored is shown at once and then refetched.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores each query as its own entry, so that a change rewrites only that query. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStorage): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const query: Query = event.query;
    if (query.meta?.persistence === 'none') {
      return;
    }
    const key = KEY_PREFIX + query.queryHash;
    const action = event.type === 'updated' ? event.action : null;
    // The cache is disposable, so a failed write is not worth telling anyone about.
    if (action?.type === 'success') {
      storage.setItem(key, serializeQuery(query)).catch(() => {});
    } else if (
      event.type === 'removed' ||
      (action?.type === 'error' && isNotFoundError(action.error))
    ) {
      storage.removeItem(key).catch(() => {});
    }
  });
}

export async function clearPersistedQueries(storage: KeyValueStorage): Promise<void> {
  await Promise.all((await listQueryKeys(storage)).map(key => storage.removeItem(key)));
}
