import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useToast } from '../context/ToastContext';
import { useUserScope } from '../context/UserScopeContext';
import type { QueuedUpload, UploadKind } from '../offline/userUploadQueue';

/** Pending items and refused drafts, oldest first. Without `kind`, those of every kind. */
export function useUploads<Kind extends UploadKind = UploadKind>(
  kind?: Kind,
): QueuedUpload<Kind>[] {
  const items = useStore(useUserScope().uploadQueue.store, state => state.items);
  return useMemo(
    () =>
      items.filter(
        (item): item is QueuedUpload<Kind> =>
          item.status !== 'discarded' && item.kind === (kind ?? item.kind),
      ),
    [items, kind],
  );
}

export function useUpload<Kind extends UploadKind>(
  kind: Kind,
  id: string | undefined,
): QueuedUpload<Kind> | undefined {
  return useUploads(kind).find(item => item.id === id);
}

/** Announces a refusal on whichever screen is open. Mount it once. */
export function useRefusalToasts(): void {
  const { uploadQueue } = useUserScope();
  const showToast = useToast();
  useEffect(
    () =>
      uploadQueue.onRefusal(({ kind, refusalReason }) =>
        showToast(`Your ${kind} couldn’t be uploaded. ${refusalReason}`),
      ),
    [uploadQueue, showToast],
  );
}
