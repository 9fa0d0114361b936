import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Config } from '../../config.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface Session {
  userId: string;
  sessionId: string;
  accessTokenExpiresAtMs: number;
}

export function signAccessToken(config: Config, userId: string, sessionId: string): string {
  return jwt.sign({ sid: sessionId }, config.tokenSecret, {
    subject: userId,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function verifyAccessToken(config: Config, accessToken: string): Session | null {
  try {
    const claims = jwt.verify(accessToken, config.tokenSecret, { algorithms: ['HS256'] });
    const { sub, sid, exp } = claims as { sub: string; sid: string; exp: number };
    return { userId: sub, sessionId: sid, accessTokenExpiresAtMs: exp * 1000 };
  } catch {
    return null;
  }
}

/** Runs on every request, so it is a prepared statement, which PostgreSQL plans once. */
async function isSessionActive(pool: Pool, sessionId: string): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'is-session-active',
    text: `SELECT FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND users.is_active`,
    values: [sessionId],
  });
  return rowCount === 1;
}

/** As isSessionActive, for many sessions in one query. */
export async function filterActiveSessionIds(
  database: Database,
  sessionIds: string[],
): Promise<Set<string>> {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where(sql<boolean>`sessions.id = ANY (${sessionIds})`)
    .where('users.isActive', '=', true)
    .execute();
  return new Set(sessions.map(({ id }) => id));
}

/** Returns null for an invalid or expired token, a revoked session, or a hidden or deleted user. */
export async function authenticateAccessToken(
  { config, pool }: Pick<Dependencies, 'config' | 'pool'>,
  accessToken: string,
): Promise<Session | null> {
  const session = verifyAccessToken(config, accessToken);
  return session && (await isSessionActive(pool, session.sessionId)) ? session : null;
}
