import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useRecorderState } from '../../hooks/recording/useRecorder';
import type { RecordingPermissions } from '../../hooks/recording/useRecordingPermissions';
import { Banner } from '../common/Banner';
import { useLocationRemedy } from './useLocationRemedy';

/** The most serious thing that stands between the user and a complete recording. */
export function RecordingNotice({
  locationIssue,
  isBackgroundGranted,
  isNotificationHidden,
}: RecordingPermissions): ReactElement | null {
  const { permissions } = useServices();
  const { status, hasWriteFailure } = useRecorderState(state => state);
  const { isRecordingPromptAnswered } = useStore(useUserScope().onboardingStore);
  const remedy = useLocationRemedy(locationIssue);
  const settingsAction = { label: 'Settings', onPress: () => permissions.openSettings() };

  if (hasWriteFailure) {
    return (
      <Banner
        tone="danger"
        message="Your phone’s storage may be full. Free some space, and keep Pramble open until this walk is saved."
      />
    );
  }
  if (status === 'finished') {
    return null;
  }
  if (remedy) {
    // Before a walk starts, the card explains the issue instead.
    return status === 'idle' ? null : (
      <Banner
        tone="danger"
        message={`${remedy.title}. Your walk so far is safe.`}
        action={remedy.action}
      />
    );
  }
  if (!isRecordingPromptAnswered) {
    return null;
  }
  if (!isBackgroundGranted) {
    return (
      <Banner
        icon="cellphone-lock"
        message="Recording will stop when the screen is off."
        action={{ ...settingsAction, label: 'Allow always' }}
      />
    );
  }
  if (isNotificationHidden && status === 'idle') {
    return (
      <Banner
        icon="bell-off-outline"
        message="Notifications are off, so your walk won’t show on the lock screen."
        action={settingsAction}
      />
    );
  }
  return null;
}
