import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfileQuery, type FollowRelation } from '../../api/people';
import { touchTarget } from '../../styles/tokens';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The follower and following counts, each of which opens its list. */
export function FollowCounts({ userId }: { userId: string }): ReactElement {
  const { followerCount, followingCount } = useProfileQuery(userId).data ?? {};
  const navigation = useNavigation();

  function renderCount(relation: FollowRelation, count: number | undefined, label: string) {
    return (
      <Touchable
        role="link"
        aria-label={count === undefined ? label : `${count} ${label}`}
        onPress={() => navigation.navigate('FollowList', { userId, relation })}
        style={styles.count}
      >
        <Text variant="bodyStrong">{count ?? '–'}</Text>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row isWrapping gap="lg" style={styles.counts}>
      {renderCount('followers', followerCount, followerCount === 1 ? 'follower' : 'followers')}
      {renderCount('following', followingCount, 'following')}
    </Row>
  );
}

const styles = StyleSheet.create({
  counts: { rowGap: 0 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchTarget.standard,
  },
});
