import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { SerializedJson } from './serializedJson.js';

const MIN_COMPRESSED_LENGTH = 1024;
// A 4 kB window spans several list items, and is quicker to set up than the default 32 kB.
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, windowBits: 12, memLevel: 6 };

/** Compressing a page on the main thread costs less than handing it to the thread pool. */
export function sendJson(response: Response, body: unknown): void {
  const text = body instanceof SerializedJson ? body.text : JSON.stringify(body);
  response.set('Cache-Control', 'no-store');
  response.set('Content-Type', 'application/json; charset=utf-8');
  if (text.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    const content = gzipSync(text, GZIP_OPTIONS);
    response.set('Content-Encoding', 'gzip').send(content);
  } else {
    response.send(text);
  }
}
