import { ChooseWalkScreen } from '../../screens/feed/ChooseWalkScreen';
import { NewPostScreen } from '../../screens/feed/NewPostScreen';
import { PostScreen } from '../../screens/feed/PostScreen';
import { BlockedUsersScreen } from '../../screens/people/BlockedUsersScreen';
import { FindParentsScreen } from '../../screens/people/FindParentsScreen';
import { FollowListScreen } from '../../screens/people/FollowListScreen';
import { ReportScreen } from '../../screens/people/ReportScreen';
import { UserScreen } from '../../screens/people/UserScreen';
import { modalOptions, RootStack } from '../rootStack';

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Post" component={PostScreen} />
    <RootStack.Screen name="NewPost" component={NewPostScreen} options={modalOptions} />
    <RootStack.Screen name="ChooseWalk" component={ChooseWalkScreen} options={modalOptions} />
    <RootStack.Screen name="User" component={UserScreen} />
    <RootStack.Screen name="FollowList" component={FollowListScreen} />
    <RootStack.Screen name="FindParents" component={FindParentsScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} options={modalOptions} />
  </RootStack.Group>
);
