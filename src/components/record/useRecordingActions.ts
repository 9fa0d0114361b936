import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { getRecordingPermissionsQuery } from '../../hooks/recording/useRecordingPermissions';
import { isLongEnoughToSave } from '../../recording/walkStatistics';
import { useConfirmation } from '../common/overlays/useConfirmation';

interface RecordingActions {
  requestLocation(): Promise<boolean>;
  startWalk(routeId: string | null): Promise<void>;
  resumeWalk(): Promise<void>;
  /** Opens Save walk, unless the walk is too short to save. */
  finishWalk(): void;
}

/** The recorder's actions, with the permission prompts and navigation that go with them. */
export function useRecordingActions(): RecordingActions {
  const navigation = useNavigation();
  const { permissions } = useServices();
  const { recorder, onboardingStore, queryClient } = useUserScope();
  const requestConfirmation = useConfirmation();
  const checkPermissions = () => queryClient.fetchQuery(getRecordingPermissionsQuery(permissions));

  async function requestLocation() {
    if ((await checkPermissions()).locationIssue === 'denied') {
      await permissions.requestForegroundLocation();
    }
    return (await checkPermissions()).locationIssue === null;
  }

  async function offerBackgroundRecording() {
    const { isBackgroundGranted, isNotificationHidden } = await checkPermissions();
    const isAccepted =
      !isBackgroundGranted &&
      (await requestConfirmation({
        title: 'Keep recording in your pocket',
        message:
          'Pramble uses your location to record your walk while the screen is off or the app is in the background, until you press Finish. Choose “Always” or “Allow all the time” when your phone asks.',
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      }));
    onboardingStore.setState({ isRecordingPromptAnswered: true });
    if (isAccepted) {
      await permissions.requestBackgroundLocation();
    }
    if (isNotificationHidden) {
      await permissions.requestNotifications();
    }
  }

  return {
    requestLocation,
    async startWalk(routeId) {
      if (!onboardingStore.getState().isRecordingPromptAnswered && (await requestLocation())) {
        await offerBackgroundRecording();
      }
      // The system's Settings page for background location can also revoke location altogether.
      if ((await checkPermissions()).locationIssue === null) {
        recorder.start(routeId);
      }
    },
    async resumeWalk() {
      if (await requestLocation()) {
        recorder.resume();
      }
    },
    finishWalk() {
      recorder.finish();
      if (isLongEnoughToSave(recorder.store.getState().finishedWalk?.statistics)) {
        navigation.navigate('SaveWalk');
      }
    },
  };
}
