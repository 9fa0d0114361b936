import type { ReactElement } from 'react';
import { QueryView, type QueryViewProps } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const ROUTE_REMOVED_MESSAGE = 'This route is no longer available.';

type RouteQueryViewProps<Data> = Pick<QueryViewProps<Data>, 'query' | 'children'> & {
  title?: string;
};

/** The loading, error and removed states of every screen about one route. */
export function RouteQueryView<Data>({
  title = 'Route',
  ...props
}: RouteQueryViewProps<Data>): ReactElement {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={240} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock height={56} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
  return (
    <QueryView
      {...props}
      title={title}
      skeleton={skeleton}
      removedMessage={ROUTE_REMOVED_MESSAGE}
    />
  );
}
