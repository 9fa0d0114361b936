import { useDeferredValue, useMemo, useState } from 'react';
import { type CropRange, cropWalk } from '../../recording/cropWalk';
import type { FinishedWalk } from '../../recording/recorderTypes';
import { computeWalkStatistics } from '../../recording/walkStatistics';
import type { LocationFix } from '../../services/location';
import { buildWalkTrack, type WalkTrack } from '../../utils/walkContent';

export interface CroppedWalk {
  /** Every recorded point, across segments. `range` indexes it. */
  points: LocationFix[];
  range: CropRange;
  setRange(range: CropRange): void;
  isCropped: boolean;
  segments: LocationFix[][];
  track: WalkTrack;
}

const toCoordinate = (point?: LocationFix) => (point ? { lat: point.lat, lng: point.lng } : null);

export function useCroppedWalk(walk: FinishedWalk): CroppedWalk {
  const points = useMemo(() => walk.segments.flat(), [walk]);
  const [range, setRange] = useState({ startIndex: 0, endIndex: points.length - 1 });
  // Measuring a long walk takes longer than a frame, and must not hold up the handle.
  const measuredRange = useDeferredValue(range);

  const result = useMemo(() => {
    const isStartCropped = measuredRange.startIndex > 0;
    const isEndCropped = measuredRange.endIndex < points.length - 1;
    const isCropped = isStartCropped || isEndCropped;
    const segments = cropWalk(walk.segments, measuredRange);
    const statistics = isCropped ? computeWalkStatistics(segments) : walk.statistics;
    const track = {
      ...buildWalkTrack(segments, statistics, walk.startedAtMs),
      uncroppedStart: isStartCropped ? toCoordinate(points[0]) : null,
      uncroppedEnd: isEndCropped ? toCoordinate(points.at(-1)) : null,
    };
    return { isCropped, segments, track };
  }, [measuredRange, points, walk]);

  return { ...result, points, range, setRange };
}
