import { createHmac } from 'node:crypto';
import type { Config } from './config.js';

/** HMAC of `values`. `purpose` keeps a digest made for one use from being valid for another. */
export function createDigest(config: Config, purpose: string, ...values: unknown[]): string {
  return createHmac('sha256', config.tokenSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}
