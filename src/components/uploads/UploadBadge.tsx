import type { ReactElement } from 'react';
import type { UploadItem } from '../../offline/uploadTypes';
import { Badge } from '../common/Badge';

export function UploadBadge({ upload }: { upload: UploadItem }): ReactElement {
  return upload.status === 'refused' ? (
    <Badge tone="danger" icon="alert-circle-outline" label="not uploaded" />
  ) : (
    <Badge tone="warning" icon="cloud-upload-outline" label="waiting to upload" />
  );
}
