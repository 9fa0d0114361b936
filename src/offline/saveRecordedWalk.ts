import type { Recorder } from '../recording/recorderTypes';
import { deriveId } from '../utils/createId';
import { createWalkAttachment } from '../utils/postAttachment';
import type { WalkContent } from '../utils/walkContent';
import { enqueueRoute, type RouteDetails } from './routeUpload';
import type { DraftPhoto } from './uploadTypes';
import type { UserUploadQueue } from './userUploadQueue';
import { enqueueWalk } from './walkUpload';

interface RecordingScope {
  recorder: Recorder;
  uploadQueue: UserUploadQueue;
}

export interface SaveRequest {
  walk: WalkContent;
  photos: DraftPhoto[];
  /** The photos that the route and the post show. */
  sharedPhotos: DraftPhoto[];
  route: RouteDetails | null;
  post: { caption: string } | null;
}

/**
 * The recording is deleted last, so the walk is on disk throughout. Every ID follows from the
 * recording's, so repeating a save that was interrupted creates nothing twice.
 */
export async function saveRecordedWalk(
  { recorder, uploadQueue }: RecordingScope,
  { walk, photos, sharedPhotos, route, post }: SaveRequest,
): Promise<void> {
  await enqueueWalk(uploadQueue, { walk, isEdit: false }, photos);
  if (route) {
    await enqueueRoute(uploadQueue, walk.id, route, sharedPhotos);
  }
  if (post) {
    const id = deriveId(walk.id, 'post');
    const payload = { ...post, id, attachment: createWalkAttachment(walk), origin: null };
    await uploadQueue.enqueue({
      id,
      kind: 'post',
      payload,
      photos: sharedPhotos,
      dependsOn: [walk.id],
    });
  }
  await recorder.clear();
}

/** Completes a save that was interrupted after the walk was queued. Call it at launch. */
export async function clearQueuedRecording({
  recorder,
  uploadQueue,
}: RecordingScope): Promise<void> {
  const walkId = recorder.store.getState().finishedWalk?.id;
  if (uploadQueue.store.getState().items.some(item => item.id === walkId)) {
    await recorder.clear();
  }
}
