import { classifySurface } from '../../src/accessibility/mapTags.js';
import {
  findShortestPaths,
  tracePath,
  type DirectedEdge,
  type PathEdge,
  type PathNode,
} from '../../src/accessibility/pathGraph.js';
import { measurePlaneM, type PlanePoint } from '../../src/accessibility/plane.js';
import { listEdgeObstacles, listPathNodes, measurePathM } from '../pathRoutes/generatePath.js';
import type { PathNetwork } from '../pathRoutes/pathNetwork.js';
import type { SampleRoute } from './sampleRoutes.js';

const MAX_LEG_COST = 1500;
const FOOTPATH_KINDS = ['footway', 'path', 'pedestrian', 'cycleway', 'steps'];
const ROAD_COST_FACTOR = 2.5;
const REPEATED_EDGE_COST_FACTOR = 3;
/** "Paved" promises more than the others, so it needs a larger share of the mapped length. */
const MIN_SURFACE_SHARES = { paved: 0.85, gravel: 0.6, grass: 0.6 };

function findNearestNode(nodes: Iterable<PathNode>, point: PlanePoint): PathNode {
  return [...nodes].reduce((nearest, node) =>
    measurePlaneM(node, point) < measurePlaneM(nearest, point) ? node : nearest,
  );
}

/** Removes each edge that the path walks straight back along, such as a spur to a waypoint. */
function removeSpurs(path: DirectedEdge[]): DirectedEdge[] {
  const result: DirectedEdge[] = [];
  for (const directedEdge of path) {
    if (result.at(-1)?.edge === directedEdge.edge) {
      result.pop();
    } else {
      result.push(directedEdge);
    }
  }
  return result;
}

function connectWaypoints({ graph, projection }: PathNetwork, route: SampleRoute): DirectedEdge[] {
  const path: DirectedEdge[] = [];
  const usedEdges = new Set<PathEdge>();

  function getEdgeCost(edge: PathEdge): number {
    const { kind, tags } = edge.way;
    const isIndoors = tags.tunnel !== undefined || tags.indoor !== undefined;
    if (isIndoors || (!route.isCrossingSteps && listEdgeObstacles(edge).length > 0)) {
      return Infinity;
    }
    const roadFactor = FOOTPATH_KINDS.includes(kind) ? 1 : ROAD_COST_FACTOR;
    return edge.lengthM * roadFactor * (usedEdges.has(edge) ? REPEATED_EDGE_COST_FACTOR : 1);
  }

  const junctions = graph.nodes.filter(({ edges }) => edges.length > 2);
  let node: PathNode | undefined;
  for (const waypoint of route.waypoints.map(projection.toPlane)) {
    node ??= findNearestNode(junctions, waypoint);
    const tree = findShortestPaths(node, MAX_LEG_COST, getEdgeCost);
    node = findNearestNode(tree.keys(), waypoint);
    for (const directedEdge of tracePath(tree, node)) {
      path.push(directedEdge);
      usedEdges.add(directedEdge.edge);
    }
  }
  return removeSpurs(path);
}

function classifyPathSurface(path: DirectedEdge[]) {
  const measureSurfaceM = (surface: string) =>
    measurePathM(path.filter(({ edge }) => classifySurface(edge.way) === surface));
  const mappedM = measurePathM(path) - measureSurfaceM('unknown');
  const dominantSurface = (['paved', 'gravel', 'grass'] as const).find(
    surface => measureSurfaceM(surface) >= mappedM * MIN_SURFACE_SHARES[surface],
  );
  return dominantSurface ?? ('mixed' as const);
}

/** Follows mapped paths through the route's waypoints, and takes its attributes from those paths. */
export function traceSampleRoute(network: PathNetwork, route: SampleRoute) {
  const path = connectWaypoints(network, route);
  const distanceM = measurePathM(path);
  const isStepFree = path.every(({ edge }) => listEdgeObstacles(edge).length === 0);
  const difficulty =
    distanceM > 4000 ? 'hard' : isStepFree && distanceM < 2000 ? 'easy' : 'moderate';
  return {
    track: [listPathNodes(path).map(network.projection.toCoordinate)],
    distanceM,
    attributes: {
      difficulty,
      surface: classifyPathSurface(path),
      buggyFriendly: isStepFree,
      stepFree: isStepFree,
    } as const,
  };
}
