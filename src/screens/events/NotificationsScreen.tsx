import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePreferencesQuery } from '../../api/notifications';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { ErrorView } from '../../components/common/ErrorView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { PreferencesForm } from '../../components/notifications/PreferencesForm';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';

type NotificationSection = 'updates' | 'preferences';

const SECTION_OPTIONS = [
  { value: 'updates', label: 'Updates' },
  { value: 'preferences', label: 'Preferences' },
] as const;

export function NotificationsScreen(): ReactElement {
  const [section, setSection] = useState<NotificationSection>('updates');
  return (
    <Screen title="Notifications">
      <View style={styles.sections}>
        <SegmentedControl<NotificationSection>
          label="Notifications section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'updates' ? <NotificationList /> : <Preferences />}
    </Screen>
  );
}

function Preferences() {
  const { data, error, refetch } = usePreferencesQuery();
  const paddingBottom = spacing.xl + useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.preferences, { paddingBottom }]}>
      {data && <ConnectionBanner contentName="preferences" />}
      {data && <PreferencesForm saved={data} />}
      {!data && error && <ErrorView error={error} onRetry={refetch} />}
      {!data && !error && (
        <Skeleton repeatCount={3}>
          <SkeletonBlock width="50%" height={22} />
          <SkeletonBlock height={76} />
        </Skeleton>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  preferences: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
