import { roundSharedStatistics } from '../../privacy/sharedStatistics.js';
import { coordinateSchema } from '../../schemas/common.js';
import type { SignPhotoUrl } from '../media/photoUrls.js';
import type { WalkRow, WalkSummaryRow } from './queries.js';
import {
  altitudesSchema,
  type MaskedWalk,
  timeOffsetsSchema,
  type Walk,
  type WalkSummary,
} from './schemas.js';

const MIN_PACE_DISTANCE_M = 100;

export function toFigures({
  distanceM,
  movingSeconds,
}: Pick<WalkRow, 'distanceM' | 'movingSeconds'>) {
  const hasPace = distanceM >= MIN_PACE_DISTANCE_M && movingSeconds > 0;
  const avgPaceSecPerKm = hasPace ? Math.round(movingSeconds / (distanceM / 1000)) : null;
  return { distanceM, movingSeconds, avgPaceSecPerKm };
}

export function toWalkSummary(row: WalkSummaryRow): WalkSummary {
  return {
    id: row.id,
    title: row.title,
    startedAt: row.startedAt.toISOString(),
    ...toFigures(row),
    polyline: row.polyline,
    segmentStarts: row.segmentStarts,
    visibility: row.visibility,
    publishedRouteId: row.publishedRouteId,
  };
}

/** For the owner only. */
export function toWalk(row: WalkRow, signPhotoUrl: SignPhotoUrl): Walk {
  return {
    ...toWalkSummary(row),
    isOwner: true,
    ownerId: row.ownerId,
    status: 'saved',
    note: row.note,
    endedAt: row.endedAt.toISOString(),
    elevationGainM: row.elevationGainM,
    buggyFriendly: row.buggyFriendly,
    stepFree: row.stepFree,
    surface: row.surface,
    difficulty: row.difficulty,
    routeId: row.routeId,
    photoIds: row.photoIds,
    photoUrls: row.photoIds.map(signPhotoUrl),
    timeOffsetsSeconds: timeOffsetsSchema.parse(row.timeOffsetsSeconds),
    altitudesM: altitudesSchema.parse(row.altitudesM),
    uncroppedStart: coordinateSchema.nullable().parse(row.uncroppedStart),
    uncroppedEnd: coordinateSchema.nullable().parse(row.uncroppedEnd),
    visibleTrack: { polyline: row.visiblePolyline, segmentStarts: row.visibleSegmentStarts },
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toMaskedWalk(row: WalkRow): MaskedWalk {
  return {
    isOwner: false,
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    ...toFigures(roundSharedStatistics(row)),
    polyline: row.visiblePolyline,
    segmentStarts: row.visibleSegmentStarts,
  };
}
