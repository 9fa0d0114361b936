import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { useApi } from '../context/UserScopeContext';

/** Keeps the session's copy of the user current, for changes made on another phone. */
export function useCurrentUserRefresh(): void {
  const api = useApi();
  const { session } = useRuntime();
  useQuery({
    queryKey: ['currentUser'],
    async queryFn({ signal }) {
      const user = await api.get('/me', { signal });
      await session.updateUser(user);
      return user;
    },
    // The user's email and home location stay in the keychain.
    meta: { persistence: 'none' },
  });
}
