import type { LocationFix } from '../../src/services/location';
import { SAMPLE_POSITION } from '../fakes/deviceSettings';
import { generateTrack } from './generateTrack';

/** The preview's built-in track. */
export function createSampleWalk(): LocationFix[] {
  const legs = [
    { seconds: 400, headingDegrees: 100 },
    { seconds: 700, headingDegrees: 175 },
    { seconds: 500, headingDegrees: 265 },
  ];
  return generateTrack(legs, { origin: SAMPLE_POSITION, noiseM: 2 });
}
