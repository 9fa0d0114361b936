const SAMPLE_SPACING_M = 20;
const MEDIAN_WINDOW_SIZE = 15;
const CLIMB_THRESHOLD_M = 10;

/** GPS altitude wanders by metres, so only a sustained rise of the running median counts. */
export interface ElevationState {
  recentAltitudesM: number[];
  /** Samples are spaced by distance, so the window is as long for dense points as for sparse. */
  nextSampleDistanceM: number;
  /** The highest altitude of the current climb, or the lowest since the last one. */
  extremeAltitudeM: number | null;
  isClimbing: boolean;
  gainM: number | null;
}

export function startElevationSegment(gainM: number | null): ElevationState {
  return {
    recentAltitudesM: [],
    nextSampleDistanceM: 0,
    extremeAltitudeM: null,
    isClimbing: false,
    gainM,
  };
}

export function addAltitude(
  state: ElevationState,
  altitudeM: number | null,
  distanceM: number,
): ElevationState {
  if (altitudeM === null || distanceM < state.nextSampleDistanceM) {
    return state;
  }
  const recentAltitudesM = [...state.recentAltitudesM, altitudeM].slice(-MEDIAN_WINDOW_SIZE);
  const next = {
    ...state,
    recentAltitudesM,
    nextSampleDistanceM: distanceM + SAMPLE_SPACING_M,
    gainM: state.gainM ?? 0,
  };
  // A median of fewer values would let one bad altitude start a climb.
  if (recentAltitudesM.length < MEDIAN_WINDOW_SIZE / 2) {
    return next;
  }
  const sortedAltitudesM = [...recentAltitudesM].sort((a, b) => a - b);
  const medianM = sortedAltitudesM[Math.floor(sortedAltitudesM.length / 2)] ?? altitudeM;
  const riseM = medianM - (state.extremeAltitudeM ?? medianM);

  if (riseM >= (state.isClimbing ? 0 : CLIMB_THRESHOLD_M)) {
    return { ...next, extremeAltitudeM: medianM, isClimbing: true, gainM: next.gainM + riseM };
  }
  if (riseM <= (state.isClimbing ? -CLIMB_THRESHOLD_M : 0)) {
    return { ...next, extremeAltitudeM: medianM, isClimbing: false };
  }
  return next;
}
