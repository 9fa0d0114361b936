import type { LocationFix } from '../services/location';
import type { TrackEvent } from './pointFilter';

export const TRACK_LOG_VERSION = 1;

export interface StartEntry {
  type: 'start';
  version: typeof TRACK_LOG_VERSION;
  id: string;
  startedAtMs: number;
  routeId: string | null;
}

export type LogEntry =
  StartEntry | TrackEvent | { type: 'route'; routeId: string | null } | { type: 'finish' };

/** The leading newline separates the entry from a line that an earlier write left truncated. */
export function formatLogLine(entry: LogEntry, sequence: number): string {
  return `\n${JSON.stringify({ sequence, ...entry })}`;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isRouteId(value: unknown): value is string | null {
  return value === null || typeof value === 'string';
}

function isLocationFix(value: unknown): value is LocationFix {
  return (
    isRecord(value) &&
    [value.lat, value.lng, value.accuracyM, value.timestampMs].every(Number.isFinite) &&
    (value.altitudeM === null || Number.isFinite(value.altitudeM))
  );
}

// Written without a schema library, because a long walk has thousands of lines to check at launch.
function isSequencedEntry(value: unknown): value is LogEntry & { sequence: number } {
  if (!isRecord(value) || !Number.isInteger(value.sequence)) {
    return false;
  }
  switch (value.type) {
    case 'start':
      return (
        value.version === TRACK_LOG_VERSION &&
        typeof value.id === 'string' &&
        Number.isFinite(value.startedAtMs) &&
        isRouteId(value.routeId)
      );
    case 'point':
    case 'checkpoint':
      return isLocationFix(value.point);
    case 'route':
      return isRouteId(value.routeId);
    default:
      return ['endSegment', 'discardSegment', 'finish'].some(type => type === value.type);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Skips damaged lines, and lines that the retry of a partial write repeated. */
export function parseTrackLog(text: string): { entries: LogEntry[]; nextSequence: number } {
  const entries: LogEntry[] = [];
  let nextSequence = 0;
  for (const value of text.split('\n').map(parseLine)) {
    if (isSequencedEntry(value) && value.sequence >= nextSequence) {
      entries.push(value);
      nextSequence = value.sequence + 1;
    }
  }
  return { entries, nextSequence };
}
