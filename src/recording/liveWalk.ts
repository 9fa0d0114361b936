import type { LocationFix } from '../services/location';
import type { RecordedWalk } from './recordedWalk';
import type { LiveWalk } from './recorderTypes';
import { addStatisticsPoint } from './walkStatistics';

export const EMPTY_LIVE_WALK: LiveWalk = {
  distanceM: 0,
  movingSeconds: 0,
  updatedAtMs: 0,
  maxExtrapolationSeconds: 0,
  motion: 'acquiring',
  position: null,
};

type LiveFigures = Omit<LiveWalk, 'updatedAtMs' | 'position'>;

export function getLiveFigures(walk: RecordedWalk, isInVehicle: boolean): LiveFigures {
  const { statistics, checkpoint, openSegment } = walk;
  const { movingSeconds, remainingStationarySeconds } = checkpoint
    ? addStatisticsPoint(statistics, checkpoint)
    : statistics;
  // The checkpoint is left out of the distance, which would otherwise waver with GPS noise.
  const figures = { distanceM: statistics.distanceM, movingSeconds };
  if (isInVehicle || openSegment.length === 0) {
    return {
      ...figures,
      maxExtrapolationSeconds: 0,
      motion: isInVehicle ? 'vehicle' : 'acquiring',
    };
  }
  return {
    ...figures,
    maxExtrapolationSeconds: remainingStationarySeconds,
    motion: remainingStationarySeconds > 0 ? 'moving' : 'stationary',
  };
}

/** Seconds of moving time since the last fix, so that the duration runs on through a signal gap. */
export function getExtrapolatedSeconds(live: LiveWalk, timeMs: number): number {
  return Math.min(live.maxExtrapolationSeconds, Math.max(0, timeMs - live.updatedAtMs) / 1000);
}

export function getTrail(walk: RecordedWalk, position: LocationFix | null): LocationFix[][] {
  const { closedSegments, openSegment } = walk;
  return openSegment.length > 0 && position
    ? [...closedSegments, [...openSegment, position]]
    : [...closedSegments];
}
