import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWalkTotalsQuery } from '../../api/walks';
import { useCurrentUser } from '../../context/UserScopeContext';
import { formatDistance, formatDuration } from '../../utils/formatMeasurements';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { StatisticsRow } from '../common/StatisticsRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const UNKNOWN_FIGURE = '–';

export function OwnProfileSummary(): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, avatarUrl, bio, units } = useCurrentUser();
  const totals = useWalkTotalsQuery().data;
  return (
    <Panel>
      <Touchable
        aria-label="View your posts and followers"
        onPress={() => navigation.navigate('User', { userId: id })}
      >
        <Row gap="md">
          <Avatar displayName={displayName} avatarUrl={avatarUrl} size={64} />
          <Column isFlexible>
            <Text variant="heading">{displayName}</Text>
            <Text variant="smallStrong" color="accent">
              Posts and followers
            </Text>
          </Column>
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Row>
      </Touchable>
      {bio !== '' && <Text color="textMuted">{bio}</Text>}
      <StatisticsRow
        statistics={[
          { label: 'Walks', value: totals ? String(totals.walkCount) : UNKNOWN_FIGURE },
          {
            label: 'Distance',
            value: totals ? formatDistance(totals.distanceM, units) : UNKNOWN_FIGURE,
          },
          { label: 'Time', value: totals ? formatDuration(totals.movingSeconds) : UNKNOWN_FIGURE },
        ]}
      />
    </Panel>
  );
}
