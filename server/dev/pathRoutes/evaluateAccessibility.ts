/** Usage: npm run accessibility:evaluate -- [--seed N] [--count N] REGION.geojsonseq… */
import { parseArgs } from 'node:util';
import { randomLcg } from 'd3-random';
import { analyzeRouteAccessibility } from '../../src/accessibility/analyzeRouteAccessibility.js';
import type {
  DirectedEdge,
  MapFeature,
  PathEdge,
  PathNode,
} from '../../src/accessibility/pathGraph.js';
import type { Coordinate } from '../../src/geometry/track.js';
import { measurePlaneM, sampleLine } from '../../src/accessibility/plane.js';
import {
  generatePath,
  listEdgeObstacles,
  listPathNodes,
  measurePathM,
  pickRandomItem,
} from './generatePath.js';
import { readPathNetwork, type PathNetwork } from './pathNetwork.js';
import { simulateRecording } from './simulateRecording.js';

const NEAR_MISS_DISTANCE_M = 15;
const MIN_ROUTE_LENGTH_M = 800;
const GROUPS = ['crossing', 'clear', 'nearMiss'] as const;
type Group = (typeof GROUPS)[number];

const { values: options, positionals: filePaths } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: '1' },
    count: { type: 'string', default: '100' },
    sigma: { type: 'string', default: '5' },
    correlation: { type: 'string', default: '30' },
  },
});
const random = randomLcg(Number(options.seed));
const noise = { sigmaM: Number(options.sigma), correlationSeconds: Number(options.correlation) };

const isStepsOrStile = (kind: string) => kind === 'steps' || kind === 'stile';
const hasObstacle = (edge: PathEdge) => listEdgeObstacles(edge).length > 0;

function passesNearObstacle({ graph }: PathNetwork, path: DirectedEdge[]): boolean {
  return sampleLine(listPathNodes(path), 2).some(sample =>
    graph
      .findEdgesNear(sample, NEAR_MISS_DISTANCE_M)
      .flatMap(({ way, start, end }) => [start, end].filter(node => way.obstacle ?? node.obstacle))
      .some(node => measurePlaneM(sample, node) <= NEAR_MISS_DISTANCE_M),
  );
}

/** Ground truth comes from the ways and nodes of the generated path, never from the matcher. */
function belongsToGroup(network: PathNetwork, path: DirectedEdge[], group: Group): boolean {
  if (measurePathM(path) < MIN_ROUTE_LENGTH_M) return false;
  const kinds = path.flatMap(({ edge }) => listEdgeObstacles(edge));
  if (group !== 'crossing') {
    return kinds.length === 0 && (group === 'clear' || passesNearObstacle(network, path));
  }
  // A path that only starts, ends or turns round at a stile does not cross it.
  return path.some(({ edge, from }, index) => {
    const isPassingThrough = index > 0 && path[index - 1]?.edge !== edge;
    return edge.way.obstacle === 'steps' || (isPassingThrough && from.obstacle === 'stile');
  });
}

function generateGroupPath(network: PathNetwork, starts: PathNode[], group: Group): DirectedEdge[] {
  for (;;) {
    const start = pickRandomItem(starts, random);
    if (!start) throw new Error(`The region has no start node for group "${group}"`);
    const minLengthM = MIN_ROUTE_LENGTH_M + random() * 2200;
    const path = generatePath(start, {
      minLengthM,
      random,
      isAvoidingObstacles: group !== 'crossing',
    });
    if (belongsToGroup(network, path, group)) return path;
  }
}

function isFlagged({ features, projection }: PathNetwork, path: DirectedEdge[], group: Group) {
  const points = simulateRecording(listPathNodes(path), noise, random).map(projection.toCoordinate);
  const { obstacles } = analyzeRouteAccessibility([points], {
    features: filterNear(features, points),
    isInsideRegion: () => true,
  });
  return obstacles.some(({ kind }) => group !== 'crossing' || isStepsOrStile(kind));
}

/** Keeps the features whose bounding boxes overlap the track's, widened by about 100 m. */
function filterNear(features: MapFeature[], points: Coordinate[]): MapFeature[] {
  const marginDegrees = 0.0015;
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const ranges = [lngs, lats].map(values => ({
    min: Math.min(...values) - marginDegrees,
    max: Math.max(...values) + marginDegrees,
  }));
  return features.filter(({ geometry }) => {
    const positions = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
    return ranges.every(
      ({ min, max }, axis) =>
        positions.some(position => Number(position[axis]) >= min) &&
        positions.some(position => Number(position[axis]) <= max),
    );
  });
}

for (const filePath of filePaths) {
  const network = await readPathNetwork(filePath);
  const { nodes } = network.graph;
  const nodesNearObstacles = nodes.filter(node =>
    network.graph.findEdgesNear(node, 300).some(hasObstacle),
  );
  for (const group of GROUPS) {
    const routeCount = Number(options.count);
    const starts = group === 'clear' ? nodes : nodesNearObstacles;
    const paths = Array.from({ length: routeCount }, () =>
      generateGroupPath(network, starts, group),
    );
    const flaggedCount = paths.filter(path => isFlagged(network, path, group)).length;
    console.log(JSON.stringify({ filePath, group, routeCount, flaggedCount }));
  }
}
