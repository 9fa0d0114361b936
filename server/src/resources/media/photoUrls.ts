import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.js';
import { createDigest } from '../../hashing.js';

/** Returns a root-relative URL for one viewer. `&size=thumbnail` may be appended. */
export type SignPhotoUrl = (photoId: string) => string;

// URLs stay the same throughout a window, so phones can cache them, and expire one window later.
const SIGNING_WINDOW_SECONDS = 7 * 24 * 60 * 60;
const SIGNATURE_LENGTH = 22;

interface PhotoGrant {
  viewer: string;
  expires: number;
}

function createSignature(config: Config, photoId: string, { viewer, expires }: PhotoGrant) {
  return createDigest(config, 'photo-url', photoId, viewer, expires).slice(0, SIGNATURE_LENGTH);
}

export function createPhotoUrlSigner(config: Config, viewerId: string): SignPhotoUrl {
  return photoId => {
    const windowIndex = Math.floor(Date.now() / 1000 / SIGNING_WINDOW_SECONDS);
    const expires = (windowIndex + 2) * SIGNING_WINDOW_SECONDS;
    const signature = createSignature(config, photoId, { viewer: viewerId, expires });
    return `/media/${photoId}?viewer=${viewerId}&expires=${expires}&signature=${signature}`;
  };
}

export function isPhotoUrlValid(
  config: Config,
  photoId: string,
  query: PhotoGrant & { signature: string },
): boolean {
  const expected = Buffer.from(createSignature(config, photoId, query));
  const actual = Buffer.from(query.signature);
  return (
    query.expires * 1000 > Date.now() &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
