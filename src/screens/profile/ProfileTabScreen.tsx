import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { peopleKeys } from '../../api/people';
import { Banner } from '../../components/common/Banner';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { OwnProfileSummary } from '../../components/profile/OwnProfileSummary';
import { PreferencesPanel } from '../../components/profile/PreferencesPanel';
import { SettingsGroup } from '../../components/profile/SettingsGroup';
import { useSignOut } from '../../components/profile/useSignOut';
import { useCurrentUser } from '../../context/UserScopeContext';
import { useTabPressRefetch } from '../../hooks/useTabPressRefetch';

export function ProfileTabScreen(): ReactElement {
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  useTabPressRefetch(peopleKeys.profiles);
  return (
    <ScrollScreen
      title="Profile"
      kind="tab"
      accessory={
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          variant="primary"
          onPress={() => navigate('EditProfile')}
        />
      }
    >
      <Column gap="md">
        <ConnectionBanner contentName="totals" />
        <OwnProfileSummary />
        {!user.isEmailVerified && (
          <Banner
            tone="accent"
            icon="email-outline"
            message="Confirm your email to hear if an event changes."
            action={{ label: 'Confirm', onPress: () => navigate('VerifyEmail') }}
          />
        )}
        <SettingsGroup>
          <ListRow icon="walk" label="My walks" onPress={() => navigate('MyWalks')} />
          <ListRow
            icon="image-multiple-outline"
            label="My posts"
            onPress={() => navigate('User', { userId: user.id })}
          />
          <ListRow icon="heart-outline" label="Favourites" onPress={() => navigate('Favourites')} />
          <ListRow
            icon="bell-outline"
            label="Notifications"
            onPress={() => navigate('Notifications')}
          />
        </SettingsGroup>
      </Column>

      <PreferencesPanel />

      <SettingsGroup title="Privacy and safety">
        <ListRow
          icon="shield-home-outline"
          label="Home location"
          description={user.homeLat === null ? 'Hide walks that pass your door' : 'Protected'}
          onPress={() => navigate('HomeLocation')}
        />
        <ListRow
          icon="account-cancel-outline"
          label="Blocked users"
          onPress={() => navigate('BlockedUsers')}
        />
        <ListRow icon="lock-outline" label="Your privacy" onPress={() => navigate('Privacy')} />
        <ListRow
          icon="hand-heart-outline"
          label="Community guidelines"
          onPress={() => navigate('Guidelines')}
        />
        <ListRow
          icon="information-outline"
          label="About and contact"
          onPress={() => navigate('About')}
        />
      </SettingsGroup>

      <SettingsGroup title="Account">
        <ListRow icon="email-outline" label="Email" description={user.email} />
        <ListRow
          icon="key-outline"
          label={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow icon="logout" label="Sign out" accessory={null} onPress={signOut} />
        <ListRow
          icon="trash-can-outline"
          label="Delete my account and data"
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
