import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { palettes } from '../palettes';
import { createBasemapStyle } from './basemapStyle';
import { MAP_FONT } from './mapAssets';
import * as overlays from './overlayLayers';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/map');

function createStyle(options = {}) {
  return createBasemapStyle({
    colors: palettes.light,
    assetUrl: 'asset://map',
    apiUrl: 'https://api.test',
    hasLabels: true,
    ...options,
  });
}

test.each(['light', 'dark'])('the %s style is valid', colorScheme => {
  expect(validateStyleMin(createStyle({ colors: palettes[colorScheme] }))).toEqual([]);
});

test.each(Object.keys(overlays).filter(name => name.startsWith('create')))(
  '%s returns valid layers',
  name => {
    const sources = { overlay: { type: 'geojson', data: 'asset://data' } };
    const layers = overlays[name]('overlay', palettes.light);

    expect(validateStyleMin({ ...createStyle(), sources, layers })).toEqual([]);
  },
);

test('refers only to the bundle and the API', () => {
  const origins = JSON.stringify(createStyle()).match(/\w+:\/\/[^/]+/g);

  expect(new Set(origins)).toEqual(new Set(['asset://map', 'https://api.test']));
});

test('draws the bundled region over the server, and the server over the overview', () => {
  const { layers } = createStyle({ hasLabels: false });

  const sources = new Set(layers.flatMap(layer => layer.source ?? []));

  expect([...sources]).toEqual(['overview', 'server', 'region']);
});

test('bundles all 256 glyph ranges', () => {
  expect(readdirSync(path.join(ASSET_DIRECTORY, 'glyphs', MAP_FONT))).toHaveLength(256);
});

test.each(['icons.json', 'icons.png', 'icons@2x.json', 'icons@2x.png'])('bundles %s', name => {
  expect(existsSync(path.join(ASSET_DIRECTORY, 'sprites', name))).toBe(true);
});
