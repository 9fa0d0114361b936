import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { EventDetail } from '../../api/eventCache';
import { useEventQuery } from '../../api/events';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { useRefreshControl } from '../../components/common/useRefreshControl';
import { AttendanceControls } from '../../components/events/AttendanceControls';
import { AttendeeSection } from '../../components/events/AttendeeSection';
import { EventHeaderActions } from '../../components/events/EventHeaderActions';
import { EventNotice } from '../../components/events/EventNotice';
import { EventOverview } from '../../components/events/EventOverview';
import { EventSkeleton } from '../../components/events/EventSkeleton';
import { HostControls } from '../../components/events/HostControls';
import { PersonRow } from '../../components/people/PersonRow';
import { RouteTile } from '../../components/routes/RouteTile';
import { useUserScope } from '../../context/UserScopeContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ScreenProps } from '../../navigation/parameters';
import { useTopic } from '../../realtime/useTopic';
import { getEventPhase, isActivePhase } from '../../utils/eventSchedule';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { eventId } = route.params;
  const query = useEventQuery(eventId);
  useTopic(`event:${eventId}`, query.refetch);
  return (
    <QueryView
      query={query}
      title="Event"
      skeleton={<EventSkeleton />}
      removedMessage="This event is no longer available."
    >
      {event => <EventContent event={event} onRefresh={query.refetch} />}
    </QueryView>
  );
}

function EventContent({ event, onRefresh }: { event: EventDetail; onRefresh(): Promise<unknown> }) {
  const navigation = useNavigation();
  const isHost = event.hostId === useUserScope().userId;
  const refreshControl = useRefreshControl(onRefresh);
  const nowMs = useCurrentTime();
  const phase = getEventPhase(event, nowMs);
  const isActive = isActivePhase(phase);
  const { route } = event;
  const controls = isHost ? <HostControls event={event} /> : <AttendanceControls event={event} />;

  return (
    <ScrollScreen
      title="Event"
      accessory={<EventHeaderActions event={event} isActive={isActive} />}
      footer={isActive && !event.isRemoved && controls}
      scrollProps={{ refreshControl }}
    >
      <ConnectionBanner contentName="details" />
      <EventNotice event={event} phase={phase} />
      <EventOverview event={event} nowMs={nowMs} />
      <AttendeeSection event={event} isActive={isActive} />
      <Section title="About">
        <PersonRow person={event.host} description={isHost ? 'You’re the host' : 'Host'} />
        {event.description !== '' && <Text selectable>{event.description}</Text>}
      </Section>
      {route && (
        <Section title="Route">
          <RouteTile
            route={route}
            onPress={() => navigation.navigate('Route', { routeId: route.id })}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
