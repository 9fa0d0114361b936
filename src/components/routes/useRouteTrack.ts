import { useMemo } from 'react';
import type { Route, RouteSummary } from '../../api/routes';
import { decodeTrack, type Track } from '../../utils/geometry';

/** The route's track, or a summary's simplified outline. Empty without a route. */
export function useRouteTrack(route: Route | RouteSummary | undefined): Track {
  const encodedTrack = route && ('polyline' in route ? route : route.outline);
  const { polyline = '', segmentStarts } = encodedTrack ?? {};
  return useMemo(
    () => decodeTrack({ polyline, segmentStarts: segmentStarts ?? [] }),
    [polyline, segmentStarts],
  );
}
