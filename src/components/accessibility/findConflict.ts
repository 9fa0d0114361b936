import type { Schemas } from '../../api/types';

type ObstacleKind = Schemas['ObstacleKind'];

export interface AccessibilityClaims {
  buggyFriendly?: boolean | null;
  stepFree?: boolean | null;
}

interface AccessibilityConflict {
  /** The contradicted claims, as users read them. */
  claimLabels: string[];
  obstacleKinds: ObstacleKind[];
}

/** Every obstacle contradicts buggy-friendly; only one that must be climbed contradicts step-free. */
export function findConflict(
  { buggyFriendly, stepFree }: AccessibilityClaims,
  mappedObstacles: ObstacleKind[],
): AccessibilityConflict | null {
  const climbedKinds = mappedObstacles.filter(kind => kind === 'steps' || kind === 'stile');
  const claimLabels = [
    ...(buggyFriendly && mappedObstacles.length > 0 ? ['buggy-friendly'] : []),
    ...(stepFree && climbedKinds.length > 0 ? ['step-free'] : []),
  ];
  const obstacleKinds = buggyFriendly ? mappedObstacles : climbedKinds;
  return claimLabels.length > 0 ? { claimLabels, obstacleKinds } : null;
}
