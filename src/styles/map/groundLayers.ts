import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from '../palettes';
import { matchClass, ROUND_LINE, scaleByZoom } from './expressions';

const ROAD_WIDTHS = {
  service: { 14: 1, 16: 3, 18: 9 },
  minor: { 12: 0.7, 14: 2.5, 16: 7, 18: 20 },
  secondary: { 10: 0.8, 12: 1.8, 14: 4, 16: 9.5, 18: 26 },
  major: { 9: 1.2, 12: 2.8, 14: 5.5, 16: 12, 18: 30 },
};

export function getLandLayerId(source: string): string {
  return `${source}-land`;
}

/** The areas and lines of a street-level source. Its opaque land hides the sources beneath it. */
export function createGroundLayers(source: string, colors: Palette): LayerSpecification[] {
  return [
    ...createAreaLayers(source, colors),
    ...createRoadLayers(source, colors),
    ...createPathLayers(source, colors),
    {
      id: `${source}-edge`,
      type: 'line',
      source,
      'source-layer': 'edge',
      paint: {
        'line-color': colors.mapPath,
        'line-opacity': 0.5,
        'line-width': 1,
        'line-dasharray': [6, 3, 1, 3],
      },
    },
  ];
}

function createAreaLayers(source: string, colors: Palette): LayerSpecification[] {
  const createLandcoverLayer = (className: string, color: string): LayerSpecification => ({
    id: `${source}-${className}`,
    type: 'fill',
    source,
    'source-layer': 'landcover',
    filter: matchClass(className),
    paint: { 'fill-color': color },
  });
  const createWaterwayLayer = (
    classNames: string[],
    widths: Record<number, number>,
  ): LayerSpecification => ({
    id: `${source}-${classNames[0]}`,
    type: 'line',
    source,
    'source-layer': 'waterway',
    filter: matchClass(...classNames),
    layout: ROUND_LINE,
    paint: { 'line-color': colors.mapWater, 'line-width': scaleByZoom(widths) },
  });
  return [
    {
      id: getLandLayerId(source),
      type: 'fill',
      source,
      'source-layer': 'land',
      paint: { 'fill-color': colors.mapLand },
    },
    createLandcoverLayer('plaza', colors.mapPlaza),
    createLandcoverLayer('grass', colors.mapGrass),
    createLandcoverLayer('park', colors.mapPark),
    createLandcoverLayer('wood', colors.mapWood),
    createLandcoverLayer('pitch', colors.mapPitch),
    createLandcoverLayer('sand', colors.mapSand),
    createWaterwayLayer(['stream', 'ditch', 'drain'], { 13: 0.7, 18: 4 }),
    createWaterwayLayer(['river', 'canal'], { 9: 1, 13: 4, 18: 20 }),
    {
      id: `${source}-water`,
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': colors.mapWater },
    },
    {
      id: `${source}-building`,
      type: 'fill',
      source,
      'source-layer': 'building',
      paint: { 'fill-color': colors.mapBuilding, 'fill-opacity': scaleByZoom({ 14: 0.6, 15: 1 }) },
    },
    {
      id: `${source}-railway`,
      type: 'line',
      source,
      'source-layer': 'railway',
      paint: { 'line-color': colors.mapRailway, 'line-width': scaleByZoom({ 10: 0.5, 18: 2 }) },
    },
  ];
}

function createRoadLayers(source: string, colors: Palette): LayerSpecification[] {
  const roads = Object.entries(ROAD_WIDTHS).map(([className, widths]) => ({
    className,
    width: scaleByZoom(widths),
    layer: {
      type: 'line',
      source,
      'source-layer': 'way',
      filter: matchClass(className),
      layout: ROUND_LINE,
    } as const,
  }));
  const casings = roads.map(({ className, width, layer }): LayerSpecification => ({
    ...layer,
    id: `${source}-${className}-casing`,
    paint: {
      'line-color': className === 'major' ? colors.mapMajorRoadCasing : colors.mapRoadCasing,
      'line-gap-width': width,
      'line-width': scaleByZoom({ 11: 0.4, 16: 0.8 }),
    },
  }));
  const surfaces = roads.map(({ className, width, layer }): LayerSpecification => ({
    ...layer,
    id: `${source}-${className}`,
    paint: { 'line-color': colors.mapRoad, 'line-width': width },
  }));
  return [...casings, ...surfaces];
}

function createPathLayers(source: string, colors: Palette): LayerSpecification[] {
  const layer = { type: 'line', source, 'source-layer': 'way' } as const;
  return [
    {
      ...layer,
      id: `${source}-pavement`,
      filter: matchClass('pavement'),
      minzoom: 16,
      paint: {
        'line-color': colors.mapPath,
        'line-opacity': 0.4,
        'line-width': 0.8,
        'line-dasharray': [3, 2],
      },
    },
    {
      ...layer,
      id: `${source}-path`,
      filter: matchClass('path'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.mapPath,
        'line-opacity': scaleByZoom({ 13: 0.55, 15: 1 }),
        'line-width': scaleByZoom({ 13: 0.6, 15: 1, 18: 2 }),
        'line-dasharray': [3, 2],
      },
    },
    {
      ...layer,
      id: `${source}-steps`,
      filter: matchClass('steps'),
      paint: {
        'line-color': colors.mapSteps,
        'line-width': scaleByZoom({ 14: 1.5, 16: 4, 18: 9 }),
        'line-dasharray': [0.5, 0.25],
      },
    },
  ];
}
