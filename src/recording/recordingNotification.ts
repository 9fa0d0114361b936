import { shallow } from 'zustand/vanilla/shallow';
import type { Services } from '../services';
import type { RecordingNotificationContent } from '../services/notifications';
import type { Unsubscribe } from '../services/subscription';
import { formatDistanceWithUnit, formatDuration, type Units } from '../utils/formatMeasurements';
import type { LiveWalk, Recorder } from './recorderTypes';

const RECORDING_TITLES: Record<LiveWalk['motion'], string> = {
  acquiring: 'Recording your walk',
  moving: 'Recording your walk',
  stationary: 'Not moving',
  vehicle: 'Too fast for a walk, so not counting',
};

function getContent(recorder: Recorder, units: Units): RecordingNotificationContent {
  const { status, hasWriteFailure } = recorder.store.getState();
  const { distanceM, movingSeconds, motion } = recorder.liveStore.getState();
  const isPaused = status === 'paused';
  const title = isPaused ? 'Walk paused' : RECORDING_TITLES[motion];
  return {
    title: hasWriteFailure ? 'Can’t back up this walk. Free some storage' : title,
    body: `${formatDistanceWithUnit(distanceM, units, 2)} · ${formatDuration(movingSeconds)}`,
    action: isPaused ? 'resume' : 'pause',
  };
}

/** Shows the foreground notification from Start to Finish, and applies its Pause and Resume. */
export function connectRecordingNotification(
  recorder: Recorder,
  services: Pick<Services, 'crashReporter' | 'lifecycle' | 'recordingNotification'>,
  getUnits: () => Units,
): Unsubscribe {
  const { crashReporter, lifecycle, recordingNotification } = services;
  let shownContent: RecordingNotificationContent | null = null;
  let lastCall = Promise.resolve();

  function enqueueCall(call: () => Promise<void>) {
    lastCall = lastCall.then(call).catch(error => crashReporter.reportError(error));
  }

  function hideNotification() {
    if (shownContent) {
      shownContent = null;
      enqueueCall(() => recordingNotification.stop());
    }
  }

  function syncNotification() {
    const { status } = recorder.store.getState();
    if (status !== 'recording' && status !== 'paused') {
      hideNotification();
      return;
    }
    // The service can start only from a visible app, once Start or Resume has checked permission.
    if (!shownContent && !(status === 'recording' && lifecycle.isForeground())) {
      return;
    }
    const content = getContent(recorder, getUnits());
    if (!shallow(content, shownContent)) {
      const method = shownContent ? 'update' : 'start';
      shownContent = content;
      enqueueCall(() => recordingNotification[method](content));
    }
  }

  const subscriptions = [
    recorder.store.subscribe(syncNotification),
    recorder.liveStore.subscribe(syncNotification),
    lifecycle.subscribe(syncNotification),
    recordingNotification.onAction(action => recorder[action]()),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    hideNotification();
  };
}
