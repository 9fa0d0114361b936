import { useEffect, useMemo } from 'react';
import { isNotFoundError } from '../../api/errors';
import { useRouteQuery, type Route } from '../../api/routes';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { ACTIVE_ROUTE_GROUP, syncOfflineMaps } from '../../offline/offlineMaps';
import { decodeTrack, type Track } from '../../utils/geometry';
import { useRecorderState } from './useRecorder';

export interface FollowedRoute {
  id: string;
  /** Undefined while loading, after an error with nothing cached, and once the route is removed. */
  route: Route | undefined;
  track: Track;
  error: unknown;
  retry(): void;
  stopFollowing(): void;
}

/**
 * Before Start, the route is the screen's parameter. During a walk the recorder holds it, so that
 * it survives a crash.
 */
export function useFollowedRoute(
  requestedRouteId: string | undefined,
  clearRequest: () => void,
): FollowedRoute | null {
  const services = useServices();
  const { recorder } = useUserScope();
  const status = useRecorderState(state => state.status);
  const walkRouteId = useRecorderState(state => state.routeId ?? undefined);
  const id = status === 'idle' ? requestedRouteId : walkRouteId;
  const { data, error, refetch } = useRouteQuery(id);
  const route = isNotFoundError(error) ? undefined : data;
  const track = useMemo(() => (route ? decodeTrack(route) : []), [route]);

  useEffect(() => {
    if (requestedRouteId && (status === 'recording' || status === 'paused')) {
      recorder.setRouteId(requestedRouteId);
      clearRequest();
    }
  }, [requestedRouteId, status, recorder, clearRequest]);

  useEffect(() => {
    if (route) {
      // Offline, the download fails and the map shows the tiles that it already has.
      syncOfflineMaps(services, ACTIVE_ROUTE_GROUP, [route]).catch(() => {});
    }
  }, [route, services]);

  function stopFollowing() {
    clearRequest();
    recorder.setRouteId(null);
  }

  return id && status !== 'finished'
    ? { id, route, track, error, retry: refetch, stopFollowing }
    : null;
}
