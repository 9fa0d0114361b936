const DISTANCE_STEP_M = 100;
const DURATION_STEP_SECONDS = 60;

interface Statistics {
  distanceM: number;
  movingSeconds: number;
}

/** The exact distance, less the visible length, would give the length of the hidden ends. */
export function roundSharedDistanceM(distanceM: number): number {
  return Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
}

/** What others see of a walk's figures. Derive their pace from the result. */
export function roundSharedStatistics({ distanceM, movingSeconds }: Statistics): Statistics {
  return {
    distanceM: roundSharedDistanceM(distanceM),
    movingSeconds: Math.round(movingSeconds / DURATION_STEP_SECONDS) * DURATION_STEP_SECONDS,
  };
}
