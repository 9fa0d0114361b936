import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { getExtrapolatedSeconds } from '../../recording/liveWalk';
import type { LiveWalk, RecorderState } from '../../recording/recorderTypes';
import { useIsScreenVisible } from '../useIsScreenVisible';

const TICK_INTERVAL_MS = 1000;

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useUserScope().recorder.store, select);
}

/** Like useStore, but a hidden screen does not render: a phone spends most of a walk locked. */
export function useStoreWhileVisible<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (listener: () => void) => (isVisible ? store.subscribe(listener) : () => {}),
    [isVisible, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useLiveWalk<Value>(select: (live: LiveWalk) => Value): Value {
  return useStoreWhileVisible(useUserScope().recorder.liveStore, select);
}

/** The distance, and a duration that keeps ticking between fixes. */
export function useLiveFigures(): { distanceM: number; movingSeconds: number } {
  const { clock } = useServices();
  const live = useLiveWalk(state => state);
  const isTicking = useIsScreenVisible() && live.maxExtrapolationSeconds > 0;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (isTicking) {
      const intervalId = setInterval(() => setTimeMs(clock.getTimeMs()), TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [clock, isTicking]);

  const movingSeconds = live.movingSeconds + getExtrapolatedSeconds(live, timeMs);
  return { distanceM: live.distanceM, movingSeconds };
}
