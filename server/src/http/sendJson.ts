import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

const MIN_COMPRESSED_LENGTH = 1024;

/**
 * Compresses on the event loop. For a page of results that costs less than handing it to libuv's
 * threads, where it would also wait behind password hashing and photo encoding.
 */
export function sendJson(response: Response, body: unknown): void {
  const text = JSON.stringify(body);
  response.set('Cache-Control', 'no-store');
  response.set('Content-Type', 'application/json; charset=utf-8');
  if (text.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip');
    response.send(gzipSync(text, { level: constants.Z_BEST_SPEED }));
  } else {
    response.send(text);
  }
}
