import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { EventSummary } from '../../api/eventCache';
import { useUserScope } from '../../context/UserScopeContext';
import { useTopic } from '../../realtime/useTopic';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatClockTime, formatEventDate, getEventPhase } from '../../utils/eventSchedule';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DATE_TILE_SIZE, DateTile } from './DateTile';
import { formatGoingCount, getEventBadge } from './eventLabels';

export function EventRow({ event, nowMs }: { event: EventSummary; nowMs: number }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useUserScope();
  useTopic(`event:${event.id}`);

  const phase = getEventPhase(event, nowMs);
  const isCancelled = phase === 'cancelled';
  const badge = getEventBadge(event, phase, userId);
  const time = `${phase === 'inProgress' ? 'Started ' : ''}${formatClockTime(event.startsAt)}`;
  const goingCount = formatGoingCount(event);
  const date = formatEventDate(event.startsAt, nowMs);
  return (
    <Touchable
      aria-label={[event.title, badge?.label, date, time, event.meetLabel, goingCount]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.card}
    >
      <DateTile startsAt={event.startsAt} isMuted={isCancelled} />
      <Column isFlexible gap="xs">
        <Text
          variant="subheading"
          color={isCancelled ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={isCancelled && styles.struckThrough}
        >
          {event.title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {time} · {event.meetLabel}
        </Text>
        <Row isWrapping style={styles.footer}>
          <Row gap="xs">
            <Icon name="account-multiple-outline" size={18} color="textMuted" />
            <Text variant="small" color="textMuted">
              {goingCount}
            </Text>
          </Row>
          {badge && <Badge {...badge} />}
        </Row>
      </Column>
    </Touchable>
  );
}

export function EventListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton repeatCount={4}>
      <Column style={styles.card}>
        <SkeletonBlock width={DATE_TILE_SIZE} height={DATE_TILE_SIZE} />
        <Column isFlexible gap="md">
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="90%" height={14} />
          <SkeletonBlock width="35%" height={14} />
        </Column>
      </Column>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    ...getPanelStyle(colors),
    flexDirection: 'row',
    gap: 14,
    padding: 14,
    paddingBottom: spacing.md,
  },
  struckThrough: { textDecorationLine: 'line-through' },
  footer: { justifyContent: 'space-between', minHeight: 26 },
}));
