import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

const MIN_COMPRESSED_LENGTH = 1024;

/** Compressing a page on the main thread costs less than handing it to the thread pool. */
export function sendJson(response: Response, body: unknown): void {
  const text = JSON.stringify(body);
  response.set('Cache-Control', 'no-store');
  response.set('Content-Type', 'application/json; charset=utf-8');
  if (text.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    const content = gzipSync(text, { level: constants.Z_BEST_SPEED });
    response.set('Content-Encoding', 'gzip').send(content);
  } else {
    response.send(text);
  }
}
