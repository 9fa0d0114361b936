import type { EdgeSpan } from './edgeRouter.js';
import { hasPushchairRamp, parseStepCount, type MapTags, type ObstacleKind } from './mapTags.js';
import type { MatchedInterval } from './matchSamples.js';
import type { PathWay } from './pathGraph.js';
import { interpolatePoint, measurePlaneM, type PlanePoint } from './plane.js';

/** A shorter excursion onto a flight of steps is GPS error at its foot. */
const MIN_WAY_FRACTION = 0.5;
const SUFFICIENT_WAY_LENGTH_M = 10;
/** Flights separated only by a landing are one obstacle, and so is a stile matched twice. */
const MERGE_DISTANCE_M = 25;

interface PlaneObstacle {
  kind: ObstacleKind;
  point: PlanePoint;
  distanceM: number;
  stepCount: number | null;
  hasRamp: boolean;
}

interface Crossing {
  kind: ObstacleKind;
  tags: MapTags;
  point: PlanePoint;
  distanceM: number;
}

type LocatedSpan = EdgeSpan & { distanceM: number };

function getEdgePoint({ edge }: EdgeSpan, offsetM: number): PlanePoint {
  return interpolatePoint(edge.start, edge.end, offsetM / edge.lengthM);
}

/** A barrier is crossed when the path arrives at its node by one edge and leaves by another. */
function findNodeCrossings(spans: LocatedSpan[]): Crossing[] {
  return spans.flatMap(({ edge, fromOffsetM, distanceM }, index) => {
    const previousEdge = spans[index - 1]?.edge;
    const node = fromOffsetM < edge.lengthM / 2 ? edge.start : edge.end;
    const kind = node.obstacle;
    if (!kind || !previousEdge || previousEdge === edge || !node.edges.includes(previousEdge)) {
      return [];
    }
    return { kind, tags: {}, point: node, distanceM };
  });
}

function findWayCrossings(spans: LocatedSpan[]): Crossing[] {
  const visits: { way: PathWay; first: LocatedSpan; extentM: number }[] = [];
  for (const span of spans) {
    let visit = visits.at(-1);
    if (visit?.way !== span.edge.way) {
      visit = { way: span.edge.way, first: span, extentM: 0 };
      visits.push(visit);
    }
    const entryPoint = getEdgePoint(visit.first, visit.first.fromOffsetM);
    const reachM = measurePlaneM(entryPoint, getEdgePoint(span, span.toOffsetM));
    visit.extentM = Math.max(visit.extentM, reachM);
  }
  return visits.flatMap(({ way, first, extentM }) => {
    const kind = way.obstacle;
    if (!kind || extentM < Math.min(way.lengthM * MIN_WAY_FRACTION, SUFFICIENT_WAY_LENGTH_M)) {
      return [];
    }
    const point = getEdgePoint(first, first.fromOffsetM);
    return { kind, tags: way.tags, point, distanceM: first.distanceM };
  });
}

function toObstacle(first: Crossing, group: Crossing[]): PlaneObstacle {
  const featureTags = [...new Set(group.map(crossing => crossing.tags))];
  const stepCount = featureTags
    .map(parseStepCount)
    .reduce((total, count) => (total === null || count === null ? null : total + count));
  const { kind, point, distanceM } = first;
  return { kind, point, distanceM, stepCount, hasRamp: featureTags.every(hasPushchairRamp) };
}

/** Returns one obstacle for each time that the matched path crosses it, in walking order. */
export function findObstacles(intervals: MatchedInterval[]): PlaneObstacle[] {
  const spans = intervals
    .flatMap(({ from, spans }) =>
      (spans ?? []).map(span => ({ ...span, distanceM: from.distanceM })),
    )
    .filter(span => span.fromOffsetM !== span.toOffsetM);
  const crossings = [...findNodeCrossings(spans), ...findWayCrossings(spans)].sort(
    (first, second) => first.distanceM - second.distanceM,
  );

  const groups: { first: Crossing; members: Crossing[] }[] = [];
  for (const crossing of crossings) {
    const group = groups.at(-1);
    const last = group?.members.at(-1);
    if (last?.kind === crossing.kind && crossing.distanceM - last.distanceM <= MERGE_DISTANCE_M) {
      group?.members.push(crossing);
    } else {
      groups.push({ first: crossing, members: [crossing] });
    }
  }
  return groups.map(({ first, members }) => toObstacle(first, members));
}
