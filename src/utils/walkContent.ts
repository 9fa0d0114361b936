import type { Schemas } from '../api/types';
import type { TrackPoint, WalkStatistics } from '../recording/walkStatistics';
import { decodeTrack, encodeTrack } from './geometry';

/** A walk as the phone holds it, before or after its upload. Its photos are kept beside it. */
export type WalkContent = Required<Omit<Schemas['WalkInput'], 'photoIds'>>;

export type WalkAttributes = Pick<
  WalkContent,
  'buggyFriendly' | 'stepFree' | 'surface' | 'difficulty'
>;

/** What the user cannot change after saving. */
export type WalkTrack = Omit<
  WalkContent,
  'id' | 'title' | 'note' | 'routeId' | keyof WalkAttributes
>;

export const UNSET_ATTRIBUTES: WalkAttributes = {
  buggyFriendly: null,
  stepFree: null,
  surface: null,
  difficulty: null,
};

/** `fallbackTimeMs` dates a track without times. */
export function buildWalkTrack(
  segments: TrackPoint[][],
  statistics: WalkStatistics,
  fallbackTimeMs: number,
): WalkTrack {
  const points = segments.flat();
  const timestampsMs = points.flatMap(point => point.timestampMs ?? []);
  const startedAtMs = Math.round(timestampsMs[0] ?? fallbackTimeMs);
  // A clock that was set back during the walk must not end it before its start.
  const endedAtMs = Math.max(startedAtMs, timestampsMs.at(-1) ?? startedAtMs);
  const timeOffsetsSeconds = points.map(({ timestampMs }) =>
    timestampMs === null ? null : Math.round((timestampMs - startedAtMs) / 1000),
  );
  const altitudesM = points.map(({ altitudeM }) =>
    altitudeM === null ? null : Math.round(altitudeM * 10) / 10,
  );
  return {
    ...encodeTrack(segments),
    ...statistics,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    timeOffsetsSeconds: timestampsMs.length > 0 ? timeOffsetsSeconds : [],
    altitudesM: altitudesM.some(altitudeM => altitudeM !== null) ? altitudesM : [],
    uncroppedStart: null,
    uncroppedEnd: null,
  };
}

export function decodeWalkPoints(walk: WalkTrack): TrackPoint[][] {
  const startedAtMs = Date.parse(walk.startedAt);
  return decodeTrack(walk).map((segment, segmentIndex) =>
    segment.map((coordinate, indexInSegment) => {
      const index = (walk.segmentStarts[segmentIndex] ?? 0) + indexInSegment;
      const offsetSeconds = walk.timeOffsetsSeconds[index] ?? null;
      return {
        ...coordinate,
        altitudeM: walk.altitudesM[index] ?? null,
        timestampMs: offsetSeconds === null ? null : startedAtMs + offsetSeconds * 1000,
      };
    }),
  );
}
