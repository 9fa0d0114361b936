import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCurrentUserRefresh } from '../api/currentUser';
import { useRuntime } from '../context/RuntimeContext';
import { useUserScope } from '../context/UserScopeContext';
import { LocationPermissionScreen } from '../screens/auth/LocationPermissionScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ChooseOriginScreen } from '../screens/places/ChooseOriginScreen';
import { NavigationShell } from './NavigationShell';
import { modalOptions, RootStack } from './rootStack';
import { communityScreens } from './screenGroups/communityScreens';
import { eventScreens } from './screenGroups/eventScreens';
import { profileScreens } from './screenGroups/profileScreens';
import { routeScreens } from './screenGroups/routeScreens';
import { walkScreens } from './screenGroups/walkScreens';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  const { session } = useRuntime();
  const { onboardingStore } = useUserScope();
  const isPasswordOfferPending = useStore(session.store, state => state.isPasswordOfferPending);
  const { isLocationPromptAnswered } = useStore(onboardingStore);
  useCurrentUserRefresh();

  function renderScreens() {
    if (isPasswordOfferPending) {
      return <RootStack.Screen name="NewPassword" component={NewPasswordScreen} />;
    }
    if (!isLocationPromptAnswered) {
      return <RootStack.Screen name="LocationPermission" component={LocationPermissionScreen} />;
    }
    return (
      <>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {routeScreens}
        {walkScreens}
        {communityScreens}
        {eventScreens}
        {profileScreens}
        <RootStack.Screen
          name="ChooseOrigin"
          component={ChooseOriginScreen}
          options={modalOptions}
        />
        <RootStack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
      </>
    );
  }

  return <NavigationShell>{renderScreens()}</NavigationShell>;
}
