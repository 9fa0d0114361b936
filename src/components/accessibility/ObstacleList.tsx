import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useUnits } from '../../context/UserScopeContext';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../common/Button';
import { OBSTACLE_LABELS } from './accessibilityLabels';
import { describePositions } from './describeReport';
import { WaypointRow } from './WaypointRow';

const COLLAPSED_ROW_COUNT = 4;

function describeObstacle({ kind, stepCount, hasRamp }: Schemas['RouteObstacle']): string {
  const name = stepCount === null ? OBSTACLE_LABELS[kind].label : formatCount(stepCount, 'step');
  return hasRamp ? `${name} with a ramp` : name;
}

export function ObstacleList({
  obstacles,
}: {
  obstacles: Schemas['RouteObstacle'][];
}): ReactElement {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownObstacles = isExpanded ? obstacles : obstacles.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {shownObstacles.map((obstacle, index) => (
        <WaypointRow
          key={index}
          icon={OBSTACLE_LABELS[obstacle.kind].icon}
          color={obstacle.hasRamp ? 'warning' : 'danger'}
          label={describeObstacle(obstacle)}
          position={describePositions([obstacle.distanceM], units)}
        />
      ))}
      {shownObstacles.length < obstacles.length && (
        <Button
          variant="link"
          label={`Show all ${obstacles.length} obstacles`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
