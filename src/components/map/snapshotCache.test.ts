import { createFakeMapService } from '../../../dev/map/fakeMapService';
import {
  createSnapshotCache,
  MAX_CACHED_SNAPSHOTS,
  MAX_CONCURRENT_SNAPSHOTS,
  SNAPSHOT_TIMEOUT_MS,
} from './snapshotCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCache(snapshotOutcome = 'succeed') {
  const map = Object.assign(createFakeMapService(), { snapshotOutcome });
  const cache = createSnapshotCache(map);
  const loadUri = (key, requests = [{}], signal = new AbortController().signal) =>
    cache.loadUri(key, requests, signal);
  return { map, cache, loadUri };
}

test('renders a view once', async () => {
  const { map, loadUri } = createCache();
  await loadUri('a');

  await loadUri('a');

  expect(map.snapshotRequests).toHaveLength(1);
});

test('limits the number of snapshots in progress', async () => {
  const { map, loadUri } = createCache('hang');

  ['a', 'b', 'c', 'd'].forEach(key => loadUri(key));
  await jest.advanceTimersByTimeAsync(1);

  expect(map.snapshotRequests).toHaveLength(MAX_CONCURRENT_SNAPSHOTS);
});

test('gives up on a snapshot that never settles', async () => {
  const { loadUri } = createCache('hang');

  const result = loadUri('a');
  await jest.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS);

  expect(await result).toBeUndefined();
});

test('returns a fallback image without caching it', async () => {
  const { map, cache, loadUri } = createCache();
  jest.spyOn(map, 'createSnapshot').mockRejectedValueOnce(new Error('Tile error'));

  expect(await loadUri('a', [{}, {}])).toBe('snapshot://1');
  expect(cache.getCachedUri('a')).toBeUndefined();
});

test('skips a row that scrolled away while it was waiting', async () => {
  const { map, loadUri } = createCache();
  const controller = new AbortController();

  const result = loadUri('a', [{}], controller.signal);
  controller.abort();
  await result;

  expect(map.snapshotRequests).toEqual([]);
});

test('evicts the least recently used image', async () => {
  const { cache, loadUri } = createCache();
  for (let index = 0; index < MAX_CACHED_SNAPSHOTS; index += 1) {
    await loadUri(`view-${index}`);
  }
  await loadUri('view-0');

  await loadUri('another');

  expect(cache.getCachedUri('view-0')).toBeDefined();
  expect(cache.getCachedUri('view-1')).toBeUndefined();
});
