import { BlockedUsersScreen } from '../../screens/people/BlockedUsersScreen';
import { ReportScreen } from '../../screens/people/ReportScreen';
import { modalOptions, RootStack } from '../rootStack';

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} options={modalOptions} />
  </RootStack.Group>
);
