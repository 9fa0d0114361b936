import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { eventKeys } from '../../api/eventCache';
import { useNearbyEventsQuery, useOwnEventsQuery } from '../../api/events';
import { limits } from '../../api/generated/limits';
import { Button } from '../../components/common/Button';
import { MessageView } from '../../components/common/MessageView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EventList } from '../../components/events/EventList';
import { EventListSkeleton } from '../../components/events/EventRow';
import { UnreadUpdatesBanner } from '../../components/notifications/UnreadUpdatesBanner';
import { OriginGate } from '../../components/places/OriginGate';
import { OriginRow } from '../../components/places/OriginRow';
import { useUnits } from '../../context/UserScopeContext';
import { useTabPressRefetch } from '../../hooks/useTabPressRefetch';
import { spacing } from '../../styles/tokens';
import { formatDistanceWithUnit } from '../../utils/formatMeasurements';
import type { Coordinate } from '../../utils/geometry';

type EventSection = 'nearby' | 'own';

const SECTION_OPTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'own', label: 'My events' },
] as const;

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const [section, setSection] = useState<EventSection>('nearby');
  const openEditor = () => navigation.navigate('EventEditor');
  useTabPressRefetch(eventKeys.lists);
  return (
    <Screen
      kind="tab"
      title="Events"
      accessory={<Button label="Host event" icon="plus" size="small" onPress={openEditor} />}
    >
      <View style={styles.sections}>
        <SegmentedControl<EventSection>
          label="Events section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
        <UnreadUpdatesBanner />
      </View>
      {section === 'nearby' ? (
        <OriginGate skeleton={<EventListSkeleton />}>
          {origin => <NearbyEvents origin={origin} onHost={openEditor} />}
        </OriginGate>
      ) : (
        <OwnEvents onShowNearby={() => setSection('nearby')} />
      )}
    </Screen>
  );
}

function NearbyEvents({ origin, onHost }: { origin: Coordinate; onHost(): void }) {
  const radius = formatDistanceWithUnit(limits.eventRadiusKm.default * 1000, useUnits(), 0);
  return (
    <EventList
      query={useNearbyEventsQuery(origin)}
      header={<OriginRow label={`Within ${radius} of`} />}
      emptyView={
        <MessageView
          icon="calendar-heart"
          title="Nothing planned yet"
          message="Pick a time and a park gate, and other parents nearby can join you."
          action={{ label: 'Host the first walk', onPress: onHost }}
        />
      }
    />
  );
}

function OwnEvents({ onShowNearby }: { onShowNearby(): void }) {
  return (
    <EventList
      query={useOwnEventsQuery()}
      header={<View style={styles.spacer} />}
      emptyView={
        <MessageView
          icon="calendar-check-outline"
          title="Your diary is clear"
          message="Events you host or join appear here, wherever they are."
          action={{ label: 'See what’s nearby', onPress: onShowNearby }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  spacer: { height: spacing.sm },
});
