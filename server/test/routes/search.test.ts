import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { decodeTrack, encodeTrack } from '../../src/geometry/track.js';
import {
  createBlock,
  createReview,
  createRoute,
  createStraightTrack,
  createUser,
  hideRow,
  origin,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let owner;
let viewer;

beforeEach(async () => {
  await server.database.deleteFrom('routes').execute();
  [owner, viewer] = await Promise.all([createUser(server), createUser(server)]);
});

const startNorthKm = distanceKm => ({ startLat: origin.lat + distanceKm / 111.195 });
const startEastKm = distanceKm => ({ startLng: origin.lng + distanceKm / 69.3 });
const addRoute = (name, overrides = {}) => createRoute(server, owner, { name, ...overrides });
const searchRoutes = (query = {}) => viewer.api.get('/routes').query({ ...origin, ...query });

async function listNames(query = {}) {
  const { body } = await searchRoutes(query).expect(200);
  return body.items.map(route => route.name);
}

async function listIdsOfAllPages(query) {
  const ids = [];
  let cursor;
  do {
    const { body } = await searchRoutes({ ...query, cursor }).expect(200);
    ids.push(...body.items.map(route => route.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

/** An irregular loop of 2,000 points, whose shape depends on `seed`. */
function createWindingTrack(seed) {
  return [
    Array.from({ length: 2000 }, (_, index) => {
      const angle = (index / 2000) * 2 * Math.PI;
      const radius = 0.03 + 0.01 * Math.sin(angle * (9 + seed)) + 0.002 * Math.sin(index * seed);
      return {
        lat: origin.lat + radius * Math.sin(angle),
        lng: origin.lng + radius * Math.cos(angle),
      };
    }),
  ];
}

describe('distance from the origin', () => {
  it('orders routes by true distance in every direction', async () => {
    await addRoute('3 km north', startNorthKm(3));
    await addRoute('2.9 km east', startEastKm(2.9));
    await addRoute('3.1 km west', startEastKm(-3.1));
    expect(await listNames()).toEqual(['2.9 km east', '3 km north', '3.1 km west']);
  });

  it('searches 10 km by default', async () => {
    await addRoute('Inside', startEastKm(9.9));
    await addRoute('Outside', startNorthKm(10.1));
    const { body } = await searchRoutes();
    expect(body).toMatchObject({ radiusM: 10_000, items: [{ name: 'Inside' }] });
  });

  it('expands to 50 km when no route within 10 km matches', async () => {
    await addRoute('Near', { surface: 'grass' });
    await addRoute('Far', startNorthKm(49));
    await addRoute('Too far', startNorthKm(51));
    const { body } = await searchRoutes({ surface: 'paved' });
    expect(body).toMatchObject({ radiusM: 50_000, items: [{ name: 'Far' }] });
  });

  it('does not expand an explicit radius', async () => {
    await addRoute('Outside', startNorthKm(3));
    expect(await listNames({ radius: 2000 })).toEqual([]);
  });

  it.each([90, -90, Number.MIN_VALUE])('answers at latitude %d', async lat => {
    await searchRoutes({ lat }).expect(200);
  });
});

describe('pagination', () => {
  it('returns each route once when several share a start', async () => {
    const routes = await Promise.all(
      [1, 1, 1, 1, 1, 2, 2].map(km => addRoute('A', startNorthKm(km))),
    );
    const ids = await listIdsOfAllPages({ limit: 2 });
    expect(ids.toSorted()).toEqual(routes.map(route => route.id).toSorted());
  });

  it('keeps the expanded radius on later pages', async () => {
    await Promise.all([20, 30, 40].map(km => addRoute('Far', startNorthKm(km))));
    expect(await listIdsOfAllPages({ limit: 1 })).toHaveLength(3);
  });
});

describe('filters', () => {
  it.each([
    [{ difficulty: 'easy,moderate' }, { difficulty: 'hard' }],
    [{ surface: ['paved', 'gravel'] }, { surface: 'grass' }],
    [{ buggy: true }, { buggyFriendly: false }],
    [{ stepFree: true }, { stepFree: false }],
    [{ minDistanceM: 2000 }, { distanceM: 1900 }],
    [{ maxDistanceM: 2000 }, { distanceM: 2100 }],
  ])('%j excludes a route with %j', async (query, attributes) => {
    await addRoute('Match');
    await addRoute('Other', attributes);
    expect(await listNames(query)).toEqual(['Match']);
  });

  it('treats a false toggle as no filter', async () => {
    await addRoute('Match');
    expect(await listNames({ buggy: false, stepFree: false })).toEqual(['Match']);
  });

  it.each([
    [2, []],
    [3, [{ hasBuggyBadge: true }]],
  ])('applies the buggy badge rule to a route with %d tagged reviews', async (count, expected) => {
    const route = await addRoute('Tagged', { buggyFriendly: false });
    for (let index = 0; index < count; index += 1) {
      await createReview(server, await createUser(server), route, { tags: ['buggy-friendly'] });
    }
    expect((await searchRoutes({ buggy: true })).body.items).toMatchObject(expected);
  });

  it('finds a facility through map data or a review tag', async () => {
    await addRoute('Mapped', { mappedFacilities: ['cafe'] });
    await createReview(server, viewer, await addRoute('Tagged', startNorthKm(1)), {
      tags: ['café'],
    });
    await addRoute('Neither');
    expect(await listNames({ facilities: 'cafe' })).toEqual(['Mapped', 'Tagged']);
  });

  it('requires every selected facility', async () => {
    await addRoute('Both', { mappedFacilities: ['toilets', 'playground'] });
    await addRoute('One', { mappedFacilities: ['toilets'] });
    expect(await listNames({ facilities: 'toilets,playground' })).toEqual(['Both']);
  });
});

describe('search text', () => {
  it.each(['CAFE', ' café ', 'st marys', 'St. Mary’s', 'stoke on trent', 'trent loop', 'mar'])(
    'matches %j against the name and area name',
    async q => {
      await addRoute("St. Mary's Café loop", { areaName: 'Stoke-on-Trent' });
      await addRoute('Harbour path');
      expect(await listNames({ q })).toEqual(["St. Mary's Café loop"]);
    },
  );

  it.each(['%', '_', '\\'])('treats %j as text', async q => {
    await addRoute('100% flat_walk \\o/');
    await addRoute('Harbour path');
    expect(await listNames({ q })).toEqual(['100% flat_walk \\o/']);
  });
});

describe('visibility', () => {
  it('omits a hidden route', async () => {
    await hideRow(server, 'routes', (await addRoute('Hidden')).id);
    expect(await listNames()).toEqual([]);
  });

  it('omits the routes of a user who blocked the viewer', async () => {
    await addRoute('Blocked');
    await createBlock(server, owner, viewer);
    expect(await listNames()).toEqual([]);
  });
});

describe('outlines', () => {
  it('keeps the ends of each segment', async () => {
    const second = createStraightTrack(1000, { lat: origin.lat, lng: origin.lng + 0.01 });
    const route = await addRoute('Two parts', encodeTrack([...createStraightTrack(), ...second]));
    const { body } = await searchRoutes();
    const expected = decodeTrack(route).map(segment => [segment[0], segment.at(-1)]);
    expect(decodeTrack(body.items[0].outline)).toEqual(expected);
  });

  it('accepts a segment of one point', async () => {
    await addRoute('Stray fix', encodeTrack([[origin], ...createStraightTrack(), [origin]]));
    const { body } = await searchRoutes();
    expect(decodeTrack(body.items[0].outline).flat().length).toBeGreaterThanOrEqual(2);
  });

  it('fits a full page of long routes in 10 kB compressed', async () => {
    for (let seed = 1; seed <= 20; seed += 1) {
      await addRoute(`Winding route ${seed}`, encodeTrack(createWindingTrack(seed)));
    }
    const { text } = await searchRoutes();
    expect(gzipSync(text).length).toBeLessThan(10_000);
  });
});

it.each([
  { lat: 91 },
  { lng: 'west' },
  { radius: 0 },
  { surface: 'lava' },
  { minDistanceM: -1 },
  { q: 'a\0b' },
  { cursor: 'invalid' },
])('refuses %j with a message for the field', async query => {
  const { body } = await searchRoutes(query).expect(400);
  expect(Object.keys(body.fields)).toEqual(Object.keys(query));
});

describe('pins', () => {
  const area = { west: -2.7, south: 51.4, east: -2.5, north: 51.5 };
  const listPins = async (query = {}) =>
    (
      await viewer.api
        .get('/routes/pins')
        .query({ ...area, ...query })
        .expect(200)
    ).body.items;

  it('returns one pin for each match in the area', async () => {
    const route = await addRoute('Match');
    await addRoute('Filtered out', { surface: 'grass' });
    await addRoute('Out of view', startNorthKm(20));
    expect(await listPins({ surface: 'paved' })).toEqual([
      { id: route.id, ...origin, count: 1, hasBuggyBadge: true },
    ]);
  });

  it('groups a large number of routes without leaving any out', async () => {
    await Promise.all(
      Array.from({ length: 250 }, (_, index) => addRoute('Many', startNorthKm(index / 50))),
    );
    const pins = await listPins();
    expect(pins.length).toBeLessThan(20);
    expect(pins.reduce((total, pin) => total + pin.count, 0)).toBe(250);
  });

  it('omits the routes of a blocked user', async () => {
    await addRoute('Blocked');
    await createBlock(server, viewer, owner);
    expect(await listPins()).toEqual([]);
  });

  it('accepts an area of the smallest possible size', async () => {
    const size = Number.MIN_VALUE;
    expect(await listPins({ west: 0, south: 0, east: size, north: size })).toEqual([]);
  });

  it('refuses an inverted area', async () => {
    await viewer.api
      .get('/routes/pins')
      .query({ ...area, north: 51 })
      .expect(400);
  });
});
