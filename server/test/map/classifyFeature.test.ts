import { expect, test } from 'vitest';
import { classifyFeature } from '../../src/map/classifyFeature.js';
import { createArea, createNode, createWay } from './osmFeatures.js';

const listKinds = feature => classifyFeature(feature).map(({ layer, kind }) => `${layer}/${kind}`);

test.each([
  ['steps', createWay({ highway: 'steps' }), ['way/steps']],
  ['a stile', createNode({ barrier: 'stile' }), ['barrier/stile']],
  ['a ford', createNode({ ford: 'yes' }), ['barrier/ford']],
  ['ford=no', createNode({ ford: 'no' }), []],
  ['a suburb', createNode({ place: 'suburb', name: 'Gaer' }), ['place/suburb']],
  ['an unnamed park', createArea({ leisure: 'park' }), ['landcover/park']],
  ['a named park', createArea({ leisure: 'park', name: 'A' }), ['landcover/park', 'park/park']],
  ['the line that outlines a playground', createWay({ leisure: 'playground' }), []],
  ['a culverted stream', createWay({ waterway: 'stream', tunnel: 'culvert' }), []],
  ['a tag that names an object property', createWay({ waterway: 'constructor' }), []],
  [
    'a café in its own building',
    createArea({ building: 'yes', amenity: 'cafe', 'addr:housenumber': '1' }),
    ['building/building', 'facility/cafe', 'address/address'],
  ],
])('classifies %s', (_description, feature, expectedKinds) => {
  expect(listKinds(feature)).toEqual(expectedKinds);
});

test('stores an indoor way for route checks without drawing it', () => {
  const [way] = classifyFeature(createWay({ highway: 'steps', indoor: 'yes' }));

  expect(way).toMatchObject({ kind: 'steps', minZoom: null });
});

test('draws a pavement more faintly than a footpath', () => {
  const [way] = classifyFeature(createWay({ highway: 'footway', footway: 'sidewalk' }));

  expect(way.styleClass).toBe('pavement');
});

test('does not draw private toilets', () => {
  const [facility] = classifyFeature(createNode({ amenity: 'toilets', access: 'private' }));

  expect(facility.minZoom).toBeNull();
});

test('draws a large wood from a lower zoom than a small one', () => {
  const [large] = classifyFeature(createArea({ natural: 'wood' }, [-3.1, 51.5, -3, 51.6]));
  const [small] = classifyFeature(createArea({ natural: 'wood' }, [-3.0002, 51.5, -3, 51.5002]));

  expect(large.minZoom).toBeLessThan(small.minZoom);
});
