import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import type { UploadPart } from '../services/files';
import { createPostUploadHandler, type PostUpload } from './postUpload';
import { createReviewUploadHandler, type ReviewUpload } from './reviewUpload';
import { createRouteUploadHandler, type RouteUpload } from './routeUpload';
import { createUploadQueue } from './uploadQueue';
import type { UploadContext, UploadItem, UploadQueue } from './uploadTypes';
import { createWalkUploadHandler, type WalkUpload } from './walkUpload';

/** Android's timeout covers the whole request, and a photo on a weak signal needs over 15 s. */
const PHOTO_TIMEOUT_MS = 60_000;

/** Payloads are stored on disk: a change to one needs a new format version in uploadStorage.ts. */
export interface UploadPayloads {
  post: PostUpload;
  review: ReviewUpload;
  route: RouteUpload;
  walk: WalkUpload;
}

export type UploadKind = keyof UploadPayloads;
export type QueuedUpload<Kind extends UploadKind> = UploadItem<Kind, UploadPayloads[Kind]>;
export type UserUploadQueue = UploadQueue<UploadPayloads>;

export async function sendPhoto(api: ApiClient, id: string, part: UploadPart): Promise<void> {
  const body = new FormData();
  body.append('id', id);
  body.append('file', part as Blob);
  await api.post('/media', { body, timeoutMs: PHOTO_TIMEOUT_MS });
}

export function createUserUploadQueue(
  services: Services,
  userDirectory: string,
  context: UploadContext,
): UserUploadQueue {
  return createUploadQueue<UploadPayloads>({
    services,
    directory: `${userDirectory}/uploads`,
    sendPhoto: (id, part) => sendPhoto(context.api, id, part),
    handlers: {
      post: createPostUploadHandler(context),
      review: createReviewUploadHandler(context),
      route: createRouteUploadHandler(context),
      walk: createWalkUploadHandler(context),
    },
  });
}
