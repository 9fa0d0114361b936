import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../api/eventCache';
import { useAttendanceMutation } from '../../api/events';
import { useErrorToast } from '../../context/ToastContext';
import { useCurrentUser } from '../../context/UserScopeContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { isEventFull } from './eventLabels';

export function AttendanceControls({ event }: { event: EventDetail }): ReactElement {
  const navigation = useNavigation();
  const { email, isEmailVerified } = useCurrentUser();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const { requestPermission } = useNotificationPermission();
  const { mutate: setAttendance, isPending } = useAttendanceMutation(event.id);

  /** Email is the only way to reach an attendee whose app is closed. */
  async function offerVerification() {
    const isAccepted = await requestConfirmation({
      title: 'Hear if plans change',
      message: `You’re going! Confirm ${email} so that we can email you if this walk is moved or cancelled.`,
      confirmLabel: 'Confirm email',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('VerifyEmail');
    }
  }

  async function handleJoined() {
    await requestPermission();
    if (!isEmailVerified) {
      await offerVerification();
    }
  }

  if (event.isGoing) {
    return (
      <Row isWrapping gap="lg" style={styles.row}>
        <Row gap="xs">
          <Icon name="check-circle" size={22} color="accent" />
          <Text variant="bodyStrong" color="accent" aria-live="polite">
            You’re going
          </Text>
        </Row>
        <Button
          label="Not going"
          variant="secondary"
          isBusy={isPending}
          onPress={() => setAttendance(false, { onError: showError })}
          style={styles.leaveButton}
        />
      </Row>
    );
  }
  const isFull = isEventFull(event);
  return (
    <>
      {isFull && (
        <Text variant="small" color="textMuted" isCentered>
          Every place is taken. Check back in case someone drops out.
        </Text>
      )}
      <Button
        label={isFull ? 'Full' : 'Going'}
        icon={isFull ? undefined : 'calendar-plus'}
        isDisabled={isFull}
        isBusy={isPending}
        onPress={() => setAttendance(true, { onSuccess: handleJoined, onError: showError })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: spacing.sm },
  leaveButton: { flexGrow: 1 },
});
