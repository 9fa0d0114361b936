import { AttendeesScreen } from '../../screens/events/AttendeesScreen';
import { EventEditorScreen } from '../../screens/events/EventEditorScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { NotificationsScreen } from '../../screens/events/NotificationsScreen';
import { modalOptions, RootStack } from '../rootStack';

export const eventScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Event" component={EventScreen} />
    <RootStack.Screen name="Attendees" component={AttendeesScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="EventEditor" component={EventEditorScreen} options={modalOptions} />
  </RootStack.Group>
);
