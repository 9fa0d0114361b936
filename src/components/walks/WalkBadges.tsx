import type { ReactElement } from 'react';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import { BUGGY_ATTRIBUTE, listTerrainLabels, STEP_FREE_ATTRIBUTE } from '../routes/routeOptions';
import { UploadBadge } from '../uploads/UploadBadge';
import { SharingBadges } from './SharingBadges';

/** Who can see the walk, and whether it has uploaded. */
export function WalkStatusBadges({
  walk: { serverCopy, upload },
}: {
  walk: OwnWalk;
}): ReactElement {
  const isPosted = serverCopy?.visibility === 'public';
  const isPublished = Boolean(serverCopy?.publishedRouteId);
  return (
    <>
      {upload && <UploadBadge upload={upload} />}
      {!isPosted && !isPublished && <Badge tone="neutral" icon="lock-outline" label="Private" />}
      <SharingBadges isPublished={isPublished} isPosted={isPosted} />
    </>
  );
}

export function WalkAttributeBadges({ walk: { content } }: { walk: OwnWalk }): ReactElement | null {
  const terrainLabels = listTerrainLabels(content);
  if (!content.buggyFriendly && !content.stepFree && terrainLabels.length === 0) {
    return null;
  }
  return (
    <Row isWrapping gap="xs">
      {content.buggyFriendly && <Badge {...BUGGY_ATTRIBUTE} tone="solid" />}
      {content.stepFree && <Badge {...STEP_FREE_ATTRIBUTE} tone="solid" />}
      {terrainLabels.map(label => (
        <Badge key={label} label={label} />
      ))}
    </Row>
  );
}
