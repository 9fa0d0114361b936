import type { TrackPoint } from './walkStatistics';

/** Inclusive indexes into all of a walk's points, counted across segments. */
export interface CropRange {
  startIndex: number;
  endIndex: number;
}

/** Keeps the points in `range`. A segment that is left without an edge is dropped. */
export function cropWalk<Point extends TrackPoint>(
  segments: Point[][],
  { startIndex, endIndex }: CropRange,
): Point[][] {
  let nextIndex = 0;
  return segments
    .map(segment => {
      const firstIndex = nextIndex;
      nextIndex += segment.length;
      return segment.slice(
        Math.max(0, startIndex - firstIndex),
        Math.max(0, endIndex + 1 - firstIndex),
      );
    })
    .filter(segment => segment.length > 1);
}
