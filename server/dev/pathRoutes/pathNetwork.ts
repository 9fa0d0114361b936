import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Feature, Geometry } from 'geojson';
import { isWalkable, type MapTags } from '../../src/accessibility/mapTags.js';
import {
  buildPathGraph,
  type MapFeature,
  type PathGraph,
} from '../../src/accessibility/pathGraph.js';
import { createProjection, type Projection } from '../../src/accessibility/plane.js';

export interface PathNetwork {
  features: MapFeature[];
  graph: PathGraph;
  projection: Projection;
}

/** Reads the ways and points of an `osmium export -f geojsonseq` file, which may be gzipped. */
export function readPathNetwork(filePath: string): PathNetwork {
  const bytes = readFileSync(filePath);
  const features = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes)
    .toString()
    .split('\n')
    .filter(line => line !== '')
    .map(line => JSON.parse(line.slice(line.indexOf('{'))) as Feature<Geometry, MapTags>)
    .flatMap<MapFeature>(({ geometry, properties: tags }) =>
      geometry.type === 'Point' || (geometry.type === 'LineString' && isWalkable(tags))
        ? { geometry, tags }
        : [],
    );
  const [lng = 0, lat = 0] = features[0]?.geometry.coordinates.flat() ?? [];
  const projection = createProjection({ lat, lng });
  return { features, projection, graph: buildPathGraph(features, projection) };
}
