import type { ReactElement } from 'react';
import { Banner } from '../common/Banner';
import { Panel } from '../common/Panel';
import { RetryBanner } from '../common/RetryBanner';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { PlaceList } from './PlaceList';
import type { PlaceSearch } from './usePlaceSearch';

export function PlaceResults({ search }: { search: PlaceSearch }): ReactElement {
  const { data: places, error, refetch } = search.query;
  if (places?.length) {
    return <PlaceList places={places} onSelect={search.selectPlace} />;
  }
  if (error) {
    return <RetryBanner error={error} onRetry={refetch} />;
  }
  if (places && !search.query.isPlaceholderData) {
    const message = 'We couldn’t find that place. Check the spelling, or try a nearby town.';
    return <Banner tone="neutral" icon="map-search-outline" message={message} />;
  }
  return (
    <Panel>
      <Skeleton repeatCount={2}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="35%" height={12} />
      </Skeleton>
    </Panel>
  );
}
