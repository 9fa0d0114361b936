import type { LocationFix } from '../../src/services/location';
import { decodeTrack, measureDistanceM, type Coordinate } from '../../src/utils/geometry';
import { generateTrack, type TrackLeg } from './generateTrack';
import sampleWalk from './sampleWalk.json';

const SPEED_M_PER_S = 1.1;

function createLeg(from: Coordinate, to: Coordinate): TrackLeg {
  const distanceM = measureDistanceM(from, to);
  const seconds = Math.max(1, Math.round(distanceM / SPEED_M_PER_S));
  const eastDegrees = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const headingDegrees = (Math.atan2(eastDegrees, to.lat - from.lat) * 180) / Math.PI;
  return { seconds, speedMPerS: distanceM / seconds, headingDegrees };
}

/** The preview's built-in track: a 1.5 km loop of Kaisaniemi Park's paths, with GPS noise. */
export function createSampleWalk(): LocationFix[] {
  const points = decodeTrack(sampleWalk).flat();
  const legs = points.slice(1).map((point, index) => createLeg(points[index] ?? point, point));
  return generateTrack(legs, { origin: points[0], noiseM: 2 });
}
