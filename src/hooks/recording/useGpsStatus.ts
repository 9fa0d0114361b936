import { useEffect, useState } from 'react';
import { useUserScope } from '../../context/UserScopeContext';
import { getGpsStatus, type GpsStatus } from '../../recording/gpsStatus';
import type { LocationFix } from '../../services/location';
import { useIsScreenVisible } from '../useIsScreenVisible';

const SIGNAL_TIMEOUT_MS = 30_000;

/** Runs the location watcher while the screen is visible, so the GPS is ready before Start. */
export function useGpsStatus(): GpsStatus {
  const { locationWatcher } = useUserScope();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<GpsStatus>('searching');

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    let timeoutId: ReturnType<typeof setTimeout>;
    function updateStatus(fix: LocationFix | null) {
      setStatus(getGpsStatus(fix));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setStatus('searching'), SIGNAL_TIMEOUT_MS);
    }
    const unsubscribe = locationWatcher.subscribe(updateStatus, () => updateStatus(null));
    updateStatus(locationWatcher.store.getState().fix);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [isVisible, locationWatcher]);

  return status;
}
