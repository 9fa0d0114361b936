import { useRuntime } from '../context/RuntimeContext';
import { useServices } from '../context/ServicesContext';
import { useUserScope } from '../context/UserScopeContext';
import { eraseUserData } from '../runtime/eraseUserData';
import { rememberDeletionRequest } from '../runtime/forcedSignOut';
import { hasStatus, isNetworkError } from './errors';

/** Returns a function that deletes the account, signs out, and erases the user's local data. */
export function useAccountDeletion(): () => Promise<void> {
  const services = useServices();
  const { session, synchronizeScope } = useRuntime();
  const { api, storage, userId } = useUserScope();

  async function requestDeletion() {
    try {
      await api.delete('/me');
    } catch (error) {
      if (!isNetworkError(error)) {
        throw error;
      }
      await rememberDeletionRequest(storage).catch(services.crashReporter.reportError);
      // The response may have been lost after the deletion, in which case the token is now refused.
      await api.delete('/me').catch(retryError => {
        if (!hasStatus(retryError, 401)) {
          throw retryError;
        }
      });
    }
  }

  return async () => {
    await requestDeletion();
    await session.signOut();
    await synchronizeScope();
    await eraseUserData(services, userId).catch(services.crashReporter.reportError);
  };
}
