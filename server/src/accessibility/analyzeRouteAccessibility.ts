import type { Coordinate, Track } from '../geometry/track.js';
import { findFacilities } from './findFacilities.js';
import { findObstacles } from './findObstacles.js';
import { classifySurface, SURFACE_KINDS } from './mapTags.js';
import { matchSamples, SAMPLE_INTERVAL_M, type MatchedInterval } from './matchSamples.js';
import { buildPathGraph, type MapFeature } from './pathGraph.js';
import { createProjection, sampleLine, type LineSample, type PlanePoint } from './plane.js';
import type { AccessibilityReport } from './schemas.js';

export interface MapExtract {
  features: MapFeature[];
  isInsideRegion(coordinate: Coordinate): boolean;
}

type AccessibilityAnalysis = Omit<AccessibilityReport, 'mapDate'>;

function measureIntervalsM(intervals: MatchedInterval[]): number {
  return Math.round(
    intervals.reduce((sum, { from, to }) => sum + to.distanceM - from.distanceM, 0),
  );
}

function measureSurfaces(intervals: MatchedInterval[]): AccessibilityAnalysis['surfaces'] {
  const surfaceKinds = intervals.map(({ spans }) => {
    const way = spans?.at(-1)?.edge.way;
    return way && classifySurface(way);
  });
  return SURFACE_KINDS.map(kind => ({
    kind,
    lengthM: measureIntervalsM(intervals.filter((_, index) => surfaceKinds[index] === kind)),
  }))
    .filter(surface => surface.lengthM > 0)
    .sort((first, second) => second.lengthM - first.lengthM);
}

/**
 * Compares a route with map data. `visibleTrack` must be the masked track, because every result is
 * public. Distances are measured along it, and the gaps between its segments add nothing.
 */
export function analyzeRouteAccessibility(
  visibleTrack: Track,
  map: MapExtract,
): AccessibilityAnalysis {
  const projection = createProjection(visibleTrack[0]?.[0] ?? { lat: 0, lng: 0 });
  const graph = buildPathGraph(map.features, projection);

  const segmentSamples: LineSample[][] = [];
  for (const segment of visibleTrack) {
    const startDistanceM = segmentSamples.at(-1)?.at(-1)?.distanceM;
    segmentSamples.push(
      sampleLine(segment.map(projection.toPlane), SAMPLE_INTERVAL_M, startDistanceM),
    );
  }
  const segmentIntervals = segmentSamples.map(samples => matchSamples(graph, samples));
  const intervals = segmentIntervals.flat();
  const unmatched = intervals.filter(interval => !interval.spans);
  const isInside = ({ to }: MatchedInterval) => map.isInsideRegion(projection.toCoordinate(to));

  function locatePoint(point: PlanePoint, distanceM: number) {
    const { lat, lng } = projection.toCoordinate(point);
    return {
      lat: Number(lat.toFixed(6)),
      lng: Number(lng.toFixed(6)),
      distanceM: Math.round(distanceM),
    };
  }

  return {
    obstacles: segmentIntervals.flatMap(findObstacles).map(({ point, ...obstacle }) => ({
      ...obstacle,
      ...locatePoint(point, obstacle.distanceM),
    })),
    facilities: findFacilities(map.features, segmentSamples.flat(), projection).map(
      ({ kind, name, point, distanceM }) => ({ kind, name, ...locatePoint(point, distanceM) }),
    ),
    surfaces: measureSurfaces(intervals),
    checkedM: measureIntervalsM(intervals.filter(interval => interval.spans)),
    offPathM: measureIntervalsM(unmatched.filter(isInside)),
    outsideMapM: measureIntervalsM(unmatched.filter(interval => !isInside(interval))),
  };
}
