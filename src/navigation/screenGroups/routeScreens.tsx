import { EditRouteScreen } from '../../screens/routes/EditRouteScreen';
import { FavouritesScreen } from '../../screens/routes/FavouritesScreen';
import { RouteMapScreen } from '../../screens/routes/RouteMapScreen';
import { RouteReviewsScreen } from '../../screens/routes/RouteReviewsScreen';
import { RouteScreen } from '../../screens/routes/RouteScreen';
import { WriteReviewScreen } from '../../screens/routes/WriteReviewScreen';
import { mapOptions, modalOptions, RootStack } from '../rootStack';

export const routeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Route" component={RouteScreen} />
    <RootStack.Screen name="RouteMap" component={RouteMapScreen} options={mapOptions} />
    <RootStack.Screen name="RouteReviews" component={RouteReviewsScreen} />
    <RootStack.Screen name="Favourites" component={FavouritesScreen} />
    <RootStack.Screen name="WriteReview" component={WriteReviewScreen} options={modalOptions} />
    <RootStack.Screen name="EditRoute" component={EditRouteScreen} options={modalOptions} />
  </RootStack.Group>
);
