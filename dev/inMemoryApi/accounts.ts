import { randomUUID } from 'node:crypto';
import type { Authentication, CurrentUser } from '../../src/api/credentials';
import { Refusal, type Handlers } from './handlerTypes';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface InMemoryAccounts {
  /** The API's one account. */
  user: CurrentUser;
  /** Remove a token to make the API refuse it. */
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
  issueTokens(lifetimeSeconds?: number): Authentication;
  handlers: Handlers;
}

export function createInMemoryAccounts(): InMemoryAccounts {
  function updateUser(change: Partial<CurrentUser>): CurrentUser {
    accounts.user = { ...accounts.user, ...change };
    return accounts.user;
  }

  const accounts: InMemoryAccounts = {
    user: {
      id: randomUUID(),
      email: 'alex@example.com',
      isEmailVerified: true,
      hasPassword: true,
      displayName: 'Alex',
      avatarUrl: null,
      bio: '',
      homeLat: null,
      homeLng: null,
      units: 'km',
      createdAt: new Date().toISOString(),
    },
    accessTokens: new Set(),
    refreshTokens: new Set(),

    issueTokens(lifetimeSeconds = ACCESS_TOKEN_LIFETIME_SECONDS) {
      const claims = Buffer.from(JSON.stringify({ iat: 0, exp: lifetimeSeconds }));
      const accessToken = `header.${claims.toString('base64url')}.${randomUUID()}`;
      const refreshToken = randomUUID();
      accounts.accessTokens.add(accessToken);
      accounts.refreshTokens.add(refreshToken);
      return { accessToken, refreshToken, user: accounts.user };
    },

    handlers: {
      'POST /auth/signup': ({ body: { email, displayName } }) => {
        updateUser({ email, displayName });
        return accounts.issueTokens();
      },
      'POST /auth/login': () => accounts.issueTokens(),
      'POST /auth/code/request': () => undefined,
      'POST /auth/code/verify': () => accounts.issueTokens(),
      'POST /auth/refresh': ({ body }) => {
        if (!accounts.refreshTokens.has(body.refreshToken)) {
          throw createUnauthorizedRefusal();
        }
        return accounts.issueTokens();
      },
      'POST /auth/logout': ({ body }) => void accounts.refreshTokens.delete(body.refreshToken),
      'GET /me': () => accounts.user,
      'PATCH /me': ({ body }) => updateUser(body),
      'DELETE /me': () => {
        accounts.accessTokens.clear();
        accounts.refreshTokens.clear();
        return undefined;
      },
      'PUT /me/password': () => updateUser({ hasPassword: true }),
      'POST /me/email/request': () => undefined,
      'POST /me/email/verify': () => updateUser({ isEmailVerified: true }),
    },
  };
  return accounts;
}

export function createUnauthorizedRefusal(): Refusal {
  return new Refusal(401, { code: 'unauthorized', message: 'Please sign in again.' });
}
