import { refreshStaleAccessibility } from '../../src/accessibility/reports.js';
import type { Dependencies } from '../../src/dependencies.js';
import { encodeTrack } from '../../src/geometry/track.js';
import {
  lockOwnerMaskOptions,
  maskRouteColumns,
  maskWalkColumns,
} from '../../src/privacy/storedMasks.js';
import { readPathNetwork, type PathNetwork } from '../pathRoutes/pathNetwork.js';
import { SAMPLE_REGION_FILE_PATH } from '../sampleRegion.js';
import { sampleRoutes, type SampleRoute } from './sampleRoutes.js';
import { storeSeedPhoto } from './seedPhotos.js';
import { traceSampleRoute } from './traceSampleRoute.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Between 16 and 22 days ago, at a daytime hour, so that every sample review is newer. */
function getStartTime(routeIndex: number): Date {
  const startTime = new Date(Date.now() - (16 + (routeIndex % 7)) * DAY_MS);
  startTime.setHours(9 + (routeIndex % 6), (routeIndex * 17) % 60, 0, 0);
  return startTime;
}

async function insertSampleRoute(
  dependencies: Dependencies,
  network: PathNetwork,
  route: SampleRoute,
  routeIndex: number,
): Promise<void> {
  const ownerId = route.owner.id;
  const { track, distanceM, attributes } = traceSampleRoute(network, route);
  const source = encodeTrack(track);
  const publicEnds = { isStartPublic: true, isEndPublic: !route.isEndPrivate };
  const photoIds = [await storeSeedPhoto(dependencies, ownerId, routeIndex % 2)];
  const startedAt = getStartTime(routeIndex);
  const movingSeconds = Math.round(distanceM / (0.95 + (routeIndex % 4) * 0.08));
  const endedAt = new Date(startedAt.getTime() + movingSeconds * 1000);
  const sharedColumns = { ...attributes, ownerId, photoIds, createdAt: endedAt };

  await dependencies.database.transaction().execute(async transaction => {
    const maskOptions = await lockOwnerMaskOptions(transaction, ownerId);
    await transaction
      .insertInto('walks')
      .values({
        ...sharedColumns,
        ...source,
        ...maskWalkColumns(source, maskOptions),
        id: route.walkId,
        title: route.name,
        distanceM,
        startedAt,
        endedAt,
        movingSeconds,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction
      .insertInto('routes')
      .values({
        ...sharedColumns,
        ...publicEnds,
        ...maskRouteColumns(source, maskOptions, publicEnds),
        id: route.id,
        sourceWalkId: route.walkId,
        name: route.name,
        areaName: route.areaName,
        distanceM: Math.round(distanceM),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

/** The map data has no heights, so no sample route has an elevation gain. */
export async function insertSampleRoutes(dependencies: Dependencies): Promise<void> {
  const network = await readPathNetwork(SAMPLE_REGION_FILE_PATH);
  for (const [routeIndex, route] of sampleRoutes.entries()) {
    await insertSampleRoute(dependencies, network, route, routeIndex);
  }
  await refreshStaleAccessibility(dependencies.database);
}
