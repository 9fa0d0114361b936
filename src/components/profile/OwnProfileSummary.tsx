import type { ReactElement } from 'react';
import { useWalkTotalsQuery } from '../../api/walks';
import { useCurrentUser } from '../../context/UserScopeContext';
import { formatDistanceWithUnit, formatDuration } from '../../utils/formatMeasurements';
import { Panel } from '../common/Panel';
import { Column } from '../common/Stack';
import { StatisticsRow } from '../common/StatisticsRow';
import { FollowCounts } from '../people/FollowCounts';
import { ProfileIdentity } from '../people/ProfileIdentity';

const UNKNOWN_FIGURE = '–';

export function OwnProfileSummary(): ReactElement {
  const user = useCurrentUser();
  const totals = useWalkTotalsQuery().data;
  const statistics = [
    { label: 'Walks', value: totals && String(totals.walkCount) },
    { label: 'Distance', value: totals && formatDistanceWithUnit(totals.distanceM, user.units) },
    { label: 'Time', value: totals && formatDuration(totals.movingSeconds) },
  ].map(({ label, value = UNKNOWN_FIGURE }) => ({ label, value }));
  return (
    <Column gap="lg">
      <ProfileIdentity person={user}>
        <FollowCounts userId={user.id} />
      </ProfileIdentity>
      <Panel>
        <StatisticsRow statistics={statistics} />
      </Panel>
    </Column>
  );
}
