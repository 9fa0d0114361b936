import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, createUnavailableError } from '../../http/errors.js';
import { limits } from '../../limits.js';

const THUMBNAIL_SIDE_PX = 640;
const JPEG_QUALITY = 80;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_BACKLOG_BYTES = 128_000_000;

// Every input is different, so libvips' cache would only hold memory.
sharp.cache(false);
// One at a time, which bounds memory and leaves the other cores to requests.
const runExclusively = pLimit(1);
let backlogBytes = 0;

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function throwUnreadablePhotoError(): never {
  throw new ApiError(400, 'invalid_photo', 'That file isn’t a photo we can read.');
}

/** sharp writes no metadata unless asked to, so the location tags end here. */
function resizeToJpeg(input: Buffer, maxSidePx: number) {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

async function assertAcceptedImage(input: Buffer): Promise<void> {
  if (input.length === 0) {
    throwUnreadablePhotoError();
  }
  // Reads the header only.
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhotoError);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadablePhotoError();
  }
  if (width * height > limits.photo.maxPixels) {
    throw new ApiError(413, 'too_large', 'That photo is too large. Please choose a smaller one.');
  }
}

async function encodeSizes(input: Buffer): Promise<EncodedPhoto> {
  await assertAcceptedImage(input);
  const full = await resizeToJpeg(input, limits.photo.maxSidePx).catch(throwUnreadablePhotoError);
  const thumbnail = await resizeToJpeg(full.data, THUMBNAIL_SIDE_PX);
  const { width, height } = full.info;
  return { full: full.data, thumbnail: thumbnail.data, width, height };
}

/** Returns upright JPEGs without metadata. Inputs wait in memory, so their backlog is bounded. */
export async function encodePhoto(input: Buffer): Promise<EncodedPhoto> {
  if (backlogBytes + input.length > MAX_BACKLOG_BYTES) {
    throw createUnavailableError();
  }
  backlogBytes += input.length;
  try {
    return await runExclusively(encodeSizes, input);
  } finally {
    backlogBytes -= input.length;
  }
}
