import { parseISO } from 'date-fns';
import { Parser } from 'htmlparser2';
import type { TrackPoint } from '../recording/walkStatistics';

const CHUNK_LENGTH = 128 * 1024;
// Planners fill in times such as the year 1, 1899 or 1970 for a walk that nobody has walked.
const MIN_TIMESTAMP_MS = Date.UTC(1990, 0);
const MAX_TIMESTAMP_MS = Date.UTC(2100, 0);
const ROOT_TAG_PATTERN = /<([\w.-]+:)?gpx[\s>/]/;

/** The message is shown to the user. */
export class GpxError extends Error {}

interface GpxDocument {
  name: string | null;
  description: string | null;
  segments: TrackPoint[][];
}

function parseNumber(text: string | undefined): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** GPX times are UTC, also when a writer omits the zone. */
function parseTimestampMs(text: string): number | null {
  const hasZone = /:\d\d(\.\d+)?(Z|[+-][\d:]+)$/.test(text);
  const timestampMs = parseISO(hasZone ? text : `${text}Z`).getTime();
  return timestampMs >= MIN_TIMESTAMP_MS && timestampMs < MAX_TIMESTAMP_MS ? timestampMs : null;
}

function parsePoint(attributes: Record<string, string>, pointNumber: number): TrackPoint {
  const lat = parseNumber(attributes.lat);
  const lng = parseNumber(attributes.lon);
  if (lat === null || lng === null || Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new GpxError(
      `Point ${pointNumber} in that file has no valid position ` +
        `(lat “${attributes.lat ?? ''}”, lon “${attributes.lon ?? ''}”).`,
    );
  }
  return { lat, lng, altitudeM: null, timestampMs: null };
}

/** Matches elements by their full path, so that a vendor extension cannot shadow a GPX element. */
function createGpxParser() {
  const trackSegments: TrackPoint[][] = [];
  const routeSegments: TrackPoint[][] = [];
  const textsByPath = new Map<string, string>();
  const paths: string[] = [];
  let point: TrackPoint | undefined;
  let pointCount = 0;
  let text = '';

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        const path = `${paths.at(-1) ?? ''}/${name}`;
        paths.push(path);
        text = '';
        if (path === '/gpx/trk/trkseg') {
          trackSegments.push([]);
        } else if (path === '/gpx/rte') {
          routeSegments.push([]);
        } else if (path === '/gpx/trk/trkseg/trkpt' || path === '/gpx/rte/rtept') {
          point = parsePoint(attributes, ++pointCount);
          (name === 'trkpt' ? trackSegments : routeSegments).at(-1)?.push(point);
        }
      },
      ontext(content) {
        text += content;
      },
      onclosetag() {
        const path = paths.pop() ?? '';
        if (point && /^\/gpx\/(trk\/trkseg\/trkpt|rte\/rtept)\/ele$/.test(path)) {
          point.altitudeM = parseNumber(text);
        } else if (point && /^\/gpx\/(trk\/trkseg\/trkpt|rte\/rtept)\/time$/.test(path)) {
          point.timestampMs = parseTimestampMs(text.trim());
        } else if (/\/(name|desc)$/.test(path) && text.trim() && !textsByPath.has(path)) {
          textsByPath.set(path, text.trim());
        }
      },
    },
    { xmlMode: true },
  );

  function finish(): GpxDocument {
    if (paths.length > 0) {
      throw new GpxError('That GPX file is incomplete. Export it again and retry.');
    }
    // A planner often writes the same walk twice: as a detailed track and as a sparse route.
    const hasTrack = trackSegments.some(segment => segment.length > 1);
    const parentPaths = [hasTrack ? '/gpx/trk' : '/gpx/rte', '/gpx/metadata', '/gpx'];
    const findText = (name: string) =>
      parentPaths.map(parent => textsByPath.get(`${parent}/${name}`)).find(Boolean) ?? null;
    return {
      name: findText('name'),
      description: findText('desc'),
      segments: hasTrack ? trackSegments : routeSegments,
    };
  }

  return { parser, finish };
}

/** Reads GPX 1.0 or 1.1 in chunks, so that a large file does not freeze the interface. */
export async function readGpx(xml: string): Promise<GpxDocument> {
  if (!ROOT_TAG_PATTERN.test(xml.slice(0, CHUNK_LENGTH))) {
    throw new GpxError('That isn’t a GPX file. Export the walk as GPX and try again.');
  }
  const { parser, finish } = createGpxParser();
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    if (offset > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
  }
  return finish();
}
