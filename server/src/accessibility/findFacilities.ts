import { classifyFacilities, type FacilityKind } from './mapTags.js';
import type { MapFeature } from './pathGraph.js';
import { measurePlaneM, type LineSample, type PlanePoint, type Projection } from './plane.js';

export const FACILITY_RADIUS_M = 100;
const BENCH_RADIUS_M = 20;
/** A high street has dozens of cafés; only the nearest of a kind in this distance is kept. */
const MIN_SPACING_M = 150;

interface PlaneFacility {
  kind: FacilityKind;
  point: PlanePoint;
  distanceM: number;
  /** Straight-line distance from the track. */
  offsetM: number;
  name: string | null;
}

/** Returns the closest approach of each pass within `radiusM`; an out-and-back passes twice. */
function findApproaches(samples: LineSample[], point: PlanePoint, radiusM: number) {
  const approaches: { distanceM: number; offsetM: number }[] = [];
  let isPassing = false;
  for (const sample of samples) {
    const offsetM = measurePlaneM(sample, point);
    if (offsetM <= radiusM) {
      const closest = isPassing ? approaches.pop() : undefined;
      const isCloser = !closest || offsetM < closest.offsetM;
      approaches.push(isCloser ? { distanceM: sample.distanceM, offsetM } : closest);
    }
    isPassing = offsetM <= radiusM;
  }
  return approaches;
}

/** Returns the facilities near `samples`, in walking order. */
export function findFacilities(
  features: MapFeature[],
  samples: LineSample[],
  projection: Projection,
): PlaneFacility[] {
  const candidates = features.flatMap(feature => {
    const { layer, geometry, name } = feature;
    if (layer !== 'facility' || geometry.type !== 'Point') return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    const point = projection.toPlane({ lat, lng });
    return classifyFacilities(feature).flatMap(kind =>
      findApproaches(samples, point, kind === 'bench' ? BENCH_RADIUS_M : FACILITY_RADIUS_M).map(
        approach => ({ kind, point, name, ...approach }),
      ),
    );
  });

  const facilities: PlaneFacility[] = [];
  for (const candidate of candidates.sort((first, second) => first.offsetM - second.offsetM)) {
    const isRedundant = facilities.some(
      ({ kind, distanceM }) =>
        kind === candidate.kind && Math.abs(distanceM - candidate.distanceM) < MIN_SPACING_M,
    );
    if (!isRedundant) facilities.push(candidate);
  }
  return facilities.sort((first, second) => first.distanceM - second.distanceM);
}
