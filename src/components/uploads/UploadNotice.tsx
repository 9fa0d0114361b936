import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '../../context/UserScopeContext';
import type { UploadItem } from '../../offline/uploadTypes';
import { Banner } from '../common/Banner';

interface UploadNoticeProps {
  upload: UploadItem;
  /** Opens a refused draft's editor. Without it, the action is Retry. */
  onEdit?(): void;
}

/** Why an item was refused or is delayed, and what to do. Renders nothing otherwise. */
export function UploadNotice({ upload, onEdit }: UploadNoticeProps): ReactElement | null {
  const { uploadQueue } = useUserScope();
  const isDelayed = useStore(uploadQueue.store, state => state.delayedIds.includes(upload.id));
  const retryAction = { label: 'Retry', onPress: () => uploadQueue.retry(upload.id) };

  if (upload.refusalReason !== null && upload.status === 'refused') {
    const action = onEdit ? { label: 'Edit', onPress: onEdit } : retryAction;
    return <Banner tone="danger" message={upload.refusalReason} action={action} />;
  }
  if (isDelayed) {
    const message = 'The upload didn’t go through. It’s safe on this phone, and we’ll keep trying.';
    return <Banner icon="cloud-alert-outline" message={message} action={retryAction} />;
  }
  return null;
}
