/** Unlike the row factories, these go through the API, so their tracks are really masked. */
import { randomUUID } from 'node:crypto';
import { encodeTrack, measureTrackM } from '../../src/geometry/track.js';
import { createStraightTrack } from './factories.js';

export function buildWalkInput({ track = createStraightTrack(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    title: 'Morning walk',
    startedAt: '2026-05-01T09:00:00.000Z',
    endedAt: '2026-05-01T09:30:00.000Z',
    movingSeconds: 1800,
    distanceM: measureTrackM(track),
    ...encodeTrack(track),
    ...overrides,
  };
}

export function buildRouteInput(walk, overrides = {}) {
  return {
    id: randomUUID(),
    sourceWalkId: walk.id,
    name: 'Harbour path',
    areaName: 'Bristol',
    buggyFriendly: true,
    stepFree: true,
    surface: 'paved',
    difficulty: 'easy',
    ...overrides,
  };
}

export async function saveWalk(user, overrides = {}) {
  return (await user.api.post('/walks').send(buildWalkInput(overrides)).expect(201)).body;
}

export async function publishWalk(user, walk, overrides = {}) {
  return (await user.api.post('/routes').send(buildRouteInput(walk, overrides)).expect(201)).body;
}
