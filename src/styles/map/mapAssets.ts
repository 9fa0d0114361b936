import manifest from '../../assets/map/manifest.json';
import type sprites from '../../assets/map/sprites/icons.json';
import type { Bounds } from '../../utils/geometry';

/** The Material Design Icons that `tiles:bundle` puts in the sprite sheet. */
export type MapIconName = keyof typeof sprites;

export const OVERVIEW_TILES = manifest.overview;
export const REGION_TILES = { ...manifest.region, bounds: manifest.region.bounds as Bounds };

export const MAP_FONT = 'NotoSans';
