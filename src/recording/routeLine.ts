import { type Coordinate, measureDistanceM, type Track } from '../utils/geometry';

interface RouteEdge {
  from: Coordinate;
  to: Coordinate;
  startM: number;
  lengthM: number;
}

/** Consecutive edges, none of which is further than lengthM from start. */
interface RouteSection {
  start: Coordinate;
  lengthM: number;
  edges: RouteEdge[];
}

/** A route's visible line. Distances along it skip the gaps between its parts. */
export interface RouteLine {
  sections: RouteSection[];
  lengthM: number;
  /** Distances along the line at which a hidden part is skipped. */
  gapDistancesM: number[];
}

interface LineProjection {
  alongM: number;
  offsetM: number;
}

const METRES_PER_DEGREE = 111_320;
const SECTION_LENGTH_M = 150;

export function buildRouteLine(track: Track): RouteLine {
  const line: RouteLine = { sections: [], lengthM: 0, gapDistancesM: [] };
  for (const part of track) {
    if (line.lengthM > 0) {
      line.gapDistancesM.push(line.lengthM);
    }
    let section: RouteSection | undefined;
    part.slice(1).forEach((to, index) => {
      const from = part[index] ?? to;
      const lengthM = measureDistanceM(from, to);
      if (lengthM > 0) {
        if (!section || section.lengthM >= SECTION_LENGTH_M) {
          section = { start: from, lengthM: 0, edges: [] };
          line.sections.push(section);
        }
        section.edges.push({ from, to, startM: line.lengthM, lengthM });
        section.lengthM += lengthM;
        line.lengthM += lengthM;
      }
    });
  }
  return line;
}

/** Projects position onto every edge within radiusM, in a plane centred on position. */
export function projectOntoLine(
  line: RouteLine,
  position: Coordinate,
  radiusM: number,
): LineProjection[] {
  const metresPerDegreeLng = METRES_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180);
  // Nearly every section is out of reach, and recovery projects a whole walk at once.
  const nearbySections = line.sections.filter(({ start, lengthM }) => {
    const startX = (start.lng - position.lng) * metresPerDegreeLng;
    const startY = (start.lat - position.lat) * METRES_PER_DEGREE;
    return Math.hypot(startX, startY) <= radiusM + lengthM;
  });
  const projections: LineProjection[] = [];
  for (const { from, to, startM, lengthM } of nearbySections.flatMap(({ edges }) => edges)) {
    const fromX = (from.lng - position.lng) * metresPerDegreeLng;
    const fromY = (from.lat - position.lat) * METRES_PER_DEGREE;
    const edgeX = (to.lng - from.lng) * metresPerDegreeLng;
    const edgeY = (to.lat - from.lat) * METRES_PER_DEGREE;
    const fraction = Math.min(1, Math.max(0, -(fromX * edgeX + fromY * edgeY) / lengthM ** 2));
    const offsetM = Math.hypot(fromX + fraction * edgeX, fromY + fraction * edgeY);
    if (offsetM <= radiusM) {
      projections.push({ alongM: startM + fraction * lengthM, offsetM });
    }
  }
  return projections;
}
