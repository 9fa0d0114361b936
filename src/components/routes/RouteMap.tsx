import { useMemo, type ReactElement } from 'react';
import type { Route, RouteSummary } from '../../api/routes';
import { decodeTrack } from '../../utils/geometry';
import { useAccessibilityMarkers } from '../accessibility/useAccessibilityMarkers';
import { TrackMap, type TrackMapProps } from '../map/TrackMap';

interface RouteMapProps extends Omit<TrackMapProps, 'track' | 'markers' | 'label'> {
  route: Route | RouteSummary;
}

/** Draws a summary's outline until the route's full track and markers have loaded. */
export function RouteMap({ route, ...mapProps }: RouteMapProps): ReactElement {
  const details = 'polyline' in route ? route : null;
  const { polyline, segmentStarts } = details ?? route.outline;
  const track = useMemo(() => decodeTrack({ polyline, segmentStarts }), [polyline, segmentStarts]);
  const markers = useAccessibilityMarkers(details?.accessibility);
  return <TrackMap {...mapProps} track={track} markers={markers} label={`Map of ${route.name}`} />;
}
