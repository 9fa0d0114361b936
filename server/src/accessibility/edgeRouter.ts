import {
  findShortestPaths,
  tracePath,
  type PathEdge,
  type PathNode,
  type ShortestPathTree,
} from './pathGraph.js';

export interface EdgePosition {
  edge: PathEdge;
  /** Distance from `edge.start`. */
  offsetM: number;
}

/** Travel along part of an edge. The offsets are distances from `edge.start`. */
export interface EdgeSpan {
  edge: PathEdge;
  fromOffsetM: number;
  toOffsetM: number;
}

function getNodeOffsetM(edge: PathEdge, node: PathNode): number {
  return node === edge.start ? 0 : edge.lengthM;
}

/** Finds shortest paths of up to about `maxLengthM` between positions on edges. */
export function createEdgeRouter(maxLengthM: number) {
  const treesBySource = new Map<PathNode, ShortestPathTree>();

  function getTree(source: PathNode): ShortestPathTree {
    const tree = treesBySource.get(source) ?? findShortestPaths(source, maxLengthM);
    treesBySource.set(source, tree);
    return tree;
  }

  function findConnection(from: EdgePosition, to: EdgePosition) {
    let best = { lengthM: Infinity, exit: from.edge.start, entry: to.edge.start };
    for (const exit of [from.edge.start, from.edge.end]) {
      const tree = getTree(exit);
      for (const entry of [to.edge.start, to.edge.end]) {
        const lengthM =
          Math.abs(from.offsetM - getNodeOffsetM(from.edge, exit)) +
          (tree.get(entry)?.cost ?? Infinity) +
          Math.abs(to.offsetM - getNodeOffsetM(to.edge, entry));
        if (lengthM < best.lengthM) best = { lengthM, exit, entry };
      }
    }
    return best;
  }

  /** Returns Infinity when the positions are not connected within the limit. */
  function measurePathM(from: EdgePosition, to: EdgePosition): number {
    return from.edge === to.edge
      ? Math.abs(to.offsetM - from.offsetM)
      : findConnection(from, to).lengthM;
  }

  function listSpans(from: EdgePosition, to: EdgePosition): EdgeSpan[] {
    if (from.edge === to.edge) {
      return [{ edge: from.edge, fromOffsetM: from.offsetM, toOffsetM: to.offsetM }];
    }
    const { exit, entry } = findConnection(from, to);
    return [
      { edge: from.edge, fromOffsetM: from.offsetM, toOffsetM: getNodeOffsetM(from.edge, exit) },
      ...tracePath(getTree(exit), entry).map(({ edge, from: node }) => {
        const fromOffsetM = getNodeOffsetM(edge, node);
        return { edge, fromOffsetM, toOffsetM: edge.lengthM - fromOffsetM };
      }),
      { edge: to.edge, fromOffsetM: getNodeOffsetM(to.edge, entry), toOffsetM: to.offsetM },
    ];
  }

  return { measurePathM, listSpans };
}
