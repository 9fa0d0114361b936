import type { ReactElement } from 'react';
import { Panel } from '../common/Panel';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { PersonSkeletonBlocks } from '../people/PersonRow';

export function PostSkeleton({ postCount = 2 }: { postCount?: number }): ReactElement {
  return (
    <Skeleton repeatCount={postCount}>
      <Panel>
        <PersonSkeletonBlocks />
        <SkeletonBlock height={180} />
        <SkeletonBlock width="85%" height={14} />
        <SkeletonBlock width="55%" height={14} />
      </Panel>
    </Skeleton>
  );
}
