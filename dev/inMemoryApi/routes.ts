import { randomUUID } from 'node:crypto';
import type { Route } from '../../src/api/routes';
import type { Schemas } from '../../src/api/types';
import { encodeTrack } from '../../src/utils/geometry';
import { SAMPLE_POSITION } from '../fakes/deviceSettings';
import type { InMemoryAccounts } from './accounts';
import { requireFound, type Handlers } from './handlerTypes';

/** A straight 2 km route from the sample position. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  const { lat, lng } = SAMPLE_POSITION;
  const track = encodeTrack([
    [
      { lat, lng },
      { lat: lat + 0.018, lng },
    ],
  ]);
  return {
    ...track,
    id: randomUUID(),
    name: 'Harbour path',
    areaName: 'Kaisaniemi',
    outline: track,
    startLat: lat,
    startLng: lng,
    distanceM: 2000,
    elevationGainM: null,
    difficulty: 'easy',
    surface: 'paved',
    buggyFriendly: true,
    hasBuggyBadge: true,
    stepFree: true,
    facilities: [],
    mappedObstacles: [],
    accessibility: null,
    ratingAvg: 0,
    reviewCount: 0,
    tagCounts: {},
    isFavourite: false,
    isPartlyHidden: false,
    photoUrls: [],
    reviewPhotoUrls: [],
    owner: { id: randomUUID(), displayName: 'Priya', avatarUrl: null },
    ownReview: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createInMemoryRoutes(accounts: InMemoryAccounts) {
  const rows = new Map<string, Route>();
  /** By route ID, without the account's own review. */
  const reviews = new Map<string, Schemas['Review'][]>();
  const getRoute = (id = '') => requireFound(rows.get(id));
  const updateRoute = (id: string | undefined, changes: Partial<Route>) =>
    Object.assign(getRoute(id), changes);

  const handlers: Handlers = {
    'GET /routes': () => ({ items: [...rows.values()], nextCursor: null, radiusM: 10_000 }),
    'GET /routes/pins': () => ({
      items: [...rows.values()].map(({ id, startLat, startLng, hasBuggyBadge }) => ({
        id,
        lat: startLat,
        lng: startLng,
        count: 1,
        hasBuggyBadge,
      })),
    }),
    'GET /routes/{id}': ({ path }) => getRoute(path.id),
    'PATCH /routes/{id}': ({ path, body }) => updateRoute(path.id, body),
    'DELETE /routes/{id}': ({ path }) => void rows.delete(getRoute(path.id).id),
    'GET /routes/{id}/reviews': ({ path }) => {
      const { id, ownReview } = getRoute(path.id);
      return {
        items: [...(ownReview ? [ownReview] : []), ...(reviews.get(id) ?? [])],
        nextCursor: null,
      };
    },
    'POST /routes/{id}/reviews': ({
      path,
      body: { rating, text = '', tags = [], photoIds = [] },
    }) => {
      const { id, displayName, avatarUrl } = accounts.user;
      const ownReview = {
        id: randomUUID(),
        routeId: getRoute(path.id).id,
        author: { id, displayName, avatarUrl },
        rating,
        text,
        tags,
        photoIds,
        photoUrls: photoIds.map(photoId => `/media/${photoId}?signature=valid`),
        createdAt: new Date().toISOString(),
      };
      updateRoute(path.id, { ownReview });
      return ownReview;
    },
    'DELETE /routes/{id}/reviews/mine': ({ path }) =>
      void updateRoute(path.id, { ownReview: null }),
    'GET /me/favourites': () => ({
      items: [...rows.values()].filter(route => route.isFavourite),
      nextCursor: null,
    }),
    'PUT /me/favourites/{id}': ({ path }) => void updateRoute(path.id, { isFavourite: true }),
    'DELETE /me/favourites/{id}': ({ path }) => void updateRoute(path.id, { isFavourite: false }),
  };

  return {
    rows,
    reviews,
    handlers,
    addRoute(overrides?: Partial<Route>): Route {
      const route = buildRoute(overrides);
      rows.set(route.id, route);
      return route;
    },
  };
}
