import type { RequestHandler, Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.js';
import { createUnauthorizedError } from '../http/errors.js';
import { createTokenAuthenticator, type Session } from '../resources/auth/accessTokens.js';
import { consumePoint } from '../resources/auth/rateLimits.js';

export function createAuthentication(dependencies: Dependencies): RequestHandler {
  const authenticateToken = createTokenAuthenticator(dependencies);
  // Counted per process: a shared counter would add a database write to every read.
  const requestLimiter = new RateLimiterMemory({
    points: dependencies.config.userRequestsPerMinute,
    duration: 60,
  });
  return async (request, response, next) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = accessToken && (await authenticateToken(accessToken));
    if (!session) {
      throw createUnauthorizedError();
    }
    await consumePoint(requestLimiter, session.userId);
    response.locals.session = session;
    next();
  };
}

/** Valid only after the authentication middleware. */
export function getSession(response: Response): Session {
  return response.locals.session;
}
