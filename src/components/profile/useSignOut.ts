import { useRuntime } from '../../context/RuntimeContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useUploads } from '../../hooks/useUploads';
import { formatCount } from '../../utils/formatCount';
import { useConfirmation } from '../common/overlays/useConfirmation';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Your walks are safe in your account.';
  }
  const items = formatCount(unsentCount, 'item');
  return `You have ${items} not uploaded yet. Unsent items wait on this phone until you sign in here again.`;
}

/** Returns a function that asks first, and warns about anything the server has not received. */
export function useSignOut(): () => Promise<void> {
  const { session } = useRuntime();
  const { recorder } = useUserScope();
  const uploads = useUploads();
  const requestConfirmation = useConfirmation();
  return async () => {
    const unsentCount = uploads.length + (recorder.store.getState().status === 'idle' ? 0 : 1);
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(unsentCount),
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  };
}
