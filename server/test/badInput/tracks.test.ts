import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeTrack } from '../../src/geometry/track.js';
import { createUser } from '../support/factories.js';
import { expectDocumentedResponse, sendOperation } from '../support/openApi.js';
import { useTestServer } from '../support/testServer.js';
import { buildRouteInput, buildWalkInput } from '../support/walkRequests.js';
import { propertyOptions } from './seed.js';

const server = useTestServer();

const createDegrees = max =>
  fc.oneof(fc.constantFrom(-max, 0, max), fc.double({ min: -max, max, noNaN: true }));
const coordinate = fc.record({ lat: createDegrees(90), lng: createDegrees(180) });
const createTrack = point =>
  fc.array(fc.array(point, { minLength: 1, maxLength: 12 }), { minLength: 1, maxLength: 3 });

/** Within about 2 km of any point, including the poles and both sides of the antimeridian. */
const offsetDegrees = fc.integer({ min: -20, max: 20 }).map(step => step / 1000);
const localTrack = coordinate.chain(centre =>
  createTrack(
    fc.tuple(offsetDegrees, offsetDegrees).map(([north, east]) => ({
      lat: Math.max(-90, Math.min(90, centre.lat + north)),
      lng: ((centre.lng + east + 540) % 360) - 180,
    })),
  ),
);

async function sendChecked(user, operationId, request) {
  const response = await sendOperation(user.api, operationId, request);
  expect(response.status, operationId).toBeLessThan(500);
  expectDocumentedResponse(operationId, response);
}

test('a walk of any shape, anywhere, is saved, shared and found without a server error', async () => {
  await fc.assert(
    fc.asyncProperty(localTrack, fc.boolean(), async (track, isStartPublic) => {
      const user = await createUser(server);
      const walk = buildWalkInput({ track });
      const route = buildRouteInput(walk, { isStartPublic });
      const [[start]] = track;

      await sendChecked(user, 'createWalk', { body: walk });
      await sendChecked(user, 'publishRoute', { body: route });
      await sendChecked(user, 'createPost', { body: { id: walk.id, walkId: walk.id } });
      await sendChecked(user, 'getRoute', { params: route });
      await sendChecked(user, 'searchRoutes', { query: start });
      await sendChecked(user, 'getFeed', { query: { tab: 'nearby', ...start } });
      await sendChecked(user, 'updateCurrentUser', {
        body: { homeLat: start.lat, homeLng: start.lng },
      });
    }),
    propertyOptions,
  );
});

test('a track that spans the globe is previewed without a server error', async () => {
  const user = await createUser(server);

  await fc.assert(
    fc.asyncProperty(createTrack(coordinate), track =>
      sendChecked(user, 'previewRoute', { body: encodeTrack(track) }),
    ),
    propertyOptions,
  );
});
