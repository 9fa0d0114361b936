import type { Schemas } from '../../src/api/types';
import { UNSET_ATTRIBUTES } from '../../src/utils/walkContent';
import { requireFound, type Handlers } from './handlerTypes';

const EMPTY_TRACK = { polyline: '', segmentStarts: [] };

export function createInMemoryMedia() {
  const ids = new Set<string>();
  const handlers: Handlers = {
    'POST /media': ({ body }) => {
      const id = String(body.get('id'));
      ids.add(id);
      return { id };
    },
  };
  return { ids, handlers };
}

export function createInMemoryWalks(ownerId: string) {
  const rows = new Map<string, Schemas['Walk']>();
  const publishedRoutes = new Map<string, Schemas['RouteInput']>();

  function addWalk(input: Schemas['WalkInput']): Schemas['Walk'] {
    const photoIds = input.photoIds ?? [];
    const walk: Schemas['Walk'] = {
      ...UNSET_ATTRIBUTES,
      note: null,
      elevationGainM: null,
      routeId: null,
      timeOffsetsSeconds: [],
      altitudesM: [],
      uncroppedStart: null,
      uncroppedEnd: null,
      visibleTrack: EMPTY_TRACK,
      visibility: 'private',
      publishedRouteId: null,
      ...input,
      isOwner: true,
      ownerId,
      status: 'saved',
      avgPaceSecPerKm: null,
      photoIds,
      photoUrls: photoIds.map(id => `/media/${id}?signature=test`),
      updatedAt: input.endedAt,
    };
    rows.set(walk.id, walk);
    return walk;
  }

  const getWalk = (id: string) => requireFound(rows.get(id));
  const sumWalks = (field: 'distanceM' | 'movingSeconds') =>
    [...rows.values()].reduce((total, walk) => total + walk[field], 0);

  const handlers: Handlers = {
    'POST /walks': ({ body }) => addWalk(body),
    'GET /walks': () => ({ items: [...rows.values()].reverse(), nextCursor: null }),
    'GET /walks/{id}': ({ path }) => getWalk(path.id),
    'PATCH /walks/{id}': ({ path, body }) => addWalk({ ...getWalk(path.id), ...body }),
    'DELETE /walks/{id}': ({ path }) => void rows.delete(getWalk(path.id).id),
    'GET /me/walk-totals': () => ({
      walkCount: rows.size,
      distanceM: sumWalks('distanceM'),
      movingSeconds: sumWalks('movingSeconds'),
    }),
    'POST /routes/preview': ({ body: { polyline, segmentStarts } }) => ({
      polyline,
      segmentStarts,
      isPartlyHidden: false,
      mappedObstacles: [],
    }),
    'POST /routes': ({ body }) => {
      const walk = getWalk(body.sourceWalkId);
      walk.publishedRouteId = body.id;
      publishedRoutes.set(body.id, body);
      return { ...walk, id: body.id, areaName: body.areaName ?? '', isPartlyHidden: false };
    },
  };

  return { rows, publishedRoutes, addWalk, handlers };
}
