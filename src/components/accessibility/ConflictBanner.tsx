import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Banner } from '../common/Banner';
import { describeObstacleKinds, joinPhrases } from './describeReport';
import { findConflict, type AccessibilityClaims } from './findConflict';

interface ConflictBannerProps {
  claims: AccessibilityClaims;
  mappedObstacles: Schemas['ObstacleKind'][];
}

/** Tells a route's publisher that the map contradicts their answers. It blocks nothing. */
export function ConflictBanner({
  claims,
  mappedObstacles,
}: ConflictBannerProps): ReactElement | null {
  const conflict = findConflict(claims, mappedObstacles);
  if (!conflict) {
    return null;
  }
  const obstacles = describeObstacleKinds(conflict.obstacleKinds);
  const message = `You’ve marked this route ${joinPhrases(conflict.claimLabels)}, but the map shows ${obstacles} on it. Other parents will see both.`;
  return <Banner icon="alert" message={message} />;
}
