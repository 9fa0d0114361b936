import fc from 'fast-check';
import { createFakeFiles } from '../../dev/fakes/fakeDisk';
import { generateTrack, TRACK_START_TIME_MS } from '../../dev/tracks/generateTrack';
import { finishWalk, launchReplayRecorder } from '../../dev/tracks/replayRecorder';

/** A walk at 1 m/s, so a fix's index is both its second and its metre. */
const FIXES = generateTrack([{ seconds: 600 }]);
const HOUR_MS = 3_600_000;

const shiftTime = (fixes, offsetMs) =>
  fixes.map(fix => ({ ...fix, timestampMs: fix.timestampMs + offsetMs }));
const waitForWrites = () => new Promise(resolve => setImmediate(resolve));

async function startWalk({ routeId = null, startTimeMs = TRACK_START_TIME_MS } = {}) {
  const disk = { entries: new Map(), isFull: false };
  const files = createFakeFiles(disk, () => disk.isFull);
  const device = await launchReplayRecorder(files, startTimeMs);
  device.recorder.start(routeId);
  async function crashAndRelaunch() {
    await waitForWrites();
    return launchReplayRecorder(files, TRACK_START_TIME_MS);
  }
  function editLog(edit) {
    const [[key, text]] = disk.entries;
    disk.entries.set(key, edit(text));
  }
  return { ...device, disk, crashAndRelaunch, editLog };
}

describe('recording', () => {
  it('counts neither the time nor the distance of a pause', async () => {
    const { recorder, emitFixes } = await startWalk();
    emitFixes(FIXES.slice(0, 101));
    recorder.pause();
    emitFixes(FIXES.slice(101, 220));
    recorder.resume();
    emitFixes(FIXES.slice(220, 321));
    expect(finishWalk(recorder).statistics).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      movingSeconds: 200,
    });
  });

  it('stops the location watcher while paused', async () => {
    const { recorder, isWatching } = await startWalk();
    recorder.pause();
    expect(isWatching()).toBe(false);
  });

  it('ignores Start during a walk', async () => {
    const { recorder, emitFixes } = await startWalk();
    emitFixes(FIXES.slice(0, 101));
    recorder.start(null);
    expect(finishWalk(recorder).statistics.movingSeconds).toBe(100);
  });

  it('keeps the time since the signal was lost when the walk finishes', async () => {
    const { recorder, emitFixes, advanceClock } = await startWalk();
    emitFixes(FIXES.slice(0, 101));
    advanceClock(45_000);
    expect(finishWalk(recorder).statistics.movingSeconds).toBe(145);
  });

  it('reports that the walker is stationary after two minutes', async () => {
    const { recorder, emitFixes } = await startWalk();
    emitFixes(generateTrack([{ seconds: 100 }, { seconds: 125, speedMPerS: 0 }]));
    expect(recorder.liveStore.getState().motion).toBe('stationary');
  });

  it('ignores a cached fix from before Start', async () => {
    const { recorder, emitFixes } = await startWalk({ startTimeMs: FIXES[40].timestampMs });
    emitFixes([FIXES[0], ...FIXES.slice(40, 141)]);
    expect(finishWalk(recorder).statistics.distanceM).toBeCloseTo(100, 0);
  });
});

describe('a changed clock', () => {
  it('loses nothing when it is set back', async () => {
    const { recorder, emitFixes } = await startWalk();
    emitFixes([...FIXES.slice(0, 300), ...shiftTime(FIXES.slice(300), -HOUR_MS)]);
    expect(finishWalk(recorder).statistics).toMatchObject({
      distanceM: expect.closeTo(600, 0),
      movingSeconds: 600,
    });
  });

  it('adds at most two minutes when it is set forward', async () => {
    const { recorder, emitFixes } = await startWalk();
    emitFixes([...FIXES.slice(0, 300), ...shiftTime(FIXES.slice(300), HOUR_MS)]);
    const { distanceM, movingSeconds } = finishWalk(recorder).statistics;
    expect(distanceM).toBeCloseTo(600, 0);
    expect(movingSeconds).toBeLessThanOrEqual(720);
  });

  it('still records when it runs an hour ahead of GPS time', async () => {
    const { recorder, emitFixes } = await startWalk({ startTimeMs: TRACK_START_TIME_MS + HOUR_MS });
    emitFixes(FIXES);
    expect(finishWalk(recorder).statistics.distanceM).toBeGreaterThan(595);
  });
});

