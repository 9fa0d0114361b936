import { hasStatus } from './errors';
import type { Session } from './session';
import type { SendRequest } from './transport';

/**
 * Sends requests as one user, and never with the token of whoever signs in next. A 401 causes one
 * refresh and one more attempt; a second 401 signs the user out.
 */
export function createAuthenticatedTransport(
  sendRequest: SendRequest,
  session: Session,
  userId: string,
): SendRequest {
  return async request => {
    const accessToken = await session.getAccessToken(userId);
    try {
      return await sendRequest({ ...request, accessToken });
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }

    const refreshedToken = await session.replaceAccessToken(userId, accessToken);
    try {
      return await sendRequest({ ...request, accessToken: refreshedToken });
    } catch (error) {
      if (hasStatus(error, 401)) {
        await session.expire(userId);
      }
      throw error;
    }
  };
}
