import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { useApi, useUserScope } from '../context/UserScopeContext';
import { forgetDeletionRequest } from '../runtime/forcedSignOut';
import type { Schemas } from './types';

/** Keeps the session's copy of the user current, for changes made on another phone. */
export function useCurrentUserRefresh(): void {
  const { api, storage } = useUserScope();
  const { session } = useRuntime();
  useQuery({
    queryKey: ['currentUser'],
    async queryFn({ signal }) {
      const user = await api.get('/me', { signal });
      await session.updateUser(user);
      await forgetDeletionRequest(storage);
      return user;
    },
    // The user's email and home location stay in the keychain.
    meta: { persistence: 'none' },
  });
}

/** Returns a function that saves profile fields and updates every screen that shows them. */
export function useProfileUpdate(): (changes: Schemas['ProfileUpdate']) => Promise<void> {
  const api = useApi();
  const { session } = useRuntime();
  const queryClient = useQueryClient();
  return async changes => {
    await session.updateUser(await api.patch('/me', { body: changes }));
    // A name or avatar appears in most lists, and a home location changes masked tracks.
    void queryClient.invalidateQueries();
  };
}
