import type { ReactElement } from 'react';
import { type OwnWalk, useWalk } from '../../hooks/walks/useWalk';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { WALK_MAP_HEIGHT } from './WalkMapPanel';

interface WalkViewProps {
  walkId: string;
  title: string;
  children(walk: OwnWalk): ReactElement;
}

/** The loading, error and removed states of a screen about one walk. */
export function WalkView({ walkId, title, children }: WalkViewProps): ReactElement {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={WALK_MAP_HEIGHT} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={48} />
    </Skeleton>
  );
  return (
    <QueryView
      query={useWalk(walkId)}
      title={title}
      skeleton={skeleton}
      removedMessage="This walk has been deleted."
    >
      {children}
    </QueryView>
  );
}
