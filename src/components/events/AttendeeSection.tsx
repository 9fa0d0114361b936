import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../api/eventCache';
import { useUserScope } from '../../context/UserScopeContext';
import { touchTarget } from '../../styles/tokens';
import { formatCount } from '../../utils/formatCount';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatGoingCount, isEventFull } from './eventLabels';

interface AttendeeSectionProps {
  event: EventDetail;
  isActive: boolean;
}

function CapacityBadge({ event }: { event: EventDetail }) {
  if (event.capacity === null) {
    return null;
  }
  return isEventFull(event) ? (
    <Badge label="Full" tone="warning" />
  ) : (
    <Badge label={`${formatCount(event.capacity - event.goingCount, 'place')} left`} />
  );
}

export function AttendeeSection({ event, isActive }: AttendeeSectionProps): ReactElement {
  const navigation = useNavigation();
  const isHost = event.hostId === useUserScope().userId;
  const unlistedCount = event.goingCount - event.attendees.length;
  return (
    <Section
      title={formatGoingCount(event)}
      accessory={isActive && <CapacityBadge event={event} />}
    >
      {event.attendees.length > 0 && (
        <Row isWrapping>
          {event.attendees.map(({ id, displayName, avatarUrl }) => (
            <Touchable
              key={id}
              role="link"
              aria-label={displayName}
              onPress={() => navigation.navigate('User', { userId: id })}
            >
              <Avatar displayName={displayName} avatarUrl={avatarUrl} size={touchTarget.standard} />
            </Touchable>
          ))}
          {unlistedCount > 0 && <Badge label={`+${unlistedCount}`} tone="neutral" />}
        </Row>
      )}
      {event.goingCount === 0 && isActive && (
        <Text color="textMuted">
          {isHost ? 'Nobody yet. Share your event to invite friends.' : 'Be the first to join.'}
        </Text>
      )}
      {isHost && event.goingCount > 0 && (
        <View style={styles.action}>
          <Button
            label="See who’s going"
            icon="account-multiple-outline"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Attendees', { eventId: event.id })}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'flex-start' } });
