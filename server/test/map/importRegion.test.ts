import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { parseImportArguments } from '../../src/map/parseImportArguments.js';
import { readOsmFeatures } from '../../src/map/readOsmFeatures.js';
import { useTestServer } from '../support/testServer.js';
import { createNode, createWay, importFeatures } from './osmFeatures.js';

const server = useTestServer();
const OLD_ROAD = createWay({ highway: 'residential', name: 'Old Road' });
const NEW_ROAD = createWay({ highway: 'residential', name: 'New Road' });

beforeEach(() => server.database.deleteFrom('mapRegions').execute());

async function listWays() {
  const { rows } = await server.pool.query(`
    SELECT name, tags, ST_AsGeoJSON(geometry)::json -> 'coordinates' AS coordinates
    FROM map_features WHERE layer = 'way' ORDER BY name`);
  return rows;
}

async function hasLayerAt(layer, lng, lat) {
  const { rowCount } = await server.pool.query(
    'SELECT FROM map_features WHERE layer = $1 AND ST_Intersects(geometry, ST_Point($2, $3, 4326))',
    [layer, lng, lat],
  );
  return rowCount > 0;
}

async function writeExport(fileName, content) {
  const directory = await mkdtemp(join(tmpdir(), 'pramble-export-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, fileName), content);
  return join(directory, fileName);
}

test('keeps the tags that route checks read, and drops the others', async () => {
  const steps = createWay({ highway: 'steps', step_count: '12', source: 'survey' });

  await importFeatures(server.database, [steps]);

  expect((await listWays())[0].tags).toEqual({ step_count: '12' });
});

test('replaces an earlier import of the same name', async () => {
  await importFeatures(server.database, [OLD_ROAD]);

  await importFeatures(server.database, [NEW_ROAD]);

  expect(await listWays()).toMatchObject([{ name: 'New Road' }]);
});

test('leaves other regions alone', async () => {
  await importFeatures(server.database, [OLD_ROAD], { name: 'other' });

  await importFeatures(server.database, [NEW_ROAD]);

  expect(await listWays()).toHaveLength(2);
});

test('keeps the previous data when the file is cut short', async () => {
  await importFeatures(server.database, [OLD_ROAD]);
  const filePath = await writeExport(
    'cut.geojsonseq',
    `\u001e${JSON.stringify(NEW_ROAD)}\n\u001e{"ty`,
  );

  await expect(importFeatures(server.database, readOsmFeatures(filePath))).rejects.toThrow(
    'Line 2',
  );

  expect(await listWays()).toMatchObject([{ name: 'Old Road' }]);
});

test('refuses a truncated gzip file', async () => {
  const content = gzipSync(`${JSON.stringify(NEW_ROAD)}\n`).subarray(0, -8);
  const filePath = await writeExport('cut.geojsonseq.gz', content);

  await expect(importFeatures(server.database, readOsmFeatures(filePath))).rejects.toThrow(
    'unexpected end of file',
  );
});

test.each([
  ['an empty export', [], { bounds: undefined }],
  ['bounds that contain no feature', [NEW_ROAD], { bounds: [51.57, -3.01, 51.59, -2.99] }],
])('keeps the previous data for %s', async (_description, features, options) => {
  await importFeatures(server.database, [OLD_ROAD]);

  await expect(importFeatures(server.database, features, options)).rejects.toThrow(
    'no map features',
  );

  expect(await listWays()).toMatchObject([{ name: 'Old Road' }]);
});

test('cuts a way off at the edge of the region', async () => {
  await importFeatures(server.database, [createWay({ highway: 'path' }, [-3, 51.58], [-2, 51.58])]);

  expect((await listWays())[0].coordinates).toEqual([
    [-3, 51.58],
    [-2.99, 51.58],
  ]);
});

test('derives a coverage that leaves out distant stray features', async () => {
  const benches = Array.from({ length: 100 }, (_, index) =>
    createNode({ amenity: 'bench' }, [
      -3 + (index % 10) / 400,
      51.58 + Math.floor(index / 10) / 400,
    ]),
  );
  const stray = createNode({ amenity: 'bench' }, [-2.5, 51.58]);

  await importFeatures(server.database, [...benches, stray], { bounds: undefined });

  expect(await hasLayerAt('land', -2.99, 51.59)).toBe(true);
  expect(await hasLayerAt('land', -2.5, 51.58)).toBe(false);
});

test.each([
  ['crosses the region', [-3.02, 51.58], [-2.98, 51.58]],
  ['ends inside the region', [-3.009, 51.58], [-2.991, 51.58]],
])('puts the sea on the right of a coastline that %s', async (_description, from, to) => {
  await importFeatures(server.database, [OLD_ROAD, createWay({ natural: 'coastline' }, from, to)]);

  expect(await hasLayerAt('water', -3, 51.575)).toBe(true);
  expect(await hasLayerAt('water', -3, 51.585)).toBe(false);
});

test('reads negative bounds from the command line', () => {
  const args = ['a.geojsonseq', '--name', 'a', '--date', '2026-01-01', '--bounds=-3.1,51,-3,52'];

  expect(parseImportArguments(args).bounds).toEqual([-3.1, 51, -3, 52]);
});

test.each([
  ['--date', '13/06/2023'],
  ['--bounds=1,2,0,3'],
  ['--bounds=a,b'],
  ['second.geojsonseq'],
])('answers %s with the usage', (...extraArguments) => {
  const args = ['a.geojsonseq', '--name', 'a', '--date', '2026-01-01', ...extraArguments];

  expect(() => parseImportArguments(args)).toThrow('Usage: map:import');
});
