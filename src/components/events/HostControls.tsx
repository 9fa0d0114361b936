import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../api/eventCache';
import { useCancelEventMutation } from '../../api/events';
import { useErrorToast } from '../../context/ToastContext';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { Row } from '../common/Stack';

export function HostControls({ event }: { event: EventDetail }): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const { mutate: cancelEvent, isPending } = useCancelEventMutation(event.id);

  async function confirmCancellation() {
    const audience = formatCount(event.goingCount, 'person', 'people');
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this event?',
      message: `${event.goingCount > 0 ? `We’ll tell the ${audience} going. ` : ''}This can’t be undone.`,
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelEvent(undefined, { onError: showError });
    }
  }

  return (
    <Row isWrapping style={styles.row}>
      <Button
        label="Cancel event"
        variant="dangerLink"
        isBusy={isPending}
        onPress={confirmCancellation}
      />
      <Button
        label="Edit event"
        icon="pencil-outline"
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        style={styles.editButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  editButton: { flexGrow: 1 },
});
