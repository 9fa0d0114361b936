import type { ReactElement } from 'react';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import {
  BUGGY_ATTRIBUTE,
  DIFFICULTY_OPTIONS,
  STEP_FREE_ATTRIBUTE,
  SURFACE_OPTIONS,
} from '../routes/routeOptions';
import { UploadBadge } from '../uploads/UploadBadge';

export function WalkBadges({ walk }: { walk: OwnWalk }): ReactElement {
  const { content, serverCopy, upload } = walk;
  const isPosted = serverCopy?.visibility === 'public';
  const isPublished = Boolean(serverCopy?.publishedRouteId);
  const labels = [...DIFFICULTY_OPTIONS, ...SURFACE_OPTIONS]
    .filter(({ value }) => value === content.difficulty || value === content.surface)
    .map(option => option.label);
  return (
    <Row isWrapping gap="xs">
      {upload && <UploadBadge upload={upload} />}
      {!isPosted && !isPublished && <Badge tone="neutral" icon="lock-outline" label="Private" />}
      {isPublished && <Badge icon="map-marker-path" label="Route" />}
      {isPosted && <Badge icon="image-multiple-outline" label="Posted" />}
      {content.buggyFriendly && <Badge {...BUGGY_ATTRIBUTE} tone="solid" />}
      {content.stepFree && <Badge {...STEP_FREE_ATTRIBUTE} tone="solid" />}
      {labels.map(label => (
        <Badge key={label} label={label} />
      ))}
    </Row>
  );
}
