import { type Coordinate, measureDistanceM, measureTrackM, type Track } from '../geometry/track.js';
import { getZoneCentre, isEdgeInZone, MAX_ZONE_REACH_M } from './privacyZones.js';

const HIDDEN_END_LENGTH_M = 200;
/** Shorter remnants show nothing useful, and trace the boundary of a zone. */
const MIN_REMNANT_LENGTH_M = 30;
/** A longer gap between segments is a ride, or separates two walks of an imported file. */
const MAX_PAUSE_GAP_M = 200;
/** Every edge is tested against every zone. A track with more long gaps is hidden whole. */
const MAX_LONG_GAP_COUNT = 20;

export interface MaskOptions {
  /** The owner's fixed secret, from which each zone's offset follows. */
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

/** Either side of a long gap can be a door. Two public ends declare the whole track public. */
function listPrivateGaps(track: Track, options: MaskOptions): Coordinate[][] {
  if (options.isStartPublic && options.isEndPublic) {
    return [];
  }
  return track.flatMap((segment, index) => {
    const from = track[index - 1]?.at(-1);
    const to = segment[0];
    return from && to && measureDistanceM(from, to) > MAX_PAUSE_GAP_M ? [[from, to]] : [];
  });
}

/** A public end covers the end that cropping removed only when that one's zone could hide it. */
function listPrivateEnds(end?: Coordinate, uncroppedEnd?: Coordinate | null, isPublic = false) {
  if (!isPublic) {
    return [end, uncroppedEnd];
  }
  const isCroppedFar =
    end && uncroppedEnd && measureDistanceM(end, uncroppedEnd) > MAX_ZONE_REACH_M;
  return isCroppedFar ? [uncroppedEnd] : [];
}

function listZoneCentres(track: Track, gaps: Coordinate[][], options: MaskOptions): Coordinate[] {
  const points = track.flat();
  const privateLocations = [
    options.homeLocation,
    ...listPrivateEnds(points.at(0), options.uncroppedStart, options.isStartPublic),
    ...listPrivateEnds(points.at(-1), options.uncroppedEnd, options.isEndPublic),
    ...gaps.flat(),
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
  const gaps = listPrivateGaps(track, options);
  if (gaps.length > MAX_LONG_GAP_COUNT) {
    return { track: [], isPartlyHidden: true };
  }
  const zoneCentres = listZoneCentres(track, gaps, options);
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
