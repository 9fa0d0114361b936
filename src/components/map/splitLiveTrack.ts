import type { Track } from '../../utils/geometry';

export const TAIL_POINT_LIMIT = 100;

interface LiveTrackParts {
  history: Track;
  /** Changes only when `history` does. */
  historyKey: string;
  tail: Track;
}

/**
 * Splits an append-only track into a history that changes once per TAIL_POINT_LIMIT points and a
 * short tail, so that a new fix does not send the whole walk to the renderer.
 */
export function splitLiveTrack(track: Track): LiveTrackParts {
  const currentSegment = track.at(-1) ?? [];
  // The last point follows the latest fix and can be replaced, so it never joins the history.
  const splitIndex =
    Math.floor(Math.max(0, currentSegment.length - 2) / TAIL_POINT_LIMIT) * TAIL_POINT_LIMIT;
  return {
    history: [...track.slice(0, -1), currentSegment.slice(0, splitIndex + 1)],
    historyKey: JSON.stringify([track.length, splitIndex, currentSegment[splitIndex]]),
    tail: [currentSegment.slice(splitIndex)],
  };
}
