import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';

/** A photo in the app's private storage. */
export interface LocalPhoto {
  id: string;
  path: string;
  mimeType: string;
}

/** A photo that the server already has. */
export interface RemotePhoto {
  id: string;
  url: string;
}

export type DraftPhoto = LocalPhoto | RemotePhoto;

export interface UploadRequest<Kind, Payload> {
  /** Enqueuing an ID again replaces the item: that is how a queued item is edited. */
  id: string;
  kind: Kind;
  payload: Payload;
  photos?: DraftPhoto[];
  /** IDs of items that must be uploaded first. Discarding one of them discards this item too. */
  dependsOn?: string[];
}

export interface UploadItem<Kind = string, Payload = unknown> extends Required<
  UploadRequest<Kind, Payload>
> {
  /**
   * A "refused" item is a draft: it is not sent again until it is edited or retried.
   * A "discarded" item awaits its handler's `revert`.
   */
  status: 'pending' | 'refused' | 'discarded';
  refusalReason: string | null;
  createdAtMs: number;
}

export interface UploadContext {
  api: ApiClient;
  queryClient: QueryClient;
}

export interface UploadHandler<Payload> {
  /**
   * Sends the item after its photos, and updates the query cache. A response can be lost, so it may
   * run again, possibly with an edited payload: it must create or replace.
   */
  send(payload: Payload, photoIds: string[]): Promise<void>;
  /** Deletes whatever `send` may have created before the item was discarded. A 404 is success. */
  revert?(payload: Payload): Promise<void>;
}

export type UploadHandlers<Payloads> = { [Kind in keyof Payloads]: UploadHandler<Payloads[Kind]> };

export interface UploadQueueState {
  /** Oldest first. */
  items: UploadItem[];
  /** IDs whose last attempt failed and whose next attempt is scheduled. */
  delayedIds: string[];
}

export interface UploadQueue<Payloads> {
  store: StoreApi<UploadQueueState>;
  waitUntilLoaded(): Promise<void>;
  /** Resolves once the item is on disk, and rejects when it cannot be written. */
  enqueue<Kind extends keyof Payloads & string>(
    request: UploadRequest<Kind, Payloads[Kind]>,
  ): Promise<void>;
  /** Also discards the items that depend on `id`, whether or not it is still queued. */
  discard(id: string): Promise<void>;
  /** Sends a refused or delayed item now. */
  retry(id: string): Promise<void>;
  /** Copies a picker's temporary file into private storage. */
  importPhoto(photo: { uri: string; mimeType: string }): Promise<LocalPhoto>;
  onRefusal(listener: (item: UploadItem) => void): () => void;
  /** Stops uploading. Items stay on disk for the user's next session. */
  dispose(): Promise<void>;
}
