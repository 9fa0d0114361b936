import { randomNormal } from 'd3-random';
import { measurePlaneM, sampleLine, type PlanePoint } from '../../src/accessibility/plane.js';
import type { RandomSource } from './generatePath.js';

const WALKING_SPEED_M_PER_S = 1.1;
const MIN_POINT_SPACING_M = 10;

export interface NoiseModel {
  /** Standard deviation of the error on each axis. */
  sigmaM: number;
  correlationSeconds: number;
}

/**
 * Walks `line` at one fix a second, adds first-order Gauss-Markov error, and keeps a point every
 * 10 m, as the app's recorder does.
 */
export function simulateRecording(
  line: PlanePoint[],
  { sigmaM, correlationSeconds }: NoiseModel,
  random: RandomSource,
): PlanePoint[] {
  const drawError = randomNormal.source(random)(0, sigmaM);
  const correlation = Math.exp(-1 / correlationSeconds);
  const advanceError = (errorM: number) =>
    correlation * errorM + Math.sqrt(1 - correlation ** 2) * drawError();

  const fixes = sampleLine(line, WALKING_SPEED_M_PER_S);
  const points: PlanePoint[] = [];
  let error = { x: drawError(), y: drawError() };
  for (const fix of fixes) {
    error = { x: advanceError(error.x), y: advanceError(error.y) };
    const point = { x: fix.x + error.x, y: fix.y + error.y };
    const previous = points.at(-1);
    if (
      !previous ||
      fix === fixes.at(-1) ||
      measurePlaneM(previous, point) >= MIN_POINT_SPACING_M
    ) {
      points.push(point);
    }
  }
  return points;
}
