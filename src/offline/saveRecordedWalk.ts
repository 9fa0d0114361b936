import type { Recorder } from '../recording/recorderTypes';
import type { UserUploadQueue } from './userUploadQueue';

/** Completes a save that was interrupted after the walk was queued. Call it at launch. */
export async function clearQueuedRecording(
  recorder: Recorder,
  uploadQueue: UserUploadQueue,
): Promise<void> {
  const walkId = recorder.store.getState().finishedWalk?.id;
  if (uploadQueue.store.getState().items.some(item => item.id === walkId)) {
    await recorder.clear();
  }
}
