import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage, isNetworkError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { Track } from '../../utils/geometry';
import { Banner } from '../common/Banner';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { describeVisiblePart } from './describeWalk';
import { WALK_MAP_HEIGHT, WalkMapPanel } from './WalkMapPanel';

interface PublishPreviewProps {
  query: UseQueryResult<Schemas['PublishPreview']>;
  track: Track;
  visibleTrack: Track;
}

export function PublishPreview({ query, track, visibleTrack }: PublishPreviewProps): ReactElement {
  if (query.error) {
    const message = isNetworkError(query.error)
      ? 'The preview needs a connection. Ends that aren’t public will still be hidden.'
      : getErrorMessage(query.error);
    return (
      <Banner
        icon="cloud-off-outline"
        message={message}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (!query.data) {
    return (
      <Skeleton>
        <SkeletonBlock height={WALK_MAP_HEIGHT} />
        <SkeletonBlock width="70%" />
      </Skeleton>
    );
  }
  if (visibleTrack.length === 0) {
    return (
      <Banner
        icon="shield-home-outline"
        message="All of this walk is close to its start, its end or your home, so there’s nothing to show as a route unless an end is a public spot. You’ll still keep the walk."
      />
    );
  }
  return (
    <Column gap="sm">
      <WalkMapPanel track={visibleTrack} guideTrack={track} label="Preview of the route" />
      <Text variant="small" color="textMuted">
        Others see {describeVisiblePart(visibleTrack, query.data.isPartlyHidden)}
      </Text>
    </Column>
  );
}
