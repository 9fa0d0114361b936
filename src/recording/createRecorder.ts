import { createStore } from 'zustand/vanilla';
import type { CrashReporter } from '../services/crashReporter';
import type { Clock } from '../services/deviceState';
import { createId } from '../utils/createId';
import { EMPTY_LIVE_WALK, getLiveFigures, getTrail } from './liveWalk';
import type { LocationWatcher } from './locationWatcher';
import {
  applyLogEntry,
  createRecordedWalk,
  type RecordedWalk,
  toFinishedWalk,
} from './recordedWalk';
import type { Recorder, RecorderState, RecorderStatus } from './recorderTypes';
import { startTrackingSession } from './trackingSession';
import { createTrackLog, restoreTrackLog, type TrackLog, type TrackLogFiles } from './trackLog';
import { type LogEntry, type StartEntry, TRACK_LOG_VERSION } from './trackLogFormat';

interface RecorderOptions {
  clock: Clock;
  crashReporter: CrashReporter;
  files: TrackLogFiles;
  locationWatcher: LocationWatcher;
  userDirectory: string;
}

const IDLE_STATE: RecorderState = {
  status: 'idle',
  routeId: null,
  finishedWalk: null,
  isRecoveryPending: false,
  hasWriteFailure: false,
};

/** The walk's state machine. An action that the current status does not allow does nothing. */
export function createRecorder(options: RecorderOptions): Recorder {
  const { clock, crashReporter, files, locationWatcher, userDirectory } = options;
  const store = createStore<RecorderState>(() => ({ ...IDLE_STATE, status: 'loading' }));
  const liveStore = createStore(() => EMPTY_LIVE_WALK);
  let current: { walk: RecordedWalk; log: TrackLog } | null = null;
  let stopTrackingSession: (() => void) | null = null;

  const logOptions = {
    files,
    directory: `${userDirectory}/recording`,
    onWriteResult(isSuccessful: boolean) {
      if (current && store.getState().hasWriteFailure === isSuccessful) {
        store.setState({ hasWriteFailure: !isSuccessful });
      }
    },
  };

  function hasStatus(...statuses: RecorderStatus[]): boolean {
    return statuses.includes(store.getState().status);
  }

  function commitEntry(entry: LogEntry) {
    if (current) {
      current.log.append(entry);
      applyLogEntry(current.walk, entry);
    }
  }

  function startTracking() {
    if (current) {
      stopTrackingSession = startTrackingSession({ clock, locationWatcher, liveStore, ...current });
      const { routeId } = current.walk;
      store.setState({ status: 'recording', routeId, isRecoveryPending: false });
    }
  }

  function stopTracking() {
    stopTrackingSession?.();
    stopTrackingSession = null;
  }

  async function restore() {
    const restored = await restoreTrackLog(logOptions);
    if (!restored) {
      store.setState(IDLE_STATE);
      return;
    }
    const walk = createRecordedWalk(restored.start);
    restored.entries.forEach(entry => applyLogEntry(walk, entry));
    current = { walk, log: restored.log };
    // Neither distance nor time is counted for the period when the app was not running.
    if (walk.openSegment.length > 0) {
      commitEntry({ type: 'endSegment' });
    }
    const position = walk.closedSegments.at(-1)?.at(-1) ?? null;
    liveStore.setState({ ...getLiveFigures(walk, false), position });
    store.setState({
      status: walk.isFinished ? 'finished' : 'paused',
      routeId: walk.routeId,
      finishedWalk: walk.isFinished ? toFinishedWalk(walk) : null,
      isRecoveryPending: true,
    });
  }

  const restoration = restore().catch(error => {
    crashReporter.reportError(error);
    store.setState(IDLE_STATE);
  });

  return {
    store,
    liveStore,
    waitUntilRestored: () => restoration,
    getTrail: () => (current ? getTrail(current.walk, liveStore.getState().position) : []),
    start(routeId) {
      if (hasStatus('idle')) {
        const start: StartEntry = {
          type: 'start',
          version: TRACK_LOG_VERSION,
          id: createId(),
          startedAtMs: clock.getTimeMs(),
          routeId,
        };
        current = { walk: createRecordedWalk(start), log: createTrackLog(logOptions, start) };
        startTracking();
      }
    },
    setRouteId(routeId) {
      if (hasStatus('recording', 'paused')) {
        commitEntry({ type: 'route', routeId });
        store.setState({ routeId });
      }
    },
    pause() {
      if (hasStatus('recording')) {
        stopTracking();
        store.setState({ status: 'paused' });
      }
    },
    resume() {
      if (hasStatus('paused')) {
        startTracking();
      }
    },
    finish() {
      if (current && hasStatus('recording', 'paused')) {
        stopTracking();
        commitEntry({ type: 'finish' });
        const finishedWalk = toFinishedWalk(current.walk);
        store.setState({ status: 'finished', finishedWalk, isRecoveryPending: false });
      }
    },
    dismissRecovery: () => store.setState({ isRecoveryPending: false }),
    async clear() {
      if (current) {
        stopTracking();
        const { log } = current;
        current = null;
        liveStore.setState(EMPTY_LIVE_WALK);
        store.setState(IDLE_STATE);
        // A log that remains is offered again at the next launch, under the same walk ID.
        await log.remove().catch(error => crashReporter.reportError(error));
      }
    },
    async dispose() {
      stopTracking();
      await restoration;
      await current?.log.flush();
    },
  };
}
