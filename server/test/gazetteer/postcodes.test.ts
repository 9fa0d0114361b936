import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { importPostcodes } from '../../src/gazetteer/importPostcodes.js';
import { searchPlaces } from '../../src/gazetteer/searchPlaces.js';
import { measureDistanceM } from '../../src/geometry/track.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function importLines(...lines) {
  const directory = await mkdtemp(join(tmpdir(), 'pramble-postcodes-'));
  const filePath = join(directory, 'postcodes.csv');
  await writeFile(filePath, lines.join('\r\n'));
  return importPostcodes(server.database, [filePath]).finally(() =>
    rm(directory, { recursive: true }),
  );
}

const findPlace = async text => (await searchPlaces(server.database, text, null))[0];

beforeEach(() =>
  importLines(
    '"SW1A1AA",10,529090,179645',
    '"E1  1AA",10,534000,181000',
    '"E11 1AA",10,539000,187000',
  ),
);

test('converts National Grid coordinates to within 20 m', async () => {
  const place = await findPlace('sw1a1aa');
  expect(measureDistanceM(place, { lat: 51.50101, lng: -0.14159 })).toBeLessThan(20);
});

test.each([
  ['sector', 'SW1A 1ZZ'],
  ['district', 'SW1A 9ZZ'],
])('an unknown postcode falls back on its %s, labelled as approximate', async (_level, text) => {
  const { lat, lng } = await findPlace('SW1A 1AA');
  expect(await findPlace(text)).toMatchObject({ lat, lng, context: 'London (approximate)' });
});

test('district E1 does not include district E11', async () => {
  expect((await findPlace('e1')).lat).toBe((await findPlace('e1 1aa')).lat);
});

test('skips and counts postcodes without coordinates', async () => {
  const result = await importLines('"E1 1AA",10,534000,181000', '"E1 1AB",90,0,0');
  expect(result).toEqual({ importedCount: 1, unlocatedCount: 1 });
});

test('an import replaces the previous one', async () => {
  await importLines('"E1 1AA",10,534000,181000');
  expect((await findPlace('SW1A 1AA')).context).toBe('London (approximate)');
});

test('names the record that is in another layout', async () => {
  await expect(importLines('"E1 1AA",10,1,1', '"E1 1AB",10,51.5,-0.1')).rejects.toThrow('record 2');
});

test('a failed import keeps the previous postcodes', async () => {
  await importLines('not,a,postcode,file').catch(() => undefined);
  expect((await findPlace('SW1A 1AA')).context).toBe('London');
});
