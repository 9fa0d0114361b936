import { useMemo, useState } from 'react';
import type { RouteSummary } from '../../api/routes';
import { useRoutePinsQuery } from '../../api/routeSearch';
import type { Schemas } from '../../api/types';
import { useStableValue } from '../../hooks/useStableValue';
import type { CameraTarget, MapViewport } from '../../services/map';
import type { Coordinate } from '../../utils/geometry';
import { getRouteStart } from '../../utils/routes';
import { getFramingBounds } from '../map/camera';
import type { MapPin } from '../map/PinMap';
import type { DiscoverSearch } from './useDiscoverSearch';

const FRAMED_ROUTE_COUNT = 12;
const EMPTY_FRAME_ZOOM = 12;

interface DiscoverMapState {
  camera: CameraTarget;
  pins: MapPin[];
  /** The map's centre, once the user has moved it. */
  movedCenter: Coordinate | null;
  handleViewportChange(viewport: MapViewport): void;
  resetCamera(): void;
}

function frameNearestRoutes(origin: Coordinate, routes: RouteSummary[]): CameraTarget {
  const starts = routes.slice(0, FRAMED_ROUTE_COUNT).map(getRouteStart);
  const bounds = starts.length > 0 && getFramingBounds([[origin, ...starts]]);
  return bounds ? { bounds } : { center: origin, zoom: EMPTY_FRAME_ZOOM };
}

function toMapPin({ hasBuggyBadge, ...pin }: Schemas['RoutePin']): MapPin {
  return { ...pin, icon: hasBuggyBadge ? 'baby-carriage' : 'walk' };
}

export function useDiscoverMap(origin: Coordinate, search: DiscoverSearch): DiscoverMapState {
  const { routes, criteria } = search;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [resetCount, setResetCount] = useState(0);

  // The camera follows the results until the user moves it, and again after a new search or a reset.
  const frameKey = JSON.stringify([origin, criteria.searchText, resetCount]);
  const [movedFrameKey, setMovedFrameKey] = useState<string | null>(null);
  const isMoved = movedFrameKey === frameKey;
  const nextFrame = frameNearestRoutes(origin, routes);
  const frame = useStableValue(nextFrame, frameKey + JSON.stringify(nextFrame));
  const [camera, setCamera] = useState(frame);
  if (camera !== frame && !isMoved && !search.query.isLoading) {
    setCamera(frame);
  }

  const { data: serverPins } = useRoutePinsQuery(viewport?.bounds ?? null, criteria);
  // Offline, and until the first response, the list's routes stand in.
  const pins = useMemo(
    () =>
      serverPins?.map(toMapPin) ??
      routes.map(route =>
        toMapPin({
          ...getRouteStart(route),
          id: route.id,
          count: 1,
          hasBuggyBadge: route.hasBuggyBadge,
        }),
      ),
    [serverPins, routes],
  );

  return {
    camera,
    pins,
    movedCenter: isMoved && viewport ? viewport.center : null,
    handleViewportChange(nextViewport) {
      setViewport(nextViewport);
      if (nextViewport.isUserMove) {
        setMovedFrameKey(frameKey);
      }
    },
    resetCamera: () => setResetCount(resetCount + 1),
  };
}
