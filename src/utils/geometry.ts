import polylineCodec from '@mapbox/polyline';
import haversineDistance from 'haversine-distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** Segments of a track. No line is drawn and no distance is counted between segments. */
export type Track = Coordinate[][];

/** The API's form of a track: one polyline, and the index of each segment's first point. */
export interface EncodedTrack {
  polyline: string;
  segmentStarts: number[];
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return haversineDistance(from, to);
}

export function measureTrackM(track: Track): number {
  let distanceM = 0;
  for (const segment of track) {
    segment.forEach((point, index) => {
      distanceM += measureDistanceM(segment[index - 1] ?? point, point);
    });
  }
  return distanceM;
}

export function encodeTrack(track: Track): EncodedTrack {
  const segments = track.filter(segment => segment.length > 0);
  const segmentStarts: number[] = [];
  let pointCount = 0;
  for (const segment of segments) {
    segmentStarts.push(pointCount);
    pointCount += segment.length;
  }
  const polyline = polylineCodec.encode(segments.flat().map(({ lat, lng }) => [lat, lng]));
  return { polyline, segmentStarts };
}

export function decodeTrack({ polyline, segmentStarts }: EncodedTrack): Track {
  const points = polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
  return segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1]));
}

/** Returns null for a track without points. */
export function getTrackBounds(track: Track): Bounds | null {
  const points = track.flat();
  if (points.length === 0) {
    return null;
  }
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
