import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/deviceState';
import type { LocationFix } from '../services/location';
import { createFixSequencer } from './fixSequencer';
import { MAX_ACCURACY_M } from './gpsStatus';
import { getExtrapolatedSeconds, getLiveFigures } from './liveWalk';
import type { LocationWatcher } from './locationWatcher';
import { createPointFilter, type TrackEvent } from './pointFilter';
import { applyLogEntry, type RecordedWalk } from './recordedWalk';
import type { LiveWalk } from './recorderTypes';
import type { TrackLog } from './trackLog';

const CHECKPOINT_WRITE_INTERVAL_MS = 5000;

interface TrackingSessionOptions {
  clock: Clock;
  locationWatcher: LocationWatcher;
  liveStore: StoreApi<LiveWalk>;
  log: TrackLog;
  walk: RecordedWalk;
}

/**
 * Feeds fixes into walk and log from Start or Resume until the returned function is called. All
 * work happens in the location callback, because timers do not fire while the screen is locked.
 */
export function startTrackingSession(options: TrackingSessionOptions): () => void {
  const { clock, locationWatcher, liveStore, log, walk } = options;
  const sequenceFix = createFixSequencer(clock.getTimeMs());
  const filter = createPointFilter(recordEvent);
  let writtenTimestampMs = 0;
  let updatedAtMs = clock.getTimeMs();

  function writeEvent(event: TrackEvent) {
    if (event.type === 'endSegment' && walk.checkpoint) {
      log.append({ type: 'checkpoint', point: walk.checkpoint });
    }
    if ('point' in event) {
      const isDue = event.point.timestampMs - writtenTimestampMs >= CHECKPOINT_WRITE_INTERVAL_MS;
      if (event.type === 'checkpoint' && !isDue) {
        return;
      }
      writtenTimestampMs = event.point.timestampMs;
    }
    log.append(event);
  }

  function recordEvent(event: TrackEvent) {
    writeEvent(event);
    applyLogEntry(walk, event);
    updatedAtMs = clock.getTimeMs();
  }

  function handleFix(deviceFix: LocationFix) {
    const fix = sequenceFix(deviceFix);
    if (fix && fix.accuracyM <= MAX_ACCURACY_M) {
      filter.addFix(fix);
      liveStore.setState({
        ...getLiveFigures(walk, filter.isInVehicle()),
        updatedAtMs,
        position: fix,
      });
    }
  }

  const unsubscribe = locationWatcher.subscribe(handleFix);

  return () => {
    unsubscribe();
    // Keep the time that the screen has shown since the last fix.
    const lastPoint = walk.checkpoint ?? walk.openSegment.at(-1);
    if (lastPoint) {
      const extraSeconds = getExtrapolatedSeconds(liveStore.getState(), clock.getTimeMs());
      const timestampMs = lastPoint.timestampMs + Math.round(extraSeconds * 1000);
      recordEvent({ type: 'checkpoint', point: { ...lastPoint, timestampMs } });
    }
    filter.endSegment();
    liveStore.setState(getLiveFigures(walk, false));
  };
}
