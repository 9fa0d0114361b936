import { limits } from '../api/generated/limits';
import {
  computeWalkStatistics,
  MIN_WALK_DISTANCE_M,
  type TrackPoint,
} from '../recording/walkStatistics';
import type { PickedDocument } from '../services/pickers';
import { measureDistanceM } from '../utils/geometry';
import { GpxError, readGpx } from './readGpx';

const MAX_FILE_SIZE_MB = 20;
/** The recorder's sampling distance. Closer points add more GPS noise than distance. */
const MIN_POINT_SPACING_M = 5;

interface ImportedWalk {
  title: string;
  note: string;
  segments: TrackPoint[][];
}

/** Rounds to the polyline's precision first, so that importing an export changes nothing. */
function sampleSegment(segment: TrackPoint[]): TrackPoint[] {
  const points = segment
    // Loggers write (0, 0) while they have no fix.
    .filter(({ lat, lng }) => lat !== 0 || lng !== 0)
    .map(point => ({
      ...point,
      lat: Number(point.lat.toFixed(5)),
      lng: Number(point.lng.toFixed(5)),
    }));
  const sampledPoints: TrackPoint[] = [];
  for (const [index, point] of points.entries()) {
    const previousPoint = sampledPoints.at(-1);
    const isEnd = !previousPoint || index === points.length - 1;
    if (isEnd || measureDistanceM(previousPoint, point) >= MIN_POINT_SPACING_M) {
      sampledPoints.push(point);
    }
  }
  return sampledPoints;
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text.replaceAll('\0', '').trim().normalize('NFC'))
    .slice(0, maxLength)
    .join('')
    .trim();
}

/** Throws a GpxError that gives the reason when the file cannot become a walk. */
export async function importGpx(file: PickedDocument): Promise<ImportedWalk> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new GpxError(`That file is too large. GPX files can be up to ${MAX_FILE_SIZE_MB} MB.`);
  }
  // iOS refuses to read a binary file, such as a photo or a FIT file, as text.
  const xml = await file.readText().catch(() => {
    throw new GpxError('That file couldn’t be read. Choose a GPX file saved as UTF-8.');
  });
  const gpx = await readGpx(xml);
  const segments = gpx.segments.map(sampleSegment).filter(segment => segment.length > 1);
  if (segments.length === 0) {
    throw new GpxError('That GPX file has no track or route in it.');
  }
  const { distanceM } = computeWalkStatistics(segments);
  if (distanceM < MIN_WALK_DISTANCE_M) {
    throw new GpxError(`That track is under ${MIN_WALK_DISTANCE_M} m, too short for a walk.`);
  }
  if (
    distanceM > limits.walkDistanceM.max ||
    segments.flat().length > limits.trackPoints.maxCount
  ) {
    throw new GpxError('That track is too long for one walk. Split it up and try again.');
  }
  const title = (gpx.name ?? file.name.replace(/\.gpx$/i, '')).replace(/\s+/g, ' ');
  return {
    title: truncateText(title, limits.walkTitle.maxLength) || 'Imported walk',
    note: truncateText(gpx.description ?? '', limits.walkNote.maxLength),
    segments,
  };
}
