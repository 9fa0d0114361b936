import { useNavigation } from '@react-navigation/native';
import { useBlockMutation } from '../api/blocks';
import { getErrorMessage } from '../api/errors';
import type { Schemas } from '../api/types';
import { useConfirmation } from '../components/common/overlays/useConfirmation';
import type { MenuItem } from '../components/common/overlays/useMenu';
import { useToast } from '../context/ToastContext';
import { useUserScope } from '../context/UserScopeContext';

export interface ReportTarget {
  type: Schemas['NewReport']['targetType'];
  id: string;
}

type NamedUser = Pick<Schemas['UserSummary'], 'id' | 'displayName'>;

export function getReportTitle({ type }: ReportTarget): string {
  return `Report ${type === 'user' ? 'profile' : type}`;
}

/** Returns a function that asks for confirmation, and resolves to whether the user was blocked. */
function useBlock(): (user: NamedUser) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutateAsync: blockUser } = useBlockMutation();

  return async ({ id, displayName }) => {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        'You won’t see each other’s posts, reviews, routes or events, and you’ll stop following each other. We won’t tell them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await blockUser(id);
      showToast(`${displayName} is blocked.`);
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  };
}

/** Report and Block for a menu. One's own content has neither; a null author cannot be blocked. */
export function useSafetyMenuItems(): (
  target: ReportTarget,
  author: NamedUser | null,
  onBlocked?: () => void,
) => MenuItem[] {
  const { userId } = useUserScope();
  const navigation = useNavigation();
  const blockUser = useBlock();

  return (target, author, onBlocked) => {
    if (author?.id === userId) {
      return [];
    }
    const reportItem: MenuItem = {
      label: getReportTitle(target),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', target),
    };
    if (!author) {
      return [reportItem];
    }
    const blockItem: MenuItem = {
      label: `Block ${author.displayName}`,
      icon: 'account-cancel-outline',
      isDestructive: true,
      async onPress() {
        if (await blockUser(author)) {
          onBlocked?.();
        }
      },
    };
    return [reportItem, blockItem];
  };
}
