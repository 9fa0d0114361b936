import { computeWalkStatistics } from '../../src/recording/walkStatistics';
import { createId } from '../../src/utils/createId';
import { buildWalkTrack, UNSET_ATTRIBUTES, type WalkContent } from '../../src/utils/walkContent';
import { generateTrack } from '../tracks/generateTrack';

/** A straight walk at 1 m/s, for `api.walks.addWalk` or the upload queue. */
export function buildWalk({
  distanceM = 1000,
  ...overrides
}: Partial<WalkContent> = {}): WalkContent {
  const segments = [generateTrack([{ seconds: distanceM }]).filter((_, index) => index % 10 === 0)];
  return {
    ...UNSET_ATTRIBUTES,
    ...buildWalkTrack(segments, computeWalkStatistics(segments), 0),
    id: createId(),
    title: 'Morning walk',
    note: '',
    routeId: null,
    ...overrides,
  };
}
