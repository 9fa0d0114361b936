import type { ReactElement } from 'react';
import { Badge } from '../common/Badge';

interface SharingBadgesProps {
  isPublished: boolean;
  isPosted: boolean;
}

/** How a walk has been shared, for a wrapping row. */
export function SharingBadges({ isPublished, isPosted }: SharingBadgesProps): ReactElement {
  return (
    <>
      {isPublished && <Badge icon="map-marker-path" label="Route" />}
      {isPosted && <Badge icon="image-multiple-outline" label="Posted" />}
    </>
  );
}
