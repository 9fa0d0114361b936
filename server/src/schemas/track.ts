import { z } from 'zod';
import { decodePolyline, encodePolyline, type EncodedTrack } from '../geometry/track.js';
import { limits } from '../limits.js';

/** In a request, follow it with `.superRefine(validateTrack)`. */
export const encodedTrackSchema = z
  .object({ polyline: z.string(), segmentStarts: z.array(z.int().min(0)) })
  .meta({ id: 'EncodedTrack' });

function findTrackProblem({ polyline, segmentStarts }: EncodedTrack): string | undefined {
  const points = decodePolyline(polyline);
  if (points.length > limits.trackPoints.maxCount) {
    return `A track can have up to ${limits.trackPoints.maxCount} points.`;
  }
  const isInRange = points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  const hasOrderedSegments =
    segmentStarts[0] === 0 &&
    segmentStarts.every((start, index) => start < (segmentStarts[index + 1] ?? points.length));
  // The decoder accepts any string; only a well-formed polyline survives a round trip.
  const isValid = isInRange && hasOrderedSegments && encodePolyline(points) === polyline;
  return isValid ? undefined : 'That track could not be read.';
}

/** Requires at least one point, valid coordinates and ascending segment starts. */
export function validateTrack(track: EncodedTrack, context: z.RefinementCtx): void {
  const message = findTrackProblem(track);
  if (message) {
    context.addIssue({ code: 'custom', path: ['polyline'], message });
  }
}
