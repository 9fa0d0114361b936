import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useUserScope } from '../../context/UserScopeContext';
import { buildRouteLine } from '../../recording/routeLine';
import { createRouteMatcher, type RouteProgress } from '../../recording/routeMatcher';
import type { Track } from '../../utils/geometry';

export function useRouteProgress(routeTrack: Track): RouteProgress {
  const { recorder } = useUserScope();
  // Replaying the trail restores the progress after a crash, so it needs no storage of its own.
  const matcher = useMemo(() => {
    const routeMatcher = createRouteMatcher(buildRouteLine(routeTrack));
    recorder.getTrail().flat().forEach(routeMatcher.addPosition);
    return routeMatcher;
  }, [recorder, routeTrack]);

  const subscribe = useCallback(
    (listener: () => void) =>
      recorder.liveStore.subscribe(({ position }) => {
        if (position) {
          matcher.addPosition(position);
          listener();
        }
      }),
    [recorder, matcher],
  );
  return useSyncExternalStore(subscribe, matcher.getProgress);
}
