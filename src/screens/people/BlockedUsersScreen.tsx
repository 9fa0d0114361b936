import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useBlockedUsersQuery, useUnblockMutation, type BlockedUser } from '../../api/blocks';
import { getPageItems } from '../../api/pagination';
import { Button } from '../../components/common/Button';
import { MessageView } from '../../components/common/MessageView';
import { useConfirmation } from '../../components/common/overlays/useConfirmation';
import { Screen } from '../../components/common/Screen';
import { PeopleList } from '../../components/people/PeopleList';
import { PersonRow } from '../../components/people/PersonRow';
import { useErrorToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/parameters';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const query = useBlockedUsersQuery();
  return (
    <Screen title="Blocked users">
      <PeopleList
        query={query}
        people={getPageItems(query.data)}
        renderPerson={user => <BlockedUserRow key={user.id} user={user} />}
        emptyView={
          <MessageView
            icon="shield-check-outline"
            title="Nobody is blocked"
            message="You can block someone from the menu on their profile or posts."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const unblockMutation = useUnblockMutation();

  async function confirmUnblock() {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${user.displayName}?`,
      message: 'You’ll see each other’s posts, reviews, routes and events again.',
      confirmLabel: 'Yes, unblock',
    });
    if (isConfirmed) {
      unblockMutation.mutate(user.id, { onError: showError });
    }
  }

  return (
    <PersonRow
      person={{ ...user, avatarUrl: null }}
      description={`Since ${format(user.blockedAt, 'd MMM yyyy')}`}
      opensProfile={false}
      accessory={
        <Button
          label="Unblock"
          accessibleName={`Unblock ${user.displayName}`}
          variant="secondary"
          size="small"
          isBusy={unblockMutation.isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
