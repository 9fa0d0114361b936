import type { LocationFix } from '../services/location';
import type { FinishedWalk } from './recorderTypes';
import type { LogEntry, StartEntry } from './trackLogFormat';
import {
  addStatisticsPoint,
  computeWalkStatistics,
  startStatisticsSegment,
  type StatisticsState,
} from './walkStatistics';

/** The state that log entries build, the same while recording and when restoring. */
export interface RecordedWalk {
  start: StartEntry;
  routeId: string | null;
  isFinished: boolean;
  closedSegments: LocationFix[][];
  closedStatistics: StatisticsState;
  openSegment: LocationFix[];
  checkpoint: LocationFix | null;
  /** Covers the closed segments and the open one, without its checkpoint. */
  statistics: StatisticsState;
}

export function createRecordedWalk(start: StartEntry): RecordedWalk {
  return {
    start,
    routeId: start.routeId,
    isFinished: false,
    closedSegments: [],
    closedStatistics: startStatisticsSegment(),
    openSegment: [],
    checkpoint: null,
    statistics: startStatisticsSegment(),
  };
}

function addPoint(walk: RecordedWalk, point: LocationFix) {
  walk.openSegment.push(point);
  walk.checkpoint = null;
  walk.statistics = addStatisticsPoint(walk.statistics, point);
}

function resetOpenSegment(walk: RecordedWalk) {
  walk.openSegment = [];
  walk.checkpoint = null;
  walk.statistics = walk.closedStatistics;
}

function endSegment(walk: RecordedWalk) {
  if (walk.checkpoint) {
    addPoint(walk, walk.checkpoint);
  }
  if (walk.openSegment.length >= 2) {
    walk.closedSegments.push(walk.openSegment);
    walk.closedStatistics = startStatisticsSegment(walk.statistics);
  }
  resetOpenSegment(walk);
}

/** Mutates walk, so that an entry costs the same however long the walk is. */
export function applyLogEntry(walk: RecordedWalk, entry: LogEntry): void {
  switch (entry.type) {
    case 'point':
      addPoint(walk, entry.point);
      break;
    case 'checkpoint':
      walk.checkpoint = entry.point;
      break;
    case 'endSegment':
      endSegment(walk);
      break;
    case 'discardSegment':
      resetOpenSegment(walk);
      break;
    case 'route':
      walk.routeId = entry.routeId;
      break;
    case 'finish':
      endSegment(walk);
      walk.isFinished = true;
      break;
  }
}

export function toFinishedWalk({ start, routeId, closedSegments }: RecordedWalk): FinishedWalk {
  const statistics = computeWalkStatistics(closedSegments);
  const lastTimestampMs = closedSegments.at(-1)?.at(-1)?.timestampMs ?? 0;
  return {
    id: start.id,
    routeId,
    startedAtMs: start.startedAtMs,
    // The last timestamp can precede the start when the clock was set back during the walk.
    endedAtMs: Math.max(lastTimestampMs, start.startedAtMs + statistics.movingSeconds * 1000),
    segments: closedSegments,
    statistics,
  };
}
