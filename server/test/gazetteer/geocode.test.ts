import { beforeAll, describe, expect, test } from 'vitest';
import { POST_TOWNS_BY_AREA } from '../../src/gazetteer/postTowns.js';
import { createUser, origin } from '../support/factories.js';
import { buildNode, buildWay, importTestRegion, toCoordinate } from '../support/mapFeatures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let user;

const street = { highway: 'residential', name: 'Stow Hill Road' };
const address = { 'addr:street': street.name, 'addr:housenumber': '12', 'addr:postcode': 'bs14xe' };

beforeAll(async () => {
  user = await createUser(server);
  await importTestRegion(server, [
    buildNode({ place: 'city', name: 'Bristol' }, [100, 500]),
    buildNode({ place: 'suburb', name: 'Töölö', alt_name: 'Harbourside' }, [0, -1000]),
    buildNode({ place: 'hamlet', name: 'Two Cottages' }, [0, -1200]),
    buildNode({ leisure: 'park', name: 'Belle Vue Park' }, [500, -1000]),
    buildWay(street, [0, -1100], [100, -1100]),
    buildWay(street, [100, -1100], [200, -1100]),
    buildNode(address, [20, -1090]),
  ]);
});

async function searchPlaces(q, near = {}) {
  return (
    await user.api
      .get('/geocode')
      .query({ q, ...near })
      .expect(200)
  ).body.items;
}

async function listLabels(q, near) {
  return (await searchPlaces(q, near)).map(({ label }) => label);
}

describe('bundled towns', () => {
  test.each([
    ['st albans', 'St Albans, Hertfordshire'],
    ['St. Albans', 'St Albans, Hertfordshire'],
    ['saint albans', 'St Albans, Hertfordshire'],
    ['stoke on trent', 'Stoke-on-Trent, England'],
    ['Caerdydd', 'Cardiff, Wales'],
    ['  KINGS LYNN ', "King's Lynn, Norfolk"],
    ['edinb', 'Edinburgh, Scotland'],
    ['manchetser', 'Manchester, England'],
    ['London, UK', 'London, Greater London'],
    ['newport isle of wight', 'Newport, Isle of Wight'],
    ['Newport, Essex', 'Newport, Essex'],
    ['1 Unmapped Street, Truro', 'Truro, Cornwall'],
  ])('"%s" finds %s first', async (q, expectedLabel) => {
    expect((await listLabels(q))[0]).toBe(expectedLabel);
  });

  test('ranks namesakes by population without a position', async () => {
    expect((await listLabels('newport')).slice(0, 2)).toEqual([
      'Newport, Wales',
      'Newport, Isle of Wight',
    ]);
  });

  test('ranks a nearby namesake above a larger one', async () => {
    const [label] = await listLabels('newport', { lat: 50.72, lng: -1.2 });
    expect(label).toBe('Newport, Isle of Wight');
  });
});

describe('imported regions', () => {
  test.each([
    ['toolo', 'Töölö, Bristol'],
    ['harbourside', 'Töölö, Bristol'],
    ['bellevue', 'Belle Vue Park, Töölö, Bristol'],
    ['belle vue prak', 'Belle Vue Park, Töölö, Bristol'],
    ['stow hill rd bristol', 'Stow Hill Road, Töölö, Bristol'],
    ['12, Stow Hill Road', '12 Stow Hill Road, Töölö, Bristol'],
    ['stow hill road 12', '12 Stow Hill Road, Töölö, Bristol'],
    ['Flat 2, 12 Stow Hill Road, Bristol BS1 4XE', '12 Stow Hill Road, Töölö, Bristol'],
    ['13 stow hill road', 'Stow Hill Road, Töölö, Bristol'],
    ['bs1 4xe', 'BS1 4XE, Bristol'],
  ])('"%s" finds %s first', async (q, expectedLabel) => {
    expect((await listLabels(q, origin))[0]).toBe(expectedLabel);
  });

  test('lists a street of several ways once', async () => {
    expect(await searchPlaces('stow hill road')).toHaveLength(1);
  });

  test('lists a town that is both bundled and imported once', async () => {
    const places = await searchPlaces('bristol');
    expect(places.filter(({ name }) => name === 'Bristol')).toHaveLength(1);
  });
});

describe('without Code-Point', () => {
  test.each([
    ['sw1a1aa', 'SW1A 1AA, London (approximate)'],
    [' LS6 ', 'LS6, Leeds (approximate)'],
    ['bt1 1aa', 'BT1 1AA, Belfast (approximate)'],
  ])('"%s" falls back on its post town', async (q, expectedLabel) => {
    expect(await listLabels(q)).toEqual([expectedLabel]);
  });

  test('every postcode area resolves', async () => {
    for (const area of Object.keys(POST_TOWNS_BY_AREA)) {
      expect(await searchPlaces(`${area}1 1AA`), area).toHaveLength(1);
    }
  });
});

describe('input', () => {
  test.each(['', ' , ', '%_\\', "'; --", '👶', '𠀀𠀁𠀂', 'constructor x', '12', 'qqqqzzzz'])(
    '"%s" finds nothing',
    async q => {
      expect(await searchPlaces(q)).toEqual([]);
    },
  );

  test('refuses text above the length limit', async () => {
    await user.api
      .get('/geocode')
      .query({ q: 'a'.repeat(101) })
      .expect(400);
  });
});

describe('reverse lookup', () => {
  const reverseGeocode = async point =>
    (await user.api.get('/geocode/reverse').query(point).expect(200)).body;

  test('names the street and the suburb, never a hamlet', async () => {
    expect(await reverseGeocode(toCoordinate([10, -1130]))).toEqual({
      areaName: 'Töölö',
      label: 'Stow Hill Road, Töölö',
    });
  });

  test('names the park away from any street', async () => {
    expect((await reverseGeocode(toCoordinate([550, -950]))).label).toBe('Belle Vue Park, Töölö');
  });

  test('names a bundled town outside the imported regions', async () => {
    expect((await reverseGeocode({ lat: 51.751, lng: -0.334 })).areaName).toBe('St Albans');
  });

  test.each([
    [48, -20],
    [90, 0],
    [-90, 180],
    [0, -180],
  ])('names nothing at %d, %d', async (lat, lng) => {
    expect(await reverseGeocode({ lat, lng })).toEqual({ areaName: null, label: null });
  });
});
