import { createRecorder } from '../../src/recording/createRecorder';
import { createLocationWatcher } from '../../src/recording/locationWatcher';
import type { FinishedWalk, Recorder } from '../../src/recording/recorderTypes';
import type { TrackLogFiles } from '../../src/recording/trackLog';
import type { LocationFix } from '../../src/services/location';

export interface ReplayRecorder {
  recorder: Recorder;
  /** Delivers the fixes at once. The clock follows their timestamps. */
  emitFixes(fixes: LocationFix[]): void;
  advanceClock(durationMs: number): void;
  isWatching(): boolean;
}

/** Launches the app's recorder on files, with a scripted device. */
export async function launchReplayRecorder(
  files: TrackLogFiles,
  startTimeMs: number,
): Promise<ReplayRecorder> {
  let timeMs = startTimeMs;
  let onFix: ((fix: LocationFix) => void) | null = null;
  const recorder = createRecorder({
    files,
    userDirectory: 'replay',
    clock: { getTimeMs: () => timeMs },
    crashReporter: { reportError: error => console.error(error) },
    locationWatcher: createLocationWatcher({
      watchPosition(listener) {
        onFix = listener;
        return () => {
          onFix = null;
        };
      },
    }),
  });
  await recorder.waitUntilRestored();
  return {
    recorder,
    emitFixes(fixes) {
      for (const fix of fixes) {
        timeMs = fix.timestampMs;
        onFix?.(fix);
      }
    },
    advanceClock(durationMs) {
      timeMs += durationMs;
    },
    isWatching: () => onFix !== null,
  };
}

export function finishWalk(recorder: Recorder): FinishedWalk {
  recorder.finish();
  const { finishedWalk, status } = recorder.store.getState();
  if (!finishedWalk) {
    throw new Error(`Expected recorder status "finished", got "${status}"`);
  }
  return finishedWalk;
}

/** Records fixes from Start to Finish, then deletes the log. */
export async function replayTrack(
  files: TrackLogFiles,
  fixes: LocationFix[],
): Promise<FinishedWalk> {
  const { recorder, emitFixes } = await launchReplayRecorder(files, fixes[0]?.timestampMs ?? 0);
  recorder.start(null);
  emitFixes(fixes);
  const walk = finishWalk(recorder);
  await recorder.clear();
  return walk;
}
