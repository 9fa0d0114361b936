import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useStableValue } from '../../hooks/useStableValue';
import { createBasemapStyle } from '../../styles/map/basemapStyle';
import { REGION_TILES } from '../../styles/map/mapAssets';
import { useTheme } from '../../styles/theme';
import { containsBounds } from '../../utils/bounds';
import { getSnapshotCache } from './snapshotCache';
import type { ThumbnailLayout } from './thumbnailLayout';

/** Returns the URI of the basemap behind `layout`, or undefined until one is available. */
export function useBasemapSnapshot(layout: ThumbnailLayout): string | undefined {
  const { apiUrl, map } = useServices();
  const { colorScheme, colors } = useTheme();
  const { center, zoom, width, height } = layout;
  const view = useStableValue({ center, zoom, width, height });
  const key = JSON.stringify([colorScheme, view]);
  const isBundled = containsBounds(REGION_TILES.bounds, layout.bounds);
  // A snapshot that failed is tried again when the connection returns.
  const connectionStatus = useConnectionStatus();
  const cache = getSnapshotCache(map);
  const [result, setResult] = useState<{ key: string; uri?: string }>();

  useEffect(() => {
    const controller = new AbortController();
    // One unreachable server tile fails a snapshot, so the bundled tiles alone are the fallback.
    const requests = (isBundled ? [null] : [apiUrl, null]).map(tileApiUrl => ({
      ...view,
      mapStyle: createBasemapStyle({
        colors,
        apiUrl: tileApiUrl,
        assetUrl: map.assetUrl,
        hasLabels: false,
      }),
    }));
    void cache.loadUri(key, requests, controller.signal).then(uri => {
      if (uri !== undefined && !controller.signal.aborted) {
        setResult({ key, uri });
      }
    });
    return () => controller.abort();
  }, [apiUrl, map, cache, colors, key, view, isBundled, connectionStatus]);

  // A recycled list row must not show its previous track's basemap.
  return result?.key === key ? result.uri : cache.getCachedUri(key);
}
