import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Phone } from './phone';

/** Returns the names that the visible map has drawn as labels from `source`. */
export function listMapLabels({ page }: Phone, source: 'overview' | 'server' | 'region') {
  return page
    .getByTestId('map')
    .filter({ visible: true })
    .evaluate(
      (container: HTMLElement & { map: MapLibreMap }, sourceId) =>
        container.map
          .queryRenderedFeatures()
          .filter(feature => feature.source === sourceId && feature.layer.type === 'symbol')
          .map(feature => feature.properties.name),
      source,
    );
}
