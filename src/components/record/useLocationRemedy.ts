import { useServices } from '../../context/ServicesContext';
import type { LocationIssue } from '../../recording/locationIssue';
import { useRecordingActions } from './useRecordingActions';

const ISSUE_TEXTS: Record<LocationIssue, { title: string; message: string }> = {
  denied: {
    title: 'Pramble needs your location',
    message: 'It draws your trail and measures your walk. Walks stay private until you share them.',
  },
  blocked: {
    title: 'Location is off for Pramble',
    message: 'Allow it in Settings to record your walk.',
  },
  servicesDisabled: {
    title: 'Your phone’s location is off',
    message: 'Switch it on in Settings to record your walk.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'An approximate position can’t measure a walk. Switch on precise location in Settings.',
  },
};

interface LocationRemedy {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

export function useLocationRemedy(issue: LocationIssue | null | undefined): LocationRemedy | null {
  const { permissions } = useServices();
  const { requestLocation } = useRecordingActions();
  if (!issue) {
    return null;
  }
  const action =
    issue === 'denied'
      ? { label: 'Allow location', onPress: requestLocation }
      : { label: 'Open Settings', onPress: () => permissions.openSettings() };
  return { ...ISSUE_TEXTS[issue], action };
}
