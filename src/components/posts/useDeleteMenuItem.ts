import { useErrorToast } from '../../context/ToastContext';
import { useConfirmation } from '../common/overlays/useConfirmation';
import type { MenuItem } from '../common/overlays/useMenu';

interface Deletion {
  subject: 'post' | 'comment';
  message: string;
  deleteContent(): Promise<unknown>;
}

/** Returns a builder of a menu item that asks, deletes, and reports a failure. */
export function useDeleteMenuItem(): (deletion: Deletion) => MenuItem {
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  return ({ subject, message, deleteContent }) => ({
    label: `Delete ${subject}`,
    icon: 'trash-can-outline',
    isDestructive: true,
    async onPress() {
      const isConfirmed = await requestConfirmation({
        title: `Delete this ${subject}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteContent().catch(showError);
      }
    },
  });
}
