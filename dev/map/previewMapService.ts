import { Map as MapLibreMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import pLimit from 'p-limit';
import type { MapService, SnapshotRequest } from '../../src/services/map';
import { offlineAreas, routeTileRequest } from './offlineTiles';
import { PreviewMapRenderer } from './PreviewMapRenderer';

setWorkerUrl(workerUrl);

// Each WebGL context compiles its own shaders, so all snapshots take turns on one hidden map.
const runSerially = pLimit(1);
let snapshotMap: MapLibreMap | undefined;

function createSnapshotMap(): MapLibreMap {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  return new MapLibreMap({
    container,
    interactive: false,
    attributionControl: false,
    trackResize: false,
    fadeDuration: 0,
    canvasContextAttributes: { preserveDrawingBuffer: true },
    transformRequest: routeTileRequest,
  });
}

async function renderSnapshot(request: SnapshotRequest): Promise<string> {
  const { mapStyle, center, zoom, width, height } = request;
  const map = (snapshotMap ??= createSnapshotMap());
  Object.assign(map.getContainer().style, { width: `${width}px`, height: `${height}px` });
  const errors: unknown[] = [];
  const subscription = map.on('error', event => errors.push(event.error));
  map.resize().jumpTo({ center, zoom });
  map.setStyle({ ...mapStyle, transition: { duration: 0 } } as StyleSpecification);
  map.triggerRepaint();
  await map.once('idle');
  subscription.unsubscribe();
  if (errors.length > 0) {
    throw new AggregateError(errors, 'A snapshot tile failed to load');
  }
  return map.getCanvas().toDataURL();
}

export const previewMapService: MapService = {
  assetUrl: `${window.location.origin}/map`,
  Renderer: PreviewMapRenderer,
  createSnapshot: request => runSerially(renderSnapshot, request),
  ...offlineAreas,
};
