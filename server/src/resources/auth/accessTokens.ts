import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Config } from '../../config.js';
import { compileOnce, type Operands } from '../../database/compileOnce.js';
import type { Database } from '../../database/connection.js';
import { asPreparedStatement, hideFromPlanner } from '../../database/preparedStatements.js';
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

const listActiveSessions = compileOnce(
  (database, { sessionIds }: Operands<{ sessionIds: readonly string[] }>) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select('sessions.id')
      .where(sql<boolean>`sessions.id = ANY (${hideFromPlanner(sessionIds, 'uuid[]')})`)
      .where('users.isActive', 'is', true)
      .modifyEnd(asPreparedStatement),
);

/** Leaves out revoked sessions, and those of hidden or deleted users. */
export async function filterActiveSessionIds(
  database: Database,
  sessionIds: readonly string[],
): Promise<Set<string>> {
  const sessions = await listActiveSessions(database, { sessionIds });
  return new Set(sessions.map(({ id }) => id));
}

/**
 * The returned function gives null for an invalid or expired token, or an inactive session. Tokens
 * that arrive in one turn of the event loop share a query, which starts after all of them arrived.
 */
export function createTokenAuthenticator({
  config,
  database,
}: Pick<Dependencies, 'config' | 'database'>): (accessToken: string) => Promise<Session | null> {
  const isActiveLoader = new DataLoader<string, boolean>(
    async sessionIds => {
      const activeSessionIds = await filterActiveSessionIds(database, sessionIds);
      return sessionIds.map(sessionId => activeSessionIds.has(sessionId));
    },
    { cache: false, batchScheduleFn: callback => setImmediate(callback) },
  );
  return async accessToken => {
    const session = verifyAccessToken(config, accessToken);
    return session && (await isActiveLoader.load(session.sessionId)) ? session : null;
  };
}
