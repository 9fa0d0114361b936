import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRouteOrSummary } from '../../api/routes';
import { Screen } from '../../components/common/Screen';
import { RouteMap } from '../../components/routes/RouteMap';
import { RouteQueryView } from '../../components/routes/RouteQueryView';
import { useUserScope } from '../../context/UserScopeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ScreenProps } from '../../navigation/parameters';

export function RouteMapScreen({ route: { params } }: ScreenProps<'RouteMap'>): ReactElement {
  const query = useRouteOrSummary(params.routeId);
  const { position } = useStore(useUserScope().searchOrigin.deviceStore);
  const bottomInset = useBottomInset();
  return (
    <RouteQueryView query={query}>
      {route => (
        <Screen title={route.name}>
          <RouteMap route={route} position={position} padding={{ bottom: bottomInset }} />
        </Screen>
      )}
    </RouteQueryView>
  );
}
