import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeTrack, measureTrackM } from '../../src/geometry/track.js';
import { limits } from '../../src/limits.js';
import { createFollow, createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';
import { buildRouteInput, saveWalk } from '../support/walkRequests.js';
import { createTrackArbitrary, measureClearanceM, SHAPE_NAMES } from './trackShapes.js';

const RUN_OPTIONS = { seed: 1, numRuns: 12, endOnFailure: true };

const server = useTestServer();

/** Finds geometry by its shape and not by its path, so that a new field is checked too. */
function collectSegments(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const points = Object.keys(value)
    .filter(key => /lat$/i.test(key) && value[key] !== null)
    .map(key => [{ lat: value[key], lng: value[key.replace(/at$/, 'ng')] }]);
  const segments = 'polyline' in value ? decodeTrack(value) : [];
  return [...points, ...segments, ...Object.values(value).flatMap(collectSegments)];
}

/** Shares the walk in every way that the app offers, and returns the paths that can show it. */
async function shareWalk(owner, viewer, track, publicEnds = {}) {
  const walk = await saveWalk(owner, { track });
  const routeInput = buildRouteInput(walk, publicEnds);
  // A walk that is too short or wholly masked is refused as a route, and is still posted.
  const isPublished = (await owner.api.post('/routes').send(routeInput)).ok;
  const postId = randomUUID();
  await owner.api.post('/posts').send({ id: postId, caption: '', walkId: walk.id }).expect(201);
  await createFollow(server, viewer, owner);

  const { lat, lng } = track[0][0];
  const paths = [
    `/walks/${walk.id}`,
    `/posts/${postId}`,
    `/users/${owner.id}`,
    `/users/${owner.id}/posts`,
    '/feed?tab=following',
    `/feed?tab=nearby&lat=${lat}&lng=${lng}`,
    `/routes?lat=${lat}&lng=${lng}`,
    `/routes/pins?west=${lng - 0.1}&south=${lat - 0.1}&east=${lng + 0.1}&north=${lat + 0.1}`,
  ];
  if (!isPublished) {
    return paths;
  }
  await owner.api
    .post('/posts')
    .send({ id: randomUUID(), caption: '', routeId: routeInput.id })
    .expect(201);
  await viewer.api.put(`/me/favourites/${routeInput.id}`).expect(204);
  return [...paths, `/routes/${routeInput.id}`, '/me/favourites'];
}

/** `arrange` shares a track and returns the locations to protect and the paths to read. */
async function assertLocationsHidden(shapeName, arrange) {
  const tracks = createTrackArbitrary(shapeName).filter(
    track => measureTrackM(track) >= limits.walkDistanceM.min,
  );
  let segmentCount = 0;
  await fc.assert(
    fc.asyncProperty(tracks, fc.uuid(), async (track, maskSecret) => {
      // Runs can share a location, and an earlier run's content must not appear in these responses.
      await server.pool.query('DELETE FROM posts; DELETE FROM routes');
      const owner = await createUser(server, { maskSecret });
      const viewer = await createUser(server);
      const { locations, paths } = await arrange(owner, viewer, track);
      for (const path of paths) {
        const { status, body } = await viewer.api.get(path);
        // A route is withdrawn when a new home location masks all of it.
        expect(/^\/routes\/[\w-]{36}$/.test(path) ? [200, 404] : [200], path).toContain(status);
        const segments = collectSegments(body);
        segmentCount += segments.length;
        for (const location of locations) {
          expect(measureClearanceM(segments, location), path).toBeGreaterThan(200);
        }
      }
    }),
    RUN_OPTIONS,
  );
  return segmentCount;
}

test.each(SHAPE_NAMES)(
  'no response shows a point within 200 m of the ends of a %s',
  async shapeName => {
    const segmentCount = await assertLocationsHidden(shapeName, async (owner, viewer, track) => ({
      locations: [track.flat().at(0), track.flat().at(-1)],
      paths: await shareWalk(owner, viewer, track),
    }));
    expect(segmentCount > 0 || shapeName === 'walk under 400 m').toBe(true);
  },
);

test('no response shows the start of a route from home to a public end', async () => {
  const segmentCount = await assertLocationsHidden(
    'one-way walk',
    async (owner, viewer, track) => ({
      locations: [track[0][0]],
      paths: await shareWalk(owner, viewer, track, { isEndPublic: true }),
    }),
  );
  expect(segmentCount).toBeGreaterThan(0);
});

test('no response shows a home location that is set mid-walk after sharing', async () => {
  const segmentCount = await assertLocationsHidden('loop', async (owner, viewer, track) => {
    const paths = await shareWalk(owner, viewer, track, { isStartPublic: true, isEndPublic: true });
    const home = track.flat()[Math.floor(track.flat().length / 2)];
    await owner.api.patch('/me').send({ homeLat: home.lat, homeLng: home.lng }).expect(200);
    return { locations: [home], paths };
  });
  expect(segmentCount).toBeGreaterThan(0);
});
