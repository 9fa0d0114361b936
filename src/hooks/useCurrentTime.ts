import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

const TICK_INTERVAL_MS = 30_000;

/** Epoch milliseconds, refreshed twice a minute while the screen is visible. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [nowMs, setNowMs] = useState(clock.getTimeMs);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const updateTime = () => setNowMs(clock.getTimeMs());
    updateTime();
    const intervalId = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, isVisible]);

  return nowMs;
}
