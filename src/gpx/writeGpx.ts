import { escapeUTF8 } from 'entities';
import type { TrackPoint } from '../recording/walkStatistics';
import type { Coordinate } from '../utils/geometry';

export type GpxPoint = Coordinate & Partial<TrackPoint>;

// XML 1.0 cannot represent these characters, even escaped.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

function formatPoint({ lat, lng, altitudeM = null, timestampMs = null }: GpxPoint): string {
  const elevation = altitudeM === null ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const time = timestampMs === null ? '' : `<time>${new Date(timestampMs).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}">${elevation}${time}</trkpt>`;
}

/** Returns a GPX 1.1 document with one track. */
export function writeGpx(name: string, segments: GpxPoint[][]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Pramble" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeUTF8(name.replace(FORBIDDEN_CHARACTERS, ''))}</name>`,
    '    <type>walking</type>',
    ...segments.flatMap(segment => ['    <trkseg>', ...segment.map(formatPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
