import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { PersonSkeletonBlocks } from '../people/PersonRow';
import { DATE_TILE_SIZE } from './DateTile';
import { MEETING_MAP_HEIGHT } from './EventOverview';

export function EventSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" height={36} />
      <Row gap="md">
        <SkeletonBlock width={DATE_TILE_SIZE} height={DATE_TILE_SIZE} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="45%" />
        </Column>
      </Row>
      <SkeletonBlock height={MEETING_MAP_HEIGHT + 66} />
      <PersonSkeletonBlocks />
    </Skeleton>
  );
}
