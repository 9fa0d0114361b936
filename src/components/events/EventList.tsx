import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EventSummary } from '../../api/eventCache';
import type { EventsQuery } from '../../api/events';
import { getPageItems } from '../../api/pagination';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../styles/tokens';
import { formatPeriod, isEventListed } from '../../utils/eventSchedule';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { EventListSkeleton, EventRow } from './EventRow';

interface EventListProps {
  query: EventsQuery;
  header: ReactElement;
  emptyView: ReactElement;
}

/** Puts the name of each period before its first event. */
function insertPeriodHeadings(events: EventSummary[], nowMs: number): (EventSummary | string)[] {
  const periods = events.map(event => formatPeriod(event.startsAt, nowMs));
  return events.flatMap((event, index) => {
    const period = periods[index];
    return period && period !== periods[index - 1] ? [period, event] : [event];
  });
}

export function EventList({ query, header, emptyView }: EventListProps): ReactElement {
  const nowMs = useCurrentTime();
  const events = getPageItems(query.data).filter(event => isEventListed(event, nowMs));
  return (
    <PagedList
      contentName="events"
      query={query}
      items={insertPeriodHeadings(events, nowMs)}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <Text variant="bodyStrong" role="heading" style={index > 0 && styles.heading}>
            {item}
          </Text>
        ) : (
          <EventRow event={item} nowMs={nowMs} />
        )
      }
      ListHeaderComponent={header}
      skeleton={<EventListSkeleton />}
      emptyView={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
