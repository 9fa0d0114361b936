import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Badge } from '../common/Badge';
import { describeObstacleKinds } from './describeReport';
import { findConflict } from './findConflict';

interface ConflictBadgeProps {
  route: Pick<Schemas['RouteSummary'], 'hasBuggyBadge' | 'stepFree' | 'mappedObstacles'>;
}

/** Shown beside a route's own badges when the map contradicts one of them. */
export function ConflictBadge({ route }: ConflictBadgeProps): ReactElement | null {
  const claims = { buggyFriendly: route.hasBuggyBadge, stepFree: route.stepFree };
  const conflict = findConflict(claims, route.mappedObstacles);
  if (!conflict) {
    return null;
  }
  const label = `Map shows ${describeObstacleKinds(conflict.obstacleKinds.slice(0, 1))}`;
  return <Badge tone="warning" icon="alert" label={label} />;
}
