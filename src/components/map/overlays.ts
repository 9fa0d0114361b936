import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useStableValue } from '../../hooks/useStableValue';
import type { FeatureProperties, MapOverlay } from '../../services/map';
import type { LayerFactory } from '../../styles/map/overlayLayers';
import { useTheme } from '../../styles/theme';
import type { Coordinate, Track } from '../../utils/geometry';

export type MapPoint = Coordinate & { properties?: FeatureProperties };

function createLineCollection(track: Track): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: track
      .filter(segment => segment.length > 1)
      .map(segment => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates: segment.map(({ lat, lng }) => [lng, lat]) },
      })),
  };
}

export function createPointCollection(points: MapPoint[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: points.map(({ lat, lng, properties = {} }) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

/** Keeps the overlay's identity until its data or the colour scheme changes. */
export function useOverlay(
  id: string,
  data: FeatureCollection,
  createLayers: LayerFactory,
  isClustered = false,
): MapOverlay {
  const { colors } = useTheme();
  const layers = useMemo(() => createLayers(id, colors), [createLayers, id, colors]);
  return useMemo(() => ({ id, data, layers, isClustered }), [id, data, layers, isClustered]);
}

export function useLineOverlay(id: string, track: Track, createLayers: LayerFactory): MapOverlay {
  const data = useMemo(() => createLineCollection(track), [track]);
  return useOverlay(id, data, createLayers);
}

/** Compares `points` by value, so it suits a short list that the caller builds on each render. */
export function usePointOverlay(
  id: string,
  points: MapPoint[],
  createLayers: LayerFactory,
): MapOverlay {
  const data = useStableValue(createPointCollection(points));
  return useOverlay(id, data, createLayers);
}
