import { AboutScreen } from '../../screens/profile/AboutScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { GuidelinesScreen } from '../../screens/profile/GuidelinesScreen';
import { HomeLocationScreen } from '../../screens/profile/HomeLocationScreen';
import { PrivacyScreen } from '../../screens/profile/PrivacyScreen';
import { VerifyEmailScreen } from '../../screens/profile/VerifyEmailScreen';
import { modalOptions, RootStack } from '../rootStack';

/** Readable before signing up, too. */
export const policyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Guidelines" component={GuidelinesScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </RootStack.Group>
);

export const profileScreens = (
  <RootStack.Group>
    {policyScreens}
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Group screenOptions={modalOptions}>
      <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
      <RootStack.Screen name="HomeLocation" component={HomeLocationScreen} />
      <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <RootStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
