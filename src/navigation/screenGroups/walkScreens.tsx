import { EditWalkScreen } from '../../screens/walks/EditWalkScreen';
import { MyWalksScreen } from '../../screens/walks/MyWalksScreen';
import { PublishRouteScreen } from '../../screens/walks/PublishRouteScreen';
import { SaveWalkScreen } from '../../screens/walks/SaveWalkScreen';
import { WalkMapScreen } from '../../screens/walks/WalkMapScreen';
import { WalkScreen } from '../../screens/walks/WalkScreen';
import { mapOptions, modalOptions, RootStack } from '../rootStack';

export const walkScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MyWalks" component={MyWalksScreen} />
    <RootStack.Screen name="Walk" component={WalkScreen} />
    <RootStack.Screen name="WalkMap" component={WalkMapScreen} options={mapOptions} />
    <RootStack.Screen name="SaveWalk" component={SaveWalkScreen} options={modalOptions} />
    <RootStack.Screen name="EditWalk" component={EditWalkScreen} options={modalOptions} />
    <RootStack.Screen name="PublishRoute" component={PublishRouteScreen} options={modalOptions} />
  </RootStack.Group>
);
