import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from '../palettes';
import { matchClass, scaleByZoom } from './expressions';
import { MAP_FONT, type MapIconName } from './mapAssets';

/** Below this zoom, the overview names every settlement. */
export const DETAIL_LABEL_MIN_ZOOM = 11;

interface FacilityStyle {
  className: string;
  icon: MapIconName;
  minzoom: number;
  size: number;
}

// A later entry wins a collision. Street names rank between the two lists.
const MINOR_FACILITIES: FacilityStyle[] = [
  { className: 'bench', icon: 'bench-back', minzoom: 16, size: 0.55 },
  { className: 'picnic', icon: 'table-picnic', minzoom: 16.5, size: 0.6 },
  { className: 'drinking_water', icon: 'cup-water', minzoom: 16.5, size: 0.6 },
  { className: 'parking', icon: 'parking', minzoom: 15.5, size: 0.6 },
  { className: 'cafe', icon: 'coffee', minzoom: 15.5, size: 0.62 },
];
const MAJOR_FACILITIES: FacilityStyle[] = [
  { className: 'toilets', icon: 'human-male-female', minzoom: 15, size: 0.7 },
  { className: 'playground', icon: 'slide', minzoom: 14, size: 0.72 },
];

// Tiles at the maximum zoom also hold the labels of the overzoomed levels.
const IS_VISIBLE_AT_ZOOM: ExpressionSpecification = ['<=', ['get', 'minZoom'], ['zoom']];

const NAME_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'name'],
  'text-font': [MAP_FONT],
  'text-max-width': 7,
};

function createTextPaint(color: string, colors: Palette): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': colors.mapLand, 'text-halo-width': 1.2 };
}

/** Names of settlements. The overview and the street-level sources share this layer. */
export function createPlaceLayer(source: string, colors: Palette): LayerSpecification {
  return {
    id: `${source}-place-label`,
    type: 'symbol',
    source,
    'source-layer': 'place',
    maxzoom: 15.5,
    filter: IS_VISIBLE_AT_ZOOM,
    layout: {
      ...NAME_LAYOUT,
      'text-size': ['match', ['get', 'class'], 'city', 16, 'town', 14, 12.5],
      'text-padding': 10,
      'symbol-sort-key': ['get', 'minZoom'],
    },
    paint: createTextPaint(colors.mapPlaceLabel, colors),
  };
}

export function createLabelLayers(source: string, colors: Palette): LayerSpecification[] {
  const createLineLabelLayer = (sourceLayer: string, color: string): SymbolLayerSpecification => ({
    id: `${source}-${sourceLayer}-label`,
    type: 'symbol',
    source,
    'source-layer': sourceLayer,
    minzoom: 12.5,
    layout: {
      ...NAME_LAYOUT,
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-max-angle': 30,
      'text-padding': 6,
      'text-size': scaleByZoom({ 13: 10, 17: 12.5 }),
    },
    paint: createTextPaint(color, colors),
  });
  const createFacilityLayer = ({
    className,
    icon,
    minzoom,
    size,
  }: FacilityStyle): LayerSpecification => ({
    id: `${source}-${className}-icon`,
    type: 'symbol',
    source,
    'source-layer': 'facility',
    minzoom,
    filter: matchClass(className),
    layout: { 'icon-image': icon, 'icon-size': size, 'icon-padding': 8 },
    paint: { 'icon-color': colors.mapFacility },
  });
  return [
    createLineLabelLayer('waterway', colors.mapWaterLabel),
    ...MINOR_FACILITIES.map(createFacilityLayer),
    {
      ...createLineLabelLayer('way', colors.mapLabel),
      filter: ['any', matchClass('major', 'secondary'), ['>=', ['zoom'], 14]],
    },
    ...MAJOR_FACILITIES.map(createFacilityLayer),
    {
      id: `${source}-park-label`,
      type: 'symbol',
      source,
      'source-layer': 'park',
      filter: IS_VISIBLE_AT_ZOOM,
      layout: {
        ...NAME_LAYOUT,
        'text-size': scaleByZoom({ 13: 11, 17: 13.5 }),
        'text-padding': 4,
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: { ...createTextPaint(colors.mapParkLabel, colors), 'text-halo-color': colors.mapPark },
    },
    { ...createPlaceLayer(source, colors), minzoom: DETAIL_LABEL_MIN_ZOOM },
  ];
}
