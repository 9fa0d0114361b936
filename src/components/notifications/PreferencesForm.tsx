import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePreferencesMutation, type NotificationPreferences } from '../../api/notifications';
import { useErrorToast } from '../../context/ToastContext';
import { useCurrentUser } from '../../context/UserScopeContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../common/Banner';
import { SingleChoiceChips } from '../common/ChipGroup';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

type Changes = Partial<NotificationPreferences>;

const REMINDER_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: '30', label: '30 min' },
  { value: '60', label: '1 hour' },
  { value: '120', label: '2 hours' },
  { value: '1440', label: '1 day' },
];

export function PreferencesForm({ saved }: { saved: NotificationPreferences }): ReactElement {
  const navigation = useNavigation();
  const { email, isEmailVerified } = useCurrentUser();
  const showError = useErrorToast();
  const { isRefused, enableNotifications } = useNotificationPermission();
  const { mutateAsync: saveChanges } = usePreferencesMutation();
  const [pendingChanges, setPendingChanges] = useState<Changes[]>([]);
  const preferences: NotificationPreferences = Object.assign({}, saved, ...pendingChanges);

  async function changePreferences(changes: Changes) {
    setPendingChanges(pending => [...pending, changes]);
    await saveChanges(changes).catch(showError);
    setPendingChanges(pending => pending.filter(other => other !== changes));
  }

  return (
    <>
      {isRefused && (
        <Banner
          icon="bell-off-outline"
          message="Notifications are off on this phone, so alerts and reminders won’t show."
          action={{ label: 'Turn on', onPress: enableNotifications }}
        />
      )}
      <Section title="Remind me before an event">
        <SingleChoiceChips
          label="Reminder"
          options={REMINDER_OPTIONS}
          value={String(preferences.reminderLeadMin ?? 'off')}
          onChange={value =>
            changePreferences({ reminderLeadMin: value === 'off' ? null : Number(value) })
          }
        />
      </Section>
      <Section title="Alerts on this phone">
        <Panel>
          <SwitchRow
            icon="calendar-alert-outline"
            label="Changes and cancellations"
            description="For events you’re going to"
            value={preferences.isChangeAlertEnabled}
            onChange={isChangeAlertEnabled => changePreferences({ isChangeAlertEnabled })}
          />
          <SwitchRow
            icon="account-check-outline"
            label="Someone joins"
            description="For events you host"
            value={preferences.isJoinAlertEnabled}
            onChange={isJoinAlertEnabled => changePreferences({ isJoinAlertEnabled })}
          />
        </Panel>
      </Section>
      <Section title="Email">
        <Panel>
          <SwitchRow
            icon="email-outline"
            label="Email me about changes"
            description={email}
            value={preferences.isChangeEmailEnabled}
            onChange={isChangeEmailEnabled => changePreferences({ isChangeEmailEnabled })}
          />
        </Panel>
        {!isEmailVerified && preferences.isChangeEmailEnabled && (
          <Banner
            message="We can’t email you until you confirm your address."
            action={{ label: 'Confirm', onPress: () => navigation.navigate('VerifyEmail') }}
          />
        )}
        <Text variant="small" color="textMuted">
          Alerts about changes arrive when you next open Pramble. Email reaches you even while it’s
          closed.
        </Text>
      </Section>
    </>
  );
}
