import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from '../palettes';
import { ROUND_LINE } from './expressions';
import { MAP_FONT } from './mapAssets';

export type LayerFactory = (source: string, colors: Palette) => LayerSpecification[];

const TRACK_WIDTH = 4;
const TRACK_CASING_WIDTH = 7;

const IS_GROUP: ExpressionSpecification = ['>', ['get', 'count'], 1];

function createCircleLayer(
  source: string,
  name: string,
  paint: CircleLayerSpecification['paint'],
): CircleLayerSpecification {
  return { id: `${source}-${name}`, type: 'circle', source, paint };
}

export const createTrackLayers: LayerFactory = (source, colors) => [
  {
    id: `${source}-casing`,
    type: 'line',
    source,
    // A round cap would cut a notch where a live trail's tail joins its history.
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.mapCasing, 'line-width': TRACK_CASING_WIDTH },
  },
  {
    id: `${source}-line`,
    type: 'line',
    source,
    layout: ROUND_LINE,
    paint: { 'line-color': colors.accent, 'line-width': TRACK_WIDTH },
  },
];

export const createGuideLayers: LayerFactory = (source, colors) => [
  {
    id: `${source}-line`,
    type: 'line',
    source,
    layout: ROUND_LINE,
    paint: { 'line-color': colors.mapGuide, 'line-opacity': 0.7, 'line-width': 6 },
  },
];

export const createStartLayers: LayerFactory = (source, colors) => [
  createCircleLayer(source, 'casing', { 'circle-radius': 10.5, 'circle-color': colors.mapCasing }),
  createCircleLayer(source, 'dot', {
    'circle-radius': 6,
    'circle-color': colors.mapStart,
    'circle-stroke-width': 3,
    'circle-stroke-color': colors.accent,
  }),
];

export const createPositionLayers: LayerFactory = (source, colors) => [
  createCircleLayer(source, 'halo', {
    'circle-radius': 22,
    'circle-color': colors.mapPosition,
    'circle-opacity': 0.2,
  }),
  createCircleLayer(source, 'dot', {
    'circle-radius': 6.5,
    'circle-color': colors.mapPosition,
    'circle-stroke-width': 3,
    'circle-stroke-color': colors.mapPositionRim,
  }),
];

export function getPinLayerId(source: string): string {
  return `${source}-disc`;
}

/** Discs that show a feature's `icon` in its `tone`, or its `count` when that exceeds 1. */
export function createPinLayers(
  source: string,
  colors: Palette,
  radius = 16,
): LayerSpecification[] {
  const tone: ExpressionSpecification = ['coalesce', ['get', 'tone'], 'accent'];
  const matchTone = (tones: [string, string, string, string]): ExpressionSpecification => [
    'match',
    tone,
    'selected',
    tones[0],
    'warning',
    tones[1],
    'danger',
    tones[2],
    tones[3],
  ];
  return [
    createCircleLayer(source, 'shadow', {
      'circle-radius': radius + 8,
      'circle-color': colors.shadow,
      'circle-blur': 0.6,
      'circle-translate': [0, 2],
    }),
    createCircleLayer(source, 'disc', {
      'circle-radius': radius,
      'circle-color': matchTone([
        colors.mapSelection,
        colors.warning,
        colors.danger,
        colors.accent,
      ]),
      'circle-stroke-width': 2.5,
      'circle-stroke-color': colors.mapCasing,
    }),
    {
      id: `${source}-icon`,
      type: 'symbol',
      source,
      filter: ['!', IS_GROUP],
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': radius / 20,
        'icon-allow-overlap': true,
      },
      paint: {
        'icon-color': matchTone([
          colors.onPrimary,
          colors.warningSurface,
          colors.onDanger,
          colors.onAccent,
        ]),
      },
    },
    {
      id: `${source}-count`,
      type: 'symbol',
      source,
      filter: IS_GROUP,
      layout: {
        'text-field': ['case', ['>', ['get', 'count'], 99], '99+', ['to-string', ['get', 'count']]],
        'text-font': ['literal', [MAP_FONT]],
        'text-size': 14,
        'text-allow-overlap': true,
      },
      // The bundle has one font weight; a halo in the text's colour emboldens it.
      paint: {
        'text-color': colors.onAccent,
        'text-halo-color': colors.onAccent,
        'text-halo-width': 0.3,
      },
    },
  ];
}

export const createMarkerLayers: LayerFactory = (source, colors) =>
  createPinLayers(source, colors, 11);

export const createSelectedPinLayers: LayerFactory = (source, colors) =>
  createPinLayers(source, colors, 21);
