import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { MapService, SnapshotRequest } from '../../services/map';

export const MAX_CONCURRENT_SNAPSHOTS = 2;
export const MAX_CACHED_SNAPSHOTS = 60;
export const SNAPSHOT_TIMEOUT_MS = 10_000;

interface SnapshotCache {
  getCachedUri(key: string): string | undefined;
  /**
   * Tries the requests in order and returns the first image, or undefined when all fail or
   * `signal` is aborted while waiting. Only the first request's image is cached.
   */
  loadUri(
    key: string,
    requests: SnapshotRequest[],
    signal: AbortSignal,
  ): Promise<string | undefined>;
}

/** Images stay in memory, so no picture of where a user walks is left on the phone. */
export function createSnapshotCache(map: MapService): SnapshotCache {
  const limitConcurrency = pLimit(MAX_CONCURRENT_SNAPSHOTS);
  // Insertion order is recency of use.
  const urisByKey = new Map<string, string>();

  function storeUri(key: string, uri: string): void {
    urisByKey.delete(key);
    urisByKey.set(key, uri);
    for (const expiredKey of [...urisByKey.keys()].slice(0, -MAX_CACHED_SNAPSHOTS)) {
      urisByKey.delete(expiredKey);
    }
  }

  const loadUri: SnapshotCache['loadUri'] = async (key, requests, signal) => {
    for (const [index, request] of requests.entries()) {
      if (signal.aborted) {
        return undefined;
      }
      const uri =
        urisByKey.get(key) ??
        (await pTimeout(map.createSnapshot(request), SNAPSHOT_TIMEOUT_MS).catch(() => undefined));
      if (uri !== undefined) {
        if (index === 0) {
          storeUri(key, uri);
        }
        return uri;
      }
    }
    return undefined;
  };

  return {
    getCachedUri: key => urisByKey.get(key),
    loadUri: (key, requests, signal) => limitConcurrency(loadUri, key, requests, signal),
  };
}

const cachesByService = new WeakMap<MapService, SnapshotCache>();

export function getSnapshotCache(map: MapService): SnapshotCache {
  const cache = cachesByService.get(map) ?? createSnapshotCache(map);
  cachesByService.set(map, cache);
  return cache;
}
