import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import type { SignInMethod } from '../../database/generated/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createDigest } from '../../hashing.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { signAccessToken } from './accessTokens.js';

export interface IssuedTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

// Each refresh extends the session.
const sessionExpiry = sql<Date>`now() + interval '180 days'`;

function hashRefreshToken(config: Config, refreshToken: string): string {
  return createDigest(config, 'refresh-token-hash', refreshToken);
}

function hasRefreshToken(config: Config, refreshToken: string) {
  const hash = hashRefreshToken(config, refreshToken);
  return sql<boolean>`(refresh_token_hash = ${hash} OR previous_refresh_token_hash = ${hash})`;
}

export async function createSession(
  database: Database,
  config: Config,
  userId: string,
  signInMethod: SignInMethod,
): Promise<IssuedTokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const refreshTokenHash = hashRefreshToken(config, refreshToken);
  const session = await database
    .insertInto('sessions')
    .values({ userId, signInMethod, refreshTokenHash, expiresAt: sessionExpiry })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId, accessToken: signAccessToken(config, userId, session.id), refreshToken };
}

/**
 * The successor is derived from the presented token, which stays valid until that successor is
 * used. A retry after a lost response, or a concurrent request, receives the same successor.
 */
export async function rotateRefreshToken(
  { database, config }: Dependencies,
  presentedToken: string,
): Promise<IssuedTokens> {
  const refreshToken = createDigest(config, 'refresh-token-successor', presentedToken);
  const session = await database
    .updateTable('sessions')
    .from('users')
    .set({
      previousRefreshTokenHash: hashRefreshToken(config, presentedToken),
      refreshTokenHash: hashRefreshToken(config, refreshToken),
      expiresAt: sessionExpiry,
    })
    .where(hasRefreshToken(config, presentedToken))
    .where('expiresAt', '>', sql<Date>`now()`)
    .whereRef('users.id', '=', 'sessions.userId')
    .where('users.isActive', '=', true)
    .returning(['sessions.id', 'sessions.userId'])
    .executeTakeFirstOrThrow(createUnauthorizedError);
  const { id, userId } = session;
  return { userId, accessToken: signAccessToken(config, userId, id), refreshToken };
}

export async function revokeSession(
  { database, config }: Dependencies,
  refreshToken: string,
): Promise<void> {
  await database.deleteFrom('sessions').where(hasRefreshToken(config, refreshToken)).execute();
}

export async function revokeUserSessions(
  database: Database,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .execute();
}
