import type { Map as MapLibreMap } from 'maplibre-gl';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expandBounds } from '../../src/utils/bounds';
import { getTrackBounds, type Coordinate } from '../../src/utils/geometry';
import type { Backend } from './backend';
import { expect, test } from './fixtures';
import type { Phone } from './phone';

/** Returns the names of the features from `source` that the visible map has drawn as `layerType`. */
export function listDrawnNames(
  { page }: Phone,
  source: 'overview' | 'server' | 'region',
  layerType: 'symbol' | 'line',
) {
  return page
    .getByTestId('map')
    .filter({ visible: true })
    .evaluate(
      (container: HTMLElement & { map: MapLibreMap }, [sourceId, type]) =>
        container.map
          .queryRenderedFeatures()
          .filter(feature => feature.source === sourceId && feature.layer.type === type)
          .map(feature => feature.properties.name),
      [source, layerType],
    );
}

/** Runs map:import on the backend's database, for a region that has one street. */
export async function importStreet(backend: Backend, name: string, points: Coordinate[]) {
  const geometry = { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) };
  const filePath = test.info().outputPath('street.geojsonseq');
  await writeFile(filePath, JSON.stringify({ geometry, properties: { highway: 'primary', name } }));
  const bounds = expandBounds(getTrackBounds([points])!, 1000);
  const options = ['--name', name, '--date', '2026-01-01', `--bounds=${bounds}`];
  await promisify(execFile)('npm', ['run', 'map:import', '--', filePath, ...options], {
    env: { ...process.env, DATABASE_URL: backend.databaseUrl },
  });
}

/** Waits until the preview has downloaded an offline area. */
export async function waitForOfflineTiles({ page }: Phone) {
  const countTiles = async () => {
    const [cacheName] = await caches.keys();
    return cacheName ? (await (await caches.open(cacheName)).keys()).length : 0;
  };
  await expect.poll(() => page.evaluate(countTiles)).toBeGreaterThan(0);
}
