import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Route, RouteSummary } from '../../api/routes';
import { MapDetailLayout } from '../map/MapDetailLayout';
import { FavouriteButton } from './FavouriteButton';
import { RouteMap } from './RouteMap';
import { RouteMenuButton } from './RouteMenuButton';

interface RouteLayoutProps {
  route: Route | RouteSummary;
  children: ReactNode;
}

export function RouteLayout({ route, children }: RouteLayoutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MapDetailLayout
      title={route.name}
      renderMap={padding => <RouteMap route={route} isInteractive={false} padding={padding} />}
      renderActions={variant => (
        <>
          <FavouriteButton route={route} variant={variant} />
          {'polyline' in route && <RouteMenuButton route={route} variant={variant} />}
        </>
      )}
      onOpenMap={() => navigation.navigate('RouteMap', { routeId: route.id })}
    >
      {children}
    </MapDetailLayout>
  );
}
