import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useProfileUpdate } from '../../api/currentUser';
import { useRuntime } from '../../context/RuntimeContext';
import { useErrorToast } from '../../context/ToastContext';
import { useUnits } from '../../context/UserScopeContext';
import type { Units } from '../../utils/formatMeasurements';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesPanel(): ReactElement {
  const { preferencesStore } = useRuntime();
  const { theme } = useStore(preferencesStore);
  const savedUnits = useUnits();
  const updateProfile = useProfileUpdate();
  const showError = useErrorToast();
  const unitsMutation = useMutation({
    scope: { id: 'units' },
    mutationFn: (units: Units) => updateProfile({ units }),
    onError: showError,
  });
  return (
    <Section title="Preferences">
      <Panel>
        <Text variant="smallStrong">Units</Text>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unitsMutation.isPending ? unitsMutation.variables : savedUnits}
          onChange={unitsMutation.mutate}
        />
        <Text variant="smallStrong">Theme</Text>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={nextTheme => preferencesStore.setState({ theme: nextTheme })}
        />
      </Panel>
    </Section>
  );
}
