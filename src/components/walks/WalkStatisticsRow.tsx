import type { ReactElement } from 'react';
import { useUnits } from '../../context/UserScopeContext';
import type { WalkStatistics } from '../../recording/walkStatistics';
import {
  formatClockDuration,
  formatDistanceWithUnit,
  formatElevation,
  formatPace,
} from '../../utils/formatMeasurements';
import { StatisticsRow } from '../common/StatisticsRow';

export function WalkStatisticsRow({ walk }: { walk: WalkStatistics }): ReactElement {
  const units = useUnits();
  const { distanceM, movingSeconds, elevationGainM } = walk;
  const statistics = [{ label: 'Distance', value: formatDistanceWithUnit(distanceM, units, 2) }];
  // An imported file can lack timestamps or altitudes.
  if (movingSeconds > 0) {
    statistics.push(
      { label: 'Duration', value: formatClockDuration(movingSeconds) },
      { label: `min/${units}`, value: formatPace(movingSeconds, distanceM, units) },
    );
  }
  if (elevationGainM !== null) {
    statistics.push({ label: 'Climb', value: formatElevation(elevationGainM, units) });
  }
  return <StatisticsRow statistics={statistics} />;
}
