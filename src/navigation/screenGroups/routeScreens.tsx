import { FavouritesScreen } from '../../screens/routes/FavouritesScreen';
import { RootStack } from '../rootStack';

export const routeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Favourites" component={FavouritesScreen} />
  </RootStack.Group>
);
