import type { ObstacleKind } from '../../src/accessibility/mapTags.js';
import {
  findShortestPaths,
  getOppositeNode,
  tracePath,
  type DirectedEdge,
  type PathEdge,
  type PathNode,
} from '../../src/accessibility/pathGraph.js';

/** Returns numbers in [0, 1). Pass d3-random's `randomLcg(seed)` for repeatable results. */
export type RandomSource = () => number;

export interface PathOptions {
  /** The path stops growing once it is this long. It is shorter if the network runs out. */
  minLengthM: number;
  random: RandomSource;
  isAvoidingObstacles?: boolean;
}

const LEG_COST = 500;
const REPEATED_EDGE_COST_FACTOR = 5;
const MAX_LEG_COUNT = 200;

export function pickRandomItem<Item>(items: Item[], random: RandomSource): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

export function listPathNodes(path: DirectedEdge[]): PathNode[] {
  const last = path.at(-1);
  return last ? [...path.map(({ from }) => from), getOppositeNode(last.edge, last.from)] : [];
}

export function measurePathM(path: DirectedEdge[]): number {
  return path.reduce((sum, { edge }) => sum + edge.lengthM, 0);
}

/** The obstacle kinds tagged on an edge's way and on its two nodes. */
export function listEdgeObstacles({ way, start, end }: PathEdge): ObstacleKind[] {
  return [way, start, end].flatMap(({ obstacle }) => obstacle ?? []);
}

/** Chains shortest paths to random waypoints, preferring edges that it has not used yet. */
export function generatePath(start: PathNode, options: PathOptions): DirectedEdge[] {
  const path: DirectedEdge[] = [];
  const usedEdges = new Set<PathEdge>();

  function getEdgeCost(edge: PathEdge): number {
    if (options.isAvoidingObstacles && listEdgeObstacles(edge).length > 0) return Infinity;
    return edge.lengthM * (usedEdges.has(edge) ? REPEATED_EDGE_COST_FACTOR : 1);
  }

  let node = start;
  for (let legCount = 0; legCount < MAX_LEG_COUNT; legCount += 1) {
    if (measurePathM(path) >= options.minLengthM) break;
    const tree = findShortestPaths(node, LEG_COST * (1 + legCount / 10), getEdgeCost);
    const nodesByCost = [...tree.keys()];
    const farthestNodes = nodesByCost.slice(Math.floor(nodesByCost.length / 2));
    node = pickRandomItem(farthestNodes, options.random) ?? node;
    for (const directedEdge of tracePath(tree, node)) {
      path.push(directedEdge);
      usedEdges.add(directedEdge.edge);
    }
  }
  return path;
}
