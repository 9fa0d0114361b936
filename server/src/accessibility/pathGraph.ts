import Flatbush from 'flatbush';
import type { LineString, Point, Position } from 'geojson';
import TinyQueue from 'tinyqueue';
import { classifyObstacle, isWalkable, type MapAttributes, type ObstacleKind } from './mapTags.js';
import { measurePlaneM, type PlanePoint, type Projection } from './plane.js';

export const ANALYZED_LAYERS = ['way', 'barrier', 'facility'];

/** A row of map_features in one of ANALYZED_LAYERS. */
export interface MapFeature extends MapAttributes {
  layer: string;
  name: string | null;
  geometry: Point | LineString;
}

export interface PathNode extends PlanePoint {
  obstacle: ObstacleKind | null;
  edges: PathEdge[];
}

export interface PathWay extends MapAttributes {
  obstacle: ObstacleKind | null;
  lengthM: number;
}

/** A straight piece of a way, between two consecutive vertices. */
export interface PathEdge {
  way: PathWay;
  start: PathNode;
  end: PathNode;
  lengthM: number;
}

export interface PathGraph {
  nodes: PathNode[];
  /** Returns the edges whose bounding boxes are within `radiusM` of `point` on both axes. */
  findEdgesNear(point: PlanePoint, radiusM: number): PathEdge[];
}

/**
 * Ways are connected only where they share a vertex, as in OpenStreetMap. A path over a bridge is
 * therefore not connected to the steps beneath it.
 */
export function buildPathGraph(features: MapFeature[], projection: Projection): PathGraph {
  const nodesByPosition = new Map<string, PathNode>();
  const edges: PathEdge[] = [];

  function getOrCreateNode(position: Position): PathNode {
    const [lng = 0, lat = 0] = position;
    const key = position.join();
    const { x, y } = projection.toPlane({ lat, lng });
    const node = nodesByPosition.get(key) ?? { x, y, obstacle: null, edges: [] };
    nodesByPosition.set(key, node);
    return node;
  }

  for (const feature of features) {
    const { geometry, kind, tags } = feature;
    if (geometry.type !== 'LineString' || !isWalkable(feature)) continue;
    const way = { kind, tags, obstacle: classifyObstacle(feature), lengthM: 0 };
    let start: PathNode | undefined;
    for (const end of geometry.coordinates.map(getOrCreateNode)) {
      if (start && start !== end) {
        const edge = { way, start, end, lengthM: measurePlaneM(start, end) };
        way.lengthM += edge.lengthM;
        start.edges.push(edge);
        end.edges.push(edge);
        edges.push(edge);
      }
      start = end;
    }
  }
  for (const feature of features.filter(({ layer }) => layer === 'barrier')) {
    const node = nodesByPosition.get(feature.geometry.coordinates.join());
    if (node) node.obstacle ??= classifyObstacle(feature);
  }
  return { nodes: [...nodesByPosition.values()], findEdgesNear: indexEdges(edges) };
}

function indexEdges(edges: PathEdge[]): PathGraph['findEdgesNear'] {
  if (edges.length === 0) return () => [];
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    const [minX, maxX] = [Math.min(start.x, end.x), Math.max(start.x, end.x)];
    index.add(minX, Math.min(start.y, end.y), maxX, Math.max(start.y, end.y));
  }
  index.finish();
  return ({ x, y }, radiusM) =>
    index
      .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .flatMap(edgeIndex => edges[edgeIndex] ?? []);
}

export function getOppositeNode(edge: PathEdge, node: PathNode): PathNode {
  return edge.start === node ? edge.end : edge.start;
}

/** For each reachable node, its cost and the last edge of the cheapest path (null at the source). */
export type ShortestPathTree = Map<PathNode, { cost: number; edge: PathEdge | null }>;

/** Dijkstra's algorithm, bounded by `maxCost`. */
export function findShortestPaths(
  source: PathNode,
  maxCost: number,
  getEdgeCost = (edge: PathEdge) => edge.lengthM,
): ShortestPathTree {
  const tree: ShortestPathTree = new Map();
  const queue = new TinyQueue<{ node: PathNode; cost: number; edge: PathEdge | null }>(
    [{ node: source, cost: 0, edge: null }],
    (first, second) => first.cost - second.cost,
  );
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (tree.has(entry.node)) continue;
    tree.set(entry.node, entry);
    for (const edge of entry.node.edges) {
      const node = getOppositeNode(edge, entry.node);
      const cost = entry.cost + getEdgeCost(edge);
      if (cost <= maxCost && !tree.has(node)) queue.push({ node, cost, edge });
    }
  }
  return tree;
}

/** An edge and the node at which a path enters it. */
export interface DirectedEdge {
  edge: PathEdge;
  from: PathNode;
}

/** Returns the edges from the tree's source to `target`, in order. */
export function tracePath(tree: ShortestPathTree, target: PathNode): DirectedEdge[] {
  const path: DirectedEdge[] = [];
  let node = target;
  for (let edge = tree.get(node)?.edge; edge; edge = tree.get(node)?.edge) {
    node = getOppositeNode(edge, node);
    path.push({ edge, from: node });
  }
  return path.reverse();
}
