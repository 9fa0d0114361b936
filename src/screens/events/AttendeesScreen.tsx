import type { ReactElement } from 'react';
import { useAttendeesQuery, useRemoveAttendeeMutation } from '../../api/events';
import { getPageItems } from '../../api/pagination';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/common/Button';
import { MessageView } from '../../components/common/MessageView';
import { useConfirmation } from '../../components/common/overlays/useConfirmation';
import { Screen } from '../../components/common/Screen';
import { PeopleList } from '../../components/people/PeopleList';
import { PersonRow } from '../../components/people/PersonRow';
import { useErrorToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/parameters';

export function AttendeesScreen({ navigation, route }: ScreenProps<'Attendees'>): ReactElement {
  const { eventId } = route.params;
  const query = useAttendeesQuery(eventId);
  return (
    <Screen title="Who’s going">
      <PeopleList
        query={query}
        people={getPageItems(query.data)}
        renderPerson={person => <AttendeeRow key={person.id} eventId={eventId} person={person} />}
        emptyView={
          <MessageView
            icon="account-multiple-outline"
            message="Nobody is going yet. Share your event to invite friends."
            action={{ label: 'Back to the event', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

function AttendeeRow({ eventId, person }: { eventId: string; person: Schemas['UserSummary'] }) {
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const { mutate: removeAttendee, isPending } = useRemoveAttendeeMutation(eventId);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${person.displayName}?`,
      message: 'We’ll tell them, and they won’t be able to join this event again.',
      confirmLabel: 'Remove from event',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeAttendee(person.id, { onError: showError });
    }
  }

  return (
    <PersonRow
      person={person}
      accessory={
        <Button
          label="Remove"
          accessibleName={`Remove ${person.displayName}`}
          variant="dangerLink"
          isBusy={isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
