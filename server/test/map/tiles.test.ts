import { readFile } from 'node:fs/promises';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { beforeEach, expect, test } from 'vitest';
import { DETAIL_ZOOM_RANGE } from '../../src/map/tileGrid.js';
import { useTestServer } from '../support/testServer.js';
import { createArea, createNode, createWay, importFeatures } from './osmFeatures.js';

const server = useTestServer();
const STREET_TILE = '/tiles/14/8055/5442.pbf';
const TOWN_TILE = '/tiles/10/503/340.pbf';
const ROAD = createWay({ highway: 'residential', name: 'Friars Road' });

beforeEach(() => server.database.deleteFrom('mapRegions').execute());

/** Returns the properties of each layer's features. */
async function getTileLayers(path) {
  const { body } = await server.api.get(path).responseType('blob').expect(200);
  return Object.fromEntries(
    Object.entries(new VectorTile(new Pbf(body)).layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => ({ ...layer.feature(index).properties })),
    ]),
  );
}

test('serves a named street on opaque land without an access token', async () => {
  await importFeatures(server.database, [ROAD]);

  const layers = await getTileLayers(STREET_TILE);

  expect(layers.way).toEqual([{ class: 'minor', name: 'Friars Road' }]);
  expect(layers.land).toHaveLength(1);
});

test('joins the pieces of a street', async () => {
  const continuation = createWay(ROAD.properties, [-2.999, 51.58], [-2.998, 51.581]);
  await importFeatures(server.database, [ROAD, continuation]);

  expect((await getTileLayers(STREET_TILE)).way).toHaveLength(1);
});

test('leaves buildings out of a low zoom', async () => {
  await importFeatures(server.database, [createArea({ building: 'yes' })]);

  expect(await getTileLayers(TOWN_TILE)).not.toHaveProperty('building');
});

test('leaves addresses out of tiles', async () => {
  await importFeatures(server.database, [createNode({ 'addr:housenumber': '12' })]);

  expect(await getTileLayers(STREET_TILE)).not.toHaveProperty('address');
});

test('answers 204 outside every region', async () => {
  await importFeatures(server.database, [ROAD]);

  const response = await server.api.get('/tiles/14/8186/5448.pbf');

  expect(response.status).toBe(204);
});

test('serves a repeated request from the cache', async () => {
  await importFeatures(server.database, [ROAD]);
  await getTileLayers(STREET_TILE);
  await server.database.deleteFrom('mapFeatures').execute();

  expect(await getTileLayers(STREET_TILE)).toHaveProperty('way');
});

test('serves the new data after another import', async () => {
  await importFeatures(server.database, [ROAD]);
  await getTileLayers(STREET_TILE);

  await importFeatures(server.database, [createWay({ highway: 'steps' })]);

  expect((await getTileLayers(STREET_TILE)).way).toEqual([{ class: 'steps' }]);
});

test('lets a phone keep using a tile offline', async () => {
  const response = await server.api.get(STREET_TILE);

  expect(response.headers['cache-control']).toBe('public, max-age=86400');
});

test.each(['8/0/0', '15/0/0', '14/16384/0', '14/-1/0', '14/1.5/0', 'a/b/c'])(
  'refuses tile %s',
  async tilePath => {
    const response = await server.api.get(`/tiles/${tilePath}.pbf`);

    expect(response.status).toBe(400);
  },
);

test('lists the tiles of an offline area under the address that the app uses', async () => {
  const response = await server.api.get('/tiles/style.json').query({ apiUrl: 'https://api.test' });

  expect(response.body.sources.server.tiles).toEqual(['https://api.test/tiles/{z}/{x}/{y}.pbf']);
});

test('serves the zoom levels that the app requests', async () => {
  const manifestUrl = new URL('../../../src/assets/map/manifest.json', import.meta.url);

  const manifest = JSON.parse(await readFile(manifestUrl, 'utf8'));

  expect(manifest.region).toMatchObject(DETAIL_ZOOM_RANGE);
});
