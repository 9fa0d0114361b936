import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Interpolates between values keyed by integer zoom level. */
export function scaleByZoom(valuesByZoom: Record<number, number>): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

export function matchClass(...classNames: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classNames, true, false];
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
