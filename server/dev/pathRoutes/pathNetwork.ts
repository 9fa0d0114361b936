import {
  ANALYZED_LAYERS,
  buildPathGraph,
  type MapFeature,
  type PathGraph,
} from '../../src/accessibility/pathGraph.js';
import { createProjection, type Projection } from '../../src/accessibility/plane.js';
import { classifyFeature } from '../../src/map/classifyFeature.js';
import { readOsmFeatures } from '../../src/map/readOsmFeatures.js';

export interface PathNetwork {
  features: MapFeature[];
  graph: PathGraph;
  projection: Projection;
}

/** Reads the ways and points of a file that `npm run map:import` accepts. Areas are left out. */
export async function readPathNetwork(filePath: string): Promise<PathNetwork> {
  const features: MapFeature[] = [];
  for await (const feature of readOsmFeatures(filePath)) {
    const { geometry, properties: tags } = feature;
    if (geometry.type === 'MultiPolygon') continue;
    for (const { layer, kind } of classifyFeature(feature)) {
      if (ANALYZED_LAYERS.includes(layer)) {
        features.push({ layer, kind, name: tags.name ?? null, tags, geometry });
      }
    }
  }
  const [lng = 0, lat = 0] = features[0]?.geometry.coordinates.flat() ?? [];
  const projection = createProjection({ lat, lng });
  return { features, projection, graph: buildPathGraph(features, projection) };
}
