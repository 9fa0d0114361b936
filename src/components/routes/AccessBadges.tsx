import type { ReactElement } from 'react';
import type { RouteSummary } from '../../api/routes';
import { Badge } from '../common/Badge';
import type { Tone } from '../common/tones';
import { BUGGY_ATTRIBUTE, STEP_FREE_ATTRIBUTE } from './routeOptions';

interface AccessBadgesProps {
  route: Pick<RouteSummary, 'hasBuggyBadge' | 'stepFree'>;
  tone?: Tone;
}

/** The buggy-friendly and step-free badges, for a wrapping row. */
export function AccessBadges({ route, tone }: AccessBadgesProps): ReactElement {
  return (
    <>
      {route.hasBuggyBadge && <Badge {...BUGGY_ATTRIBUTE} tone={tone} />}
      {route.stepFree && <Badge {...STEP_FREE_ATTRIBUTE} tone={tone} />}
    </>
  );
}
