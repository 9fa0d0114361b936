import fc from 'fast-check';
import { Refusal } from '../../dev/inMemoryApi/handlerTypes';
import { scheduleTermination } from '../../dev/testing/scheduleTermination';
import { createTestDevice, startTestApi } from '../../dev/testing/testDevice';
import { walkOnDevice } from '../../dev/testing/walkOnDevice';
import { getAppRuntime } from '../runtime/appRuntime';
import { buildWalkTrack, UNSET_ATTRIBUTES } from '../utils/walkContent';
import { saveRecordedWalk } from './saveRecordedWalk';

const TARGET_DISTANCE_M = 100;
/** Ten seconds of fixes at 1 m/s, and the 10 m that can lie beyond the last accepted point. */
const MAX_LOSS_M = 20;
const NO_TERMINATION = { writeCount: Infinity, writtenRatio: 1 };
const ROUTE = {
  name: 'Loop',
  buggyFriendly: true,
  stepFree: true,
  surface: 'paved',
  difficulty: 'easy',
};

const createRefusal = status => new Refusal(status, { code: 'scripted', message: 'Scripted' });
const FAILURES = {
  lostRequest: 'lostRequest',
  lostResponse: 'lostResponse',
  serverError: createRefusal(500),
  rateLimit: createRefusal(429),
};

const launchArbitrary = fc.record({
  termination: fc.record({
    writeCount: fc.nat(12),
    writtenRatio: fc.constantFrom(0, 0.5, 1),
  }),
  isTokenExpired: fc.boolean(),
  failures: fc.array(
    fc.tuple(
      fc.constantFrom('POST /media', 'POST /walks', 'POST /routes', 'POST /posts'),
      fc.constantFrom(...Object.keys(FAILURES)),
    ),
    { maxLength: 3 },
  ),
});

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 1));

/** A parent who keeps reopening the app until one walk is recorded, saved and uploaded. */
function createScenario(api) {
  const disk = { entries: new Map() };
  const progress = { recordedM: 0, isSaveConfirmed: false };
  let settings = {};

  async function recordWalk({ recorder }, device, isTerminated) {
    if (recorder.store.getState().status === 'idle') {
      recorder.start(null);
    }
    recorder.resume();
    while (!isTerminated() && recorder.liveStore.getState().distanceM < TARGET_DISTANCE_M) {
      walkOnDevice(device, [{ seconds: 10 }]);
      await yieldToEventLoop();
      if (!isTerminated()) {
        progress.recordedM = recorder.liveStore.getState().distanceM;
      }
    }
    recorder.finish();
  }

  async function saveWalk(scope) {
    const { id, segments, statistics } = scope.recorder.store.getState().finishedWalk;
    const photos = [
      await scope.uploadQueue.importPhoto({ uri: 'file:///ducks', mimeType: 'image/jpeg' }),
    ];
    const walk = {
      ...UNSET_ATTRIBUTES,
      ...buildWalkTrack(segments, statistics, 0),
      id,
      title: 'Loop',
    };
    await saveRecordedWalk(scope, {
      walk,
      photos,
      sharedPhotos: photos,
      route: ROUTE,
      post: { caption: '' },
    });
    progress.isSaveConfirmed = true;
  }

  function listCopies({ recorder, uploadQueue }) {
    const queuedWalks = uploadQueue.store.getState().items.filter(item => item.kind === 'walk');
    return [
      ...(recorder.store.getState().status === 'idle' ? [] : [recorder.liveStore.getState()]),
      ...queuedWalks.map(item => item.payload.walk),
      ...api.walks.rows.values(),
    ];
  }

  async function runLaunch({ termination, isTokenExpired, failures }) {
    const device = createTestDevice(api, { disk, settings });
    const isTerminated = scheduleTermination(device, termination);
    failures.forEach(([operation, name]) => api.failNext(operation, FAILURES[name]));
    if (isTokenExpired) {
      api.accounts.accessTokens.clear();
    }
    const { scope } = (await getAppRuntime(device.services)).scopeStore.getState();
    const { recorder, uploadQueue } = scope;

    const copies = listCopies(scope);
    const keptM = Math.max(0, ...copies.map(copy => copy.distanceM));
    expect(keptM).toBeGreaterThanOrEqual(progress.recordedM - MAX_LOSS_M);

    try {
      if (copies.length === 0 || recorder.store.getState().status !== 'idle') {
        if (recorder.store.getState().status !== 'finished') {
          await recordWalk(scope, device, isTerminated);
        }
        await saveWalk(scope);
      }
    } catch (error) {
      if (!isTerminated()) {
        throw error;
      }
    }
    const isPending = item => item.status === 'pending';
    while (!isTerminated() && uploadQueue.store.getState().items.some(isPending)) {
      // Returning to the foreground ends the backoff.
      device.setLocked(false);
      await yieldToEventLoop();
    }
    const { position, clockOffsetMs } = device.settings.getState();
    settings = { position, clockOffsetMs };
    await scope.dispose();
    return scope;
  }

  return { runLaunch, progress };
}

test('a walk reaches the server exactly once, wherever the app is terminated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(launchArbitrary, { minLength: 3, maxLength: 8 }), async launches => {
      const api = await startTestApi();
      const { runLaunch, progress } = createScenario(api);
      for (const launch of launches) {
        await runLaunch(launch);
      }

      const scope = await runLaunch({ termination: NO_TERMINATION, failures: [] });

      const walks = [...api.walks.rows.values()];
      expect(walks).toHaveLength(1);
      expect(walks[0].distanceM).toBeGreaterThanOrEqual(TARGET_DISTANCE_M - MAX_LOSS_M);
      expect(walks[0].photoIds.map(id => api.media.ids.has(id))).toEqual([true]);
      expect(scope.uploadQueue.store.getState().items).toEqual([]);
      for (const { size } of [api.walks.publishedRoutes, api.community.posts]) {
        expect(progress.isSaveConfirmed ? [1] : [0, 1]).toContain(size);
      }
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
}, 180_000);
