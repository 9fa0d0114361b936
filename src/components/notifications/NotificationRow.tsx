import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoredNotification } from '../../api/notifications';
import { getPanelStyle } from '../../styles/surfaces';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/formatTimeAgo';
import { Icon, type IconName } from '../common/Icon';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TONE_COLORS, type Tone } from '../common/tones';
import { Touchable } from '../common/Touchable';

const SYMBOL_SIZE = 40;

const SYMBOLS: Record<StoredNotification['kind'], { icon: IconName; tone: Tone }> = {
  event_cancelled: { icon: 'calendar-remove', tone: 'danger' },
  event_time_changed: { icon: 'clock-edit-outline', tone: 'warning' },
  event_meeting_point_changed: { icon: 'map-marker-right-outline', tone: 'warning' },
  event_time_and_meeting_point_changed: { icon: 'calendar-edit', tone: 'warning' },
  attendance_removed: { icon: 'account-minus-outline', tone: 'danger' },
  attendee_joined: { icon: 'account-check-outline', tone: 'accent' },
  blocked_user_joined: { icon: 'account-alert-outline', tone: 'warning' },
};

interface NotificationRowProps {
  notification: StoredNotification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { kind, title, body, eventId, createdAt } = notification;
  const { icon, tone } = SYMBOLS[kind];
  const content = (
    <>
      <View style={[styles.symbol, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
        <Icon name={icon} size={22} color={TONE_COLORS[tone].content} />
      </View>
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small">{body}</Text>
        <Row>
          {isNew && (
            <Text variant="captionStrong" color="accent">
              New
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(createdAt)}
          </Text>
        </Row>
      </Column>
    </>
  );
  const style = [styles.card, isNew && styles.newCard];
  if (eventId === null) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable onPress={() => navigation.navigate('Event', { eventId })} style={style}>
      {content}
    </Touchable>
  );
}

export function NotificationListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton repeatCount={4}>
      <View style={styles.card}>
        <SkeletonBlock width={SYMBOL_SIZE} height={SYMBOL_SIZE} borderRadius={radius.pill} />
        <Column isFlexible gap="md">
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="25%" height={12} />
        </Column>
      </View>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { ...getPanelStyle(colors), flexDirection: 'row', gap: spacing.md, padding: 14 },
  newCard: { borderColor: colors.accent },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
