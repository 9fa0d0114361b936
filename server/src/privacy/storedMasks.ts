/** Masked geometry is computed on writes and stored, so that no read can forget to mask. */
import type { Database } from '../database/connection.js';
import { decodeTrack, type EncodedTrack, encodeTrack } from '../geometry/track.js';
import { coordinateSchema } from '../schemas/common.js';
import { type MaskOptions, maskTrack } from './maskTrack.js';

export type OwnerMaskOptions = Pick<MaskOptions, 'secret' | 'homeLocation'>;
export type PublicEnds = Pick<MaskOptions, 'isStartPublic' | 'isEndPublic'>;

/** A walk's row or request body. */
interface SourceTrack extends EncodedTrack {
  uncroppedStart?: unknown;
  uncroppedEnd?: unknown;
}

/** In a transaction, the lock orders this write against a change of home location. */
export async function lockOwnerMaskOptions(
  database: Database,
  ownerId: string,
): Promise<OwnerMaskOptions> {
  const { maskSecret, homeLat, homeLng } = await database
    .selectFrom('users')
    .select(['maskSecret', 'homeLat', 'homeLng'])
    .where('id', '=', ownerId)
    .forShare()
    .executeTakeFirstOrThrow();
  const homeLocation = homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
  return { secret: maskSecret, homeLocation };
}

function maskSourceTrack(source: SourceTrack, options: MaskOptions) {
  return maskTrack(decodeTrack(source), {
    ...options,
    uncroppedStart: coordinateSchema.nullish().parse(source.uncroppedStart),
    uncroppedEnd: coordinateSchema.nullish().parse(source.uncroppedEnd),
  });
}

/** Returns the walk's masked columns. Both of a walk's ends are always private. */
export function maskWalkColumns(walk: SourceTrack, ownerOptions: OwnerMaskOptions) {
  const { polyline, segmentStarts } = encodeTrack(maskSourceTrack(walk, ownerOptions).track);
  return { visiblePolyline: polyline, visibleSegmentStarts: segmentStarts };
}

/** Returns the route's geometry columns. */
export function maskRouteColumns(
  source: SourceTrack,
  ownerOptions: OwnerMaskOptions,
  { isStartPublic, isEndPublic }: PublicEnds,
) {
  const { track, isPartlyHidden } = maskSourceTrack(source, {
    ...ownerOptions,
    isStartPublic,
    isEndPublic,
  });
  const start = track[0]?.[0] ?? { lat: 0, lng: 0 };
  return { ...encodeTrack(track), startLat: start.lat, startLng: start.lng, isPartlyHidden };
}
