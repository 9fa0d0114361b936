import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGpsStatus } from '../../hooks/recording/useGpsStatus';
import { useRecorderState } from '../../hooks/recording/useRecorder';
import type { GpsStatus } from '../../recording/gpsStatus';
import { Row } from '../common/Stack';
import { StatusPill, type StatusAppearance } from './StatusPill';
import { useWalkStatus } from './useWalkStatus';

const GPS_APPEARANCES: Record<GpsStatus, StatusAppearance> = {
  searching: { label: 'Finding GPS…', icon: 'crosshairs-question', color: 'textMuted' },
  weak: { label: 'GPS weak', icon: 'crosshairs', color: 'warning' },
  fair: { label: 'GPS fair', icon: 'crosshairs-gps', color: 'accent' },
  good: { label: 'GPS good', icon: 'crosshairs-gps', color: 'accent' },
};

function GpsStatusPill(): ReactElement {
  return <StatusPill {...GPS_APPEARANCES[useGpsStatus()]} />;
}

/** isLocationUsable is undefined until the permission has been checked. */
export function StatusPills({ isLocationUsable }: { isLocationUsable?: boolean }): ReactElement {
  const walkStatus = useWalkStatus();
  const needsGps = useRecorderState(state => state.status !== 'finished');
  return (
    <Row isWrapping style={styles.row}>
      {walkStatus ? <StatusPill {...walkStatus} /> : <View />}
      {needsGps && isLocationUsable === true && <GpsStatusPill />}
      {needsGps && isLocationUsable === false && (
        <StatusPill label="No GPS" icon="crosshairs-off" color="danger" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', pointerEvents: 'none' },
});
