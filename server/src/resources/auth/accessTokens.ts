import jwt from 'jsonwebtoken';
import type { Config } from '../../config.js';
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
export async function isSessionActive({ pool }: Dependencies, sessionId: string): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'is-session-active',
    text: `SELECT FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND users.is_active`,
    values: [sessionId],
  });
  return rowCount === 1;
}

/** Returns null for an invalid or expired token, a revoked session, or a hidden or deleted user. */
export async function authenticateAccessToken(
  dependencies: Dependencies,
  accessToken: string,
): Promise<Session | null> {
  const session = verifyAccessToken(dependencies.config, accessToken);
  return session && (await isSessionActive(dependencies, session.sessionId)) ? session : null;
}
