import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { ApiClient } from './client';
import {
  createCredentials,
  parseCredentials,
  type Authentication,
  type Credentials,
  type CurrentUser,
} from './credentials';
import { ApiError, hasStatus } from './errors';

const EARLY_REFRESH_MS = 60_000;

export interface SessionState {
  credentials: Credentials | null;
  /** The server ended the last session, and the Welcome screen says so. */
  isExpired: boolean;
  /** The user signed in by code and has not yet answered the offer of a new password. */
  isPasswordOfferPending: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  start(authentication: Authentication, options?: { offersPassword: boolean }): Promise<void>;
  updateUser(user: CurrentUser): Promise<void>;
  /** Refreshes first when the token expires within a minute. */
  getAccessToken(userId: string): Promise<string>;
  /** Returns a token other than the one that the server refused. */
  replaceAccessToken(userId: string, refusedToken: string): Promise<string>;
  expire(userId: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createSession(
  publicApi: ApiClient,
  { keychain, crashReporter }: Pick<Services, 'keychain' | 'crashReporter'>,
): Session {
  const store = createStore<SessionState>(() => ({
    credentials: null,
    isExpired: false,
    isPasswordOfferPending: false,
  }));
  let keychainWrite = Promise.resolve();
  const refreshesByToken = new Map<string, Promise<void>>();

  /** Writes are serialised. After a failed write, the session lasts until the app closes. */
  function setCredentials(credentials: Credentials | null, state?: Partial<SessionState>) {
    store.setState({ credentials, ...state });
    keychainWrite = keychainWrite
      .then(() =>
        credentials ? keychain.writeSecret(JSON.stringify(credentials)) : keychain.clearSecret(),
      )
      .catch(crashReporter.reportError);
    return keychainWrite;
  }

  function findCredentials(userId: string): Credentials | null {
    const { credentials } = store.getState();
    return credentials?.user.id === userId ? credentials : null;
  }

  function requireCredentials(userId: string): Credentials {
    const credentials = findCredentials(userId);
    if (!credentials) {
      throw new ApiError(401, 'signed_out', 'Please sign in again.');
    }
    return credentials;
  }

  async function expire(userId: string) {
    if (findCredentials(userId)) {
      await setCredentials(null, { isExpired: true });
    }
  }

  async function exchangeRefreshToken({ refreshToken, user }: Credentials) {
    const isStillCurrent = () => store.getState().credentials?.refreshToken === refreshToken;
    try {
      const authentication = await publicApi.post('/auth/refresh', { body: { refreshToken } });
      if (isStillCurrent()) {
        await setCredentials(createCredentials(authentication));
      }
    } catch (error) {
      // Only a refusal ends the session. A lost connection or a server error never does.
      if (!hasStatus(error, 401)) {
        throw error;
      }
      if (isStillCurrent()) {
        await expire(user.id);
      }
    } finally {
      refreshesByToken.delete(refreshToken);
    }
  }

  /** Concurrent callers share one request. */
  function refreshTokens(credentials: Credentials): Promise<void> {
    const refresh =
      refreshesByToken.get(credentials.refreshToken) ?? exchangeRefreshToken(credentials);
    refreshesByToken.set(credentials.refreshToken, refresh);
    return refresh;
  }

  return {
    store,
    expire,

    async restore() {
      store.setState({ credentials: parseCredentials(await keychain.readSecret()) });
    },

    start(authentication, options) {
      return setCredentials(createCredentials(authentication), {
        isExpired: false,
        isPasswordOfferPending: options?.offersPassword ?? false,
      });
    },

    async updateUser(user) {
      const credentials = findCredentials(user.id);
      if (credentials && JSON.stringify(credentials.user) !== JSON.stringify(user)) {
        await setCredentials({ ...credentials, user });
      }
    },

    async getAccessToken(userId) {
      const credentials = requireCredentials(userId);
      if (credentials.expiresAtMs - Date.now() < EARLY_REFRESH_MS) {
        await refreshTokens(credentials);
      }
      return requireCredentials(userId).accessToken;
    },

    async replaceAccessToken(userId, refusedToken) {
      const credentials = requireCredentials(userId);
      if (credentials.accessToken === refusedToken) {
        await refreshTokens(credentials);
      }
      return requireCredentials(userId).accessToken;
    },

    async signOut() {
      const refreshToken = store.getState().credentials?.refreshToken;
      await setCredentials(null, { isExpired: false });
      if (refreshToken) {
        // Signing out works offline; the unrevoked token is gone from the phone and expires.
        publicApi.post('/auth/logout', { body: { refreshToken } }).catch(() => {});
      }
    },
  };
}
