import type { ReactElement } from 'react';
import type { Route, RouteSummary } from '../../api/routes';
import { useAccessibilityMarkers } from '../accessibility/useAccessibilityMarkers';
import { TrackMap, type TrackMapProps } from '../map/TrackMap';
import { useRouteTrack } from './useRouteTrack';

interface RouteMapProps extends Omit<TrackMapProps, 'track' | 'markers' | 'label'> {
  route: Route | RouteSummary;
}

export function RouteMap({ route, ...mapProps }: RouteMapProps): ReactElement {
  const track = useRouteTrack(route);
  const markers = useAccessibilityMarkers('accessibility' in route ? route.accessibility : null);
  return <TrackMap {...mapProps} track={track} markers={markers} label={`Map of ${route.name}`} />;
}
