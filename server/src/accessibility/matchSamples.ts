import { createEdgeRouter, type EdgePosition, type EdgeSpan } from './edgeRouter.js';
import type { PathEdge, PathGraph } from './pathGraph.js';
import { interpolatePoint, measurePlaneM, type LineSample, type PlanePoint } from './plane.js';

export const SAMPLE_INTERVAL_M = 8;
const CANDIDATE_RADIUS_M = 25;
const MAX_CANDIDATE_COUNT = 12;
const MAX_TRANSITION_M = 50;

// Costs are negative log-probabilities. docs/buggy-check.md describes how they were tuned.
const POSITION_ERROR_SIGMA_M = 9;
const LENGTH_ERROR_SCALE_M = 6;
const DRIFT_SIGMA_M = 4;
const OFF_PATH_COST = 3;
const OFF_PATH_SWITCH_COST = 8;

type Candidate = EdgePosition & PlanePoint;

interface State {
  sample: LineSample;
  /** Null for the state "not on any mapped path". */
  candidate: Candidate | null;
  totalCost: number;
  previous: State | null;
}

/** The stretch of track between two consecutive samples. */
export interface MatchedInterval {
  from: LineSample;
  to: LineSample;
  /** The mapped path that the stretch follows, or null when it follows none. */
  spans: EdgeSpan[] | null;
}

function projectOntoEdge(point: PlanePoint, edge: PathEdge): Candidate {
  const { start, end, lengthM } = edge;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const offsetM = Math.min(lengthM, Math.max(0, dotProduct / lengthM));
  const { x, y } = interpolatePoint(start, end, offsetM / lengthM);
  return { edge, offsetM, x, y };
}

function findCandidates(graph: PathGraph, sample: LineSample): Candidate[] {
  return graph
    .findEdgesNear(sample, CANDIDATE_RADIUS_M)
    .map(edge => projectOntoEdge(sample, edge))
    .filter(candidate => measurePlaneM(candidate, sample) <= CANDIDATE_RADIUS_M)
    .sort((first, second) => measurePlaneM(first, sample) - measurePlaneM(second, sample))
    .slice(0, MAX_CANDIDATE_COUNT);
}

function getEmissionCost(sample: LineSample, candidate: Candidate | null): number {
  if (!candidate) return OFF_PATH_COST;
  return (measurePlaneM(sample, candidate) / POSITION_ERROR_SIGMA_M) ** 2 / 2;
}

/**
 * Finds the most probable connected path for one segment's samples: a hidden Markov model (Newson
 * and Krumm, 2009) solved with the Viterbi algorithm, with an extra state for leaving the paths.
 */
export function matchSamples(graph: PathGraph, samples: LineSample[]): MatchedInterval[] {
  const router = createEdgeRouter(MAX_TRANSITION_M);

  function getTransitionCost(from: State, sample: LineSample, candidate: Candidate | null): number {
    if (!from.candidate || !candidate) {
      return from.candidate === candidate ? 0 : OFF_PATH_SWITCH_COST;
    }
    const pathM = router.measurePathM(from.candidate, candidate);
    const lengthErrorM = Math.abs(pathM - measurePlaneM(from.sample, sample));
    // GPS error changes slowly, so the offset between track and path should too.
    const driftM = measurePlaneM(
      { x: from.sample.x - from.candidate.x, y: from.sample.y - from.candidate.y },
      { x: sample.x - candidate.x, y: sample.y - candidate.y },
    );
    return lengthErrorM / LENGTH_ERROR_SCALE_M + (driftM / DRIFT_SIGMA_M) ** 2 / 2;
  }

  function createState(sample: LineSample, candidate: Candidate | null, previousStates: State[]) {
    let previous: State | null = null;
    let bestCost = previousStates.length === 0 ? 0 : Infinity;
    for (const state of previousStates) {
      if (state.totalCost >= bestCost) break;
      const cost = state.totalCost + getTransitionCost(state, sample, candidate);
      if (cost < bestCost) [previous, bestCost] = [state, cost];
    }
    return {
      sample,
      candidate,
      previous,
      totalCost: bestCost + getEmissionCost(sample, candidate),
    };
  }

  // Sorted by ascending totalCost, which lets createState stop early.
  let states: State[] = [];
  for (const sample of samples) {
    states = [...findCandidates(graph, sample), null]
      .map(candidate => createState(sample, candidate, states))
      .sort((first, second) => first.totalCost - second.totalCost);
  }

  const intervals: MatchedInterval[] = [];
  for (let state = states[0]; state?.previous; state = state.previous) {
    const { previous, candidate } = state;
    const spans =
      previous.candidate && candidate && router.listSpans(previous.candidate, candidate);
    intervals.push({ from: previous.sample, to: state.sample, spans });
  }
  return intervals.reverse();
}
