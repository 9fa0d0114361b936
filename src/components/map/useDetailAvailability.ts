import { useEffect, useRef, useState, type RefObject } from 'react';
import type { MapRendererHandle } from '../../services/map';
import { DETAIL_LAND_LAYER_IDS } from '../../styles/map/basemapStyle';

const CHECK_DELAY_MS = 600;
/** Below this zoom the overview is a complete map. */
const MIN_DETAIL_ZOOM = 10;

interface DetailAvailability {
  isMissing: boolean;
  scheduleCheck(): void;
  setZoom(zoom: number): void;
}

/** Asks the renderer what it has drawn, which holds for the bundle, the server and the cache. */
export function useDetailAvailability(
  rendererRef: RefObject<MapRendererHandle | null>,
): DetailAvailability {
  const [isMissing, setIsMissing] = useState(false);
  const zoomRef = useRef(MIN_DETAIL_ZOOM);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  async function checkDetail(): Promise<void> {
    timerRef.current = undefined;
    // The query rejects when the native view is detached or is reloading its style.
    const land = await rendererRef.current?.queryViewport(DETAIL_LAND_LAYER_IDS).catch(() => null);
    if (land) {
      setIsMissing(land.length === 0 && zoomRef.current >= MIN_DETAIL_ZOOM);
    }
  }

  return {
    isMissing,
    scheduleCheck() {
      timerRef.current ??= setTimeout(checkDetail, CHECK_DELAY_MS);
    },
    setZoom(zoom) {
      zoomRef.current = zoom;
    },
  };
}
