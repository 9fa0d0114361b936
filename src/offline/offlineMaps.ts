import pLimit from 'p-limit';
import type { Services } from '../services';
import type { OfflineArea } from '../services/map';
import { expandBounds } from '../utils/bounds';
import { decodeTrack, getTrackBounds, type EncodedTrack } from '../utils/geometry';

/** The group that holds the route being walked. */
export const ACTIVE_ROUTE_GROUP = 'active-route';

/** Covers the way from the car park and a wrong turning. */
const MARGIN_M = 750;

// Overlapping calls would each see an area as missing and download it twice.
const runSerially = pLimit(1);

/**
 * Keeps the tiles around exactly these routes on the phone for the group, and releases the
 * group's other areas. Calling it again resumes unfinished downloads.
 */
export function syncOfflineMaps(
  { apiUrl, map }: Pick<Services, 'apiUrl' | 'map'>,
  groupName: string,
  routes: (EncodedTrack & { id: string })[],
): Promise<void> {
  const idPrefix = `${groupName}/`;
  const styleUrl = `${apiUrl}/tiles/style.json?apiUrl=${encodeURIComponent(apiUrl)}`;
  const areas = routes.flatMap((route): OfflineArea[] => {
    const bounds = getTrackBounds(decodeTrack(route));
    return bounds
      ? [{ id: idPrefix + route.id, bounds: expandBounds(bounds, MARGIN_M), styleUrl }]
      : [];
  });

  return runSerially(async () => {
    for (const id of await map.listOfflineAreaIds()) {
      if (id.startsWith(idPrefix) && !areas.some(area => area.id === id)) {
        await map.removeOfflineArea(id);
      }
    }
    for (const area of areas) {
      await map.saveOfflineArea(area);
    }
  });
}
