import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/routes';
import { RouteForm } from '../../components/routes/RouteForm';
import { RouteQueryView } from '../../components/routes/RouteQueryView';
import type { ScreenProps } from '../../navigation/parameters';

export function EditRouteScreen({ route: { params } }: ScreenProps<'EditRoute'>): ReactElement {
  return (
    <RouteQueryView query={useRouteQuery(params.routeId)} title="Edit route">
      {route => <RouteForm route={route} />}
    </RouteQueryView>
  );
}
