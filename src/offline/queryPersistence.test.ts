import { createFakeStorage } from '../../dev/fakes/fakeDisk';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { ApiError, NetworkError } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';

const DAY_MS = 24 * 60 * 60 * 1000;

function createPersistedClient() {
  const storage = createFakeStorage({ entries: new Map() }, () => false);
  const queryClient = createQueryClient();
  persistQueries(queryClient, storage);
  async function readAfterRelaunch(queryKey) {
    const relaunchedClient = createQueryClient();
    await restoreQueries(relaunchedClient, storage);
    return relaunchedClient.getQueryData(queryKey);
  }
  return { storage, queryClient, readAfterRelaunch };
}

it('restores a query that is 29 days old', async () => {
  const { queryClient, readAfterRelaunch } = createPersistedClient();
  queryClient.setQueryData(['routes'], ['park'], { updatedAt: Date.now() - 29 * DAY_MS });
  expect(await readAfterRelaunch(['routes'])).toEqual(['park']);
});

it('drops a query that is 31 days old', async () => {
  const { queryClient, readAfterRelaunch } = createPersistedClient();
  queryClient.setQueryData(['routes'], ['park'], { updatedAt: Date.now() - 31 * DAY_MS });
  expect(await readAfterRelaunch(['routes'])).toBeUndefined();
});

it('restores a pinned query at any age', async () => {
  const { queryClient, readAfterRelaunch } = createPersistedClient();
  queryClient.setQueryDefaults(['routes'], { meta: { persistence: 'pinned' } });
  queryClient.setQueryData(['routes'], ['park'], { updatedAt: Date.now() - 400 * DAY_MS });
  expect(await readAfterRelaunch(['routes'])).toEqual(['park']);
});

it('drops a query whose content the server has removed', async () => {
  const { queryClient, readAfterRelaunch } = createPersistedClient();
  queryClient.setQueryData(['routes'], ['park'], { updatedAt: Date.now() - DAY_MS });
  const queryFn = () => Promise.reject(new ApiError(404, 'not_found', 'Removed.'));
  await queryClient.prefetchQuery({ queryKey: ['routes'], queryFn });
  expect(await readAfterRelaunch(['routes'])).toBeUndefined();
});

it('restores other queries when one entry is truncated', async () => {
  const { storage, queryClient, readAfterRelaunch } = createPersistedClient();
  queryClient.setQueryData(['routes'], ['park']);
  await storage.setItem('query/["feed"]', '{"version":1,"que');
  expect(await readAfterRelaunch(['routes'])).toEqual(['park']);
});

it('deletes the stored cache at sign-out', async () => {
  const { device, runtime, scope } = await startTestRuntime(await startTestApi());
  scope.queryClient.setQueryData(['walks'], ['School run']);

  await runtime.session.signOut();
  await runtime.synchronizeScope();

  expect([...device.disk.entries.values()].join()).not.toContain('School run');
});

it('does not show removed content again when the network fails later', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['routes'], ['park'], { updatedAt: Date.now() - DAY_MS });
  for (const error of [new ApiError(404, 'not_found', 'Removed.'), new NetworkError('offline')]) {
    await queryClient.prefetchQuery({ queryKey: ['routes'], queryFn: () => Promise.reject(error) });
  }
  expect(queryClient.getQueryData(['routes'])).toBeUndefined();
});
