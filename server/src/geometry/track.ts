import polylineCodec from '@mapbox/polyline';
import { distance } from '@turf/distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** Segments of a track. No line is drawn and no distance is counted between segments. */
export type Track = Coordinate[][];

/** One polyline of precision 5, and the index of each segment's first point. */
export interface EncodedTrack {
  polyline: string;
  segmentStarts: number[];
}

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

export function measureTrackM(track: Track): number {
  return track
    .flatMap(segment =>
      segment.map((point, index) => measureDistanceM(segment[index - 1] ?? point, point)),
    )
    .reduce((totalM, stepM) => totalM + stepM, 0);
}

export function encodePolyline(points: Coordinate[]): string {
  return polylineCodec.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

export function encodeTrack(track: Track): EncodedTrack {
  const points: Coordinate[] = [];
  const segmentStarts: number[] = [];
  for (const segment of track.filter(({ length }) => length > 0)) {
    segmentStarts.push(points.length);
    segment.forEach(point => points.push(point));
  }
  return { polyline: encodePolyline(points), segmentStarts };
}

export function decodeTrack({ polyline, segmentStarts }: EncodedTrack): Track {
  const points = decodePolyline(polyline);
  return segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1]));
}
