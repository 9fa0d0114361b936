import { useRouteQuery } from '../../api/routes';
import { useMyWalks } from '../../hooks/walks/useMyWalks';
import { useWalk } from '../../hooks/walks/useWalk';
import type { DraftPhoto } from '../../offline/uploadTypes';
import type { EncodedTrack } from '../../utils/geometry';
import {
  createRouteAttachment,
  createWalkAttachment,
  type PostAttachment,
} from '../../utils/postAttachment';

/** The walk or route that a new post is about. */
export interface PostSubject {
  kind: PostAttachment['kind'];
  /** Undefined while it loads, and after `error`. */
  attachment: PostAttachment | undefined;
  /** What others will see. Only the server can mask a track, so a queued walk has none. */
  visibleTrack: EncodedTrack | undefined;
  walkPhotos: DraftPhoto[];
  error: unknown;
  refetch(): void;
}

export function usePostSubject(walkId?: string, routeId?: string): PostSubject | null {
  const walkQuery = useWalk(walkId);
  const ownWalk = walkQuery.data;
  // Offline, the list may be cached while the walk's details are not.
  const listedWalk = useMyWalks().walks.find(({ id }) => id === walkId);
  const publishedRouteId = (ownWalk?.serverCopy ?? listedWalk)?.publishedRouteId;
  const routeQuery = useRouteQuery(routeId ?? publishedRouteId ?? undefined);
  const route = routeQuery.data;

  if (walkId) {
    const walk = ownWalk?.content ?? listedWalk;
    return {
      kind: 'walk',
      attachment: walk && createWalkAttachment(walk),
      visibleTrack: publishedRouteId ? route : ownWalk?.serverCopy?.visibleTrack,
      walkPhotos: ownWalk?.photos ?? [],
      error: walkQuery.error,
      refetch: walkQuery.refetch,
    };
  }
  if (routeId) {
    return {
      kind: 'route',
      attachment: route && createRouteAttachment(route),
      visibleTrack: route,
      walkPhotos: [],
      error: routeQuery.error,
      refetch: routeQuery.refetch,
    };
  }
  return null;
}
