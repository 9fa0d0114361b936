import type { ReactElement } from 'react';
import type { Route, RouteSummary } from '../../api/routes';
import { useUnits } from '../../context/UserScopeContext';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import {
  formatDistanceWithUnit,
  formatElevation,
  formatEstimatedTime,
} from '../../utils/formatMeasurements';
import { formatDistanceAway } from '../../utils/routes';
import { ConflictBadge } from '../accessibility/ConflictBadge';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Stack';
import { StatisticsRow } from '../common/StatisticsRow';
import { Text } from '../common/Text';
import { AccessBadges } from './AccessBadges';
import { AverageRating } from './AverageRating';
import { listTerrainLabels } from './routeOptions';

export function RouteOverview({ route }: { route: Route | RouteSummary }): ReactElement {
  const units = useUnits();
  const origin = useKnownOrigin();
  const statistics = [
    { label: 'Distance', value: formatDistanceWithUnit(route.distanceM, units) },
    { label: 'At buggy pace', value: formatEstimatedTime(route.distanceM) },
  ];
  if ('elevationGainM' in route && route.elevationGainM !== null) {
    statistics.push({ label: 'Climb', value: formatElevation(route.elevationGainM, units) });
  }
  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {route.name}
        </Text>
        <Text variant="small" color="textMuted">
          {route.areaName}
          {origin && ` · ${formatDistanceAway(route, origin, units)}`}
        </Text>
        <Row>
          <AverageRating route={route} />
        </Row>
      </Column>
      <Row gap="xs" isWrapping>
        <AccessBadges route={route} tone="solid" />
        <ConflictBadge route={route} />
        {listTerrainLabels(route).map(label => (
          <Badge key={label} label={label} />
        ))}
      </Row>
      <StatisticsRow statistics={statistics} />
    </Column>
  );
}
