import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { RecordingIndicator } from '../components/record/RecordingIndicator';
import { useRecoveryPrompt } from '../components/record/useRecoveryPrompt';
import { useSavedRoutesSync } from '../hooks/useSavedRoutesSync';
import { useRefusalToasts } from '../hooks/useUploads';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ProfileTabScreen } from '../screens/profile/ProfileTabScreen';
import { RecordScreen } from '../screens/record/RecordScreen';
import type { TabParameters } from './parameters';
import { TabBar } from './TabBar';
import { useIncomingLinks } from './useIncomingLinks';

const Tabs = createBottomTabNavigator<TabParameters>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const { state, navigation } = props;
  const isRecordTabOpen = state.routes[state.index]?.name === 'Record';
  return (
    <>
      {!isRecordTabOpen && <RecordingIndicator onPress={() => navigation.navigate('Record')} />}
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  useIncomingLinks();
  useRecoveryPrompt();
  useRefusalToasts();
  useSavedRoutesSync();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Record" component={RecordScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Profile" component={ProfileTabScreen} />
    </Tabs.Navigator>
  );
}
