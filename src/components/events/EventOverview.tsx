import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../api/eventCache';
import { useDirections } from '../../hooks/useDirections';
import {
  formatClockTime,
  formatEndTime,
  formatEventDate,
  formatForeignStart,
  getEventPhase,
  isActivePhase,
} from '../../utils/eventSchedule';
import { formatDuration } from '../../utils/formatMeasurements';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PointMap } from '../map/PointMap';
import { DateTile } from './DateTile';

export const MEETING_MAP_HEIGHT = 170;

/** The title, the time and the meeting point. */
export function EventOverview({
  event,
  nowMs,
}: {
  event: EventDetail;
  nowMs: number;
}): ReactElement {
  const openDirections = useDirections();
  const phase = getEventPhase(event, nowMs);
  const meetingPoint = { lat: event.meetLat, lng: event.meetLng };
  const foreignStart = formatForeignStart(event.startsAt, event.timeZone);

  return (
    <Column gap="lg">
      <Text
        variant="title"
        role="heading"
        color={phase === 'cancelled' ? 'textMuted' : 'text'}
        style={phase === 'cancelled' && styles.struckThrough}
      >
        {event.title}
      </Text>
      <Row gap="md">
        <DateTile startsAt={event.startsAt} isMuted={!isActivePhase(phase)} />
        <Column isFlexible>
          <Text variant="bodyStrong">{formatEventDate(event.startsAt, nowMs)}</Text>
          <Text color="textMuted">
            {formatClockTime(event.startsAt)} to {formatEndTime(event)} ·{' '}
            {formatDuration(event.durationMin * 60)}
          </Text>
          {foreignStart !== null && (
            <Text variant="small" color="warning">
              Starts {foreignStart} local time at the meeting point
            </Text>
          )}
        </Column>
      </Row>
      <Panel isFlush>
        <Column style={styles.map}>
          <PointMap point={meetingPoint} icon="walk" label="Map of the meeting point" />
        </Column>
        <ListRow
          icon="map-marker-outline"
          label={event.meetLabel}
          description="Get directions"
          accessory={<Icon name="directions" size={26} color="accent" />}
          onPress={() => openDirections(meetingPoint, event.meetLabel)}
        />
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
  map: { height: MEETING_MAP_HEIGHT, pointerEvents: 'none' },
});
