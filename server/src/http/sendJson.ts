import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Response } from 'express';

const MIN_COMPRESSED_LENGTH = 1024;

const compressGzip = promisify(gzip);

/** Compresses in one call, which costs less than the stream that a middleware would set up. */
export async function sendJson(response: Response, body: unknown): Promise<void> {
  const text = JSON.stringify(body);
  response.set('Cache-Control', 'no-store');
  response.set('Content-Type', 'application/json; charset=utf-8');
  if (text.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    const content = await compressGzip(text, { level: constants.Z_BEST_SPEED });
    response.set('Content-Encoding', 'gzip').send(content);
  } else {
    response.send(text);
  }
}