describe('recovery', () => {
  it('offers an interrupted walk as paused, with its route', async () => {
    const { crashAndRelaunch } = await startWalk({ routeId: 'route-1' });
    const { recorder } = await crashAndRelaunch();
    expect(recorder.store.getState()).toMatchObject({
      status: 'paused',
      routeId: 'route-1',
      isRecoveryPending: true,
    });
  });

  it('loses at most 10 s, wherever the crash falls and however the last line is cut', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 20, max: 600 }),
      fc.nat(100),
      async (seconds, cutLength) => {
        const { emitFixes, editLog, crashAndRelaunch } = await startWalk();
        emitFixes(FIXES.slice(0, seconds + 1));
        await waitForWrites();
        editLog(text => text.slice(0, text.length - cutLength));
        const { recorder } = await crashAndRelaunch();
        expect(seconds - finishWalk(recorder).statistics.movingSeconds).toBeLessThanOrEqual(10);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('keeps both halves of a walk that crashes twice, without the time between', async () => {
    const { emitFixes, editLog, crashAndRelaunch } = await startWalk();
    emitFixes(FIXES.slice(0, 101));
    await waitForWrites();
    editLog(text => `${text}\n{"sequence":99,"ty`);
    const second = await crashAndRelaunch();
    second.recorder.resume();
    second.emitFixes(FIXES.slice(400, 501));
    const third = await crashAndRelaunch();
    expect(finishWalk(third.recorder).statistics.movingSeconds).toBe(200);
  });

  it('restores a finished walk unchanged', async () => {
    const { recorder, emitFixes, crashAndRelaunch } = await startWalk();
    emitFixes(generateTrack([{ seconds: 303 }], { noiseM: 3 }));
    const finishedWalk = finishWalk(recorder);
    const relaunched = await crashAndRelaunch();
    expect(relaunched.recorder.store.getState()).toMatchObject({
      status: 'finished',
      finishedWalk,
    });
  });

  it('restores nothing after clear', async () => {
    const { recorder, emitFixes, disk } = await startWalk();
    emitFixes(FIXES);
    await recorder.clear();
    await waitForWrites();
    expect(disk.entries.size).toBe(0);
  });

  it('leaves a log of an unknown version on the disk', async () => {
    const { editLog, crashAndRelaunch, disk } = await startWalk();
    await waitForWrites();
    editLog(text => text.replace('"version":1', '"version":2'));
    const { recorder } = await crashAndRelaunch();
    expect(recorder.store.getState().status).toBe('idle');
    expect(disk.entries.size).toBe(1);
  });

  it('counts lines once when a retried write repeats them', async () => {
    const { emitFixes, editLog, crashAndRelaunch } = await startWalk();
    emitFixes(FIXES.slice(0, 101));
    await waitForWrites();
    editLog(text => text + text);
    const { recorder } = await crashAndRelaunch();
    expect(finishWalk(recorder).statistics.distanceM).toBeCloseTo(100, 0);
  });
});

describe('a full disk', () => {
  async function walkOnFullDisk() {
    const walk = await startWalk();
    walk.disk.isFull = true;
    walk.emitFixes(FIXES.slice(0, 300));
    await waitForWrites();
    return walk;
  }

  it('is reported', async () => {
    const { recorder } = await walkOnFullDisk();
    expect(recorder.store.getState().hasWriteFailure).toBe(true);
  });

  it('does not stop the recording', async () => {
    const { recorder } = await walkOnFullDisk();
    expect(finishWalk(recorder).statistics.movingSeconds).toBe(299);
  });

  it('receives the whole walk once it has space', async () => {
    const { disk, emitFixes, crashAndRelaunch } = await walkOnFullDisk();
    disk.isFull = false;
    emitFixes(FIXES.slice(300));
    const { recorder } = await crashAndRelaunch();
    expect(finishWalk(recorder).statistics.movingSeconds).toBe(600);
  });
});
