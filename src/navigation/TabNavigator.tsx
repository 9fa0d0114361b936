import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ProfileTabScreen } from '../screens/profile/ProfileTabScreen';
import type { TabParameters } from './parameters';
import { TabBar } from './TabBar';
import { useIncomingLinks } from './useIncomingLinks';

const Tabs = createBottomTabNavigator<TabParameters>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useIncomingLinks();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Profile" component={ProfileTabScreen} />
    </Tabs.Navigator>
  );
}
