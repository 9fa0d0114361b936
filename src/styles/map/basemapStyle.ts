import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from '../palettes';
import { scaleByZoom } from './expressions';
import { createGroundLayers, getLandLayerId } from './groundLayers';
import { createLabelLayers, createPlaceLayer, DETAIL_LABEL_MIN_ZOOM } from './labelLayers';
import { OVERVIEW_TILES, REGION_TILES } from './mapAssets';

const TILE_PATH = '{z}/{x}/{y}.pbf';

/** These layers draw something exactly where street-level data is available. */
export const DETAIL_LAND_LAYER_IDS = ['server', 'region'].map(getLandLayerId);

interface BasemapOptions {
  colors: Palette;
  assetUrl: string;
  /** Null restricts the style to the bundled tiles. */
  apiUrl: string | null;
  hasLabels: boolean;
}

/**
 * A missing tile renders blank, so three sources are stacked: the bundled overview, the server's
 * regions and the bundled region.
 */
export function createBasemapStyle(options: BasemapOptions): StyleSpecification {
  const { colors, assetUrl, apiUrl, hasLabels } = options;
  const { minzoom, maxzoom } = REGION_TILES;
  const detailSources: Record<string, SourceSpecification> = {
    ...(apiUrl !== null && {
      server: { type: 'vector', tiles: [`${apiUrl}/tiles/${TILE_PATH}`], minzoom, maxzoom },
    }),
    region: { type: 'vector', tiles: [`${assetUrl}/region/${TILE_PATH}`], ...REGION_TILES },
  };
  const overviewLabels = createPlaceLayer('overview', colors);
  return {
    version: 8,
    glyphs: `${assetUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetUrl}/sprites/icons`,
    sources: {
      overview: { type: 'vector', tiles: [`${assetUrl}/overview/${TILE_PATH}`], ...OVERVIEW_TILES },
      ...detailSources,
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': colors.mapOverviewLand },
      },
      {
        id: 'overview-water',
        type: 'fill',
        source: 'overview',
        'source-layer': 'water',
        // The coastline is accurate to about 100 m, which at street level could put a walk at sea.
        paint: {
          'fill-color': colors.mapWater,
          'fill-opacity': scaleByZoom({ 11: 1, 13: 0.4, 14: 0 }),
        },
      },
      ...(hasLabels ? [{ ...overviewLabels, minzoom: DETAIL_LABEL_MIN_ZOOM }] : []),
      ...Object.keys(detailSources).flatMap(source => [
        ...createGroundLayers(source, colors),
        ...(hasLabels ? createLabelLayers(source, colors) : []),
      ]),
      // At low zooms a name is wider than its town, and a region's land would cover part of it.
      ...(hasLabels
        ? [{ ...overviewLabels, id: 'overview-top-label', maxzoom: DETAIL_LABEL_MIN_ZOOM }]
        : []),
    ],
  };
}
