import { type Coordinate, measureDistanceM, measureTrackM, type Track } from '../geometry/track.js';
import { getZoneCentre, isEdgeInZone } from './privacyZones.js';

const HIDDEN_END_LENGTH_M = 200;
/** Shorter remnants show nothing useful, and trace the boundary of a zone. */
const MIN_REMNANT_LENGTH_M = 30;

export interface MaskOptions {
  /** The owner's fixed secret, which offsets every zone. */
  secret: string;
  homeLocation: Coordinate | null;
  isStartPublic?: boolean;
  isEndPublic?: boolean;
  /** The ends before cropping. They are protected too, so that cropping never reveals a door. */
  uncroppedStart?: Coordinate | null;
  uncroppedEnd?: Coordinate | null;
}

export interface MaskedTrack {
  /** Empty when nothing may be shown. */
  track: Track;
  isPartlyHidden: boolean;
}

function listZoneCentres(track: Track, options: MaskOptions): Coordinate[] {
  const points = track.flat();
  const privateLocations = [
    options.homeLocation,
    ...(options.isStartPublic ? [] : [points.at(0), options.uncroppedStart]),
    ...(options.isEndPublic ? [] : [points.at(-1), options.uncroppedEnd]),
  ];
  return privateLocations.flatMap(location =>
    location ? [getZoneCentre(location, options.secret)] : [],
  );
}

/**
 * Decides what other users see of a track.
 *
 * An edge is kept whole or dropped whole. Clipping a long edge would publish a line that points at
 * the door, and two such lines intersect on it. The result has no distances along the original
 * track, because the length of a hidden part locates its far end along a street.
 */
export function maskTrack(track: Track, options: MaskOptions): MaskedTrack {
  const zoneCentres = listZoneCentres(track, options);
  const minOffsetM = options.isStartPublic ? 0 : HIDDEN_END_LENGTH_M;
  const maxOffsetM = options.isEndPublic ? Infinity : measureTrackM(track) - HIDDEN_END_LENGTH_M;
  const visibleParts: Track = [];
  let isPartlyHidden = false;
  let offsetM = 0;

  for (const segment of track) {
    const parts: Track = [];
    for (const [index, point] of segment.entries()) {
      const previousPoint = segment[index - 1] ?? point;
      const previousOffsetM = offsetM;
      offsetM += measureDistanceM(previousPoint, point);
      const isEdgeVisible =
        index > 0 &&
        previousOffsetM >= minOffsetM &&
        offsetM <= maxOffsetM &&
        !zoneCentres.some(centre => isEdgeInZone(previousPoint, point, centre));
      if (isEdgeVisible) {
        parts.at(-1)?.push(point);
      } else {
        parts.push([point]);
      }
    }
    const isSegmentCut = parts.length > 1;
    isPartlyHidden ||= isSegmentCut;
    for (const part of parts) {
      if (isSegmentCut ? measureTrackM([part]) >= MIN_REMNANT_LENGTH_M : part.length > 1) {
        visibleParts.push(part);
      }
    }
  }
  return { track: visibleParts, isPartlyHidden };
}
