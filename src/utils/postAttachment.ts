import type { Schemas } from '../api/types';
import type { EncodedTrack } from './geometry';

interface AttachmentBase extends EncodedTrack {
  id: string;
  title: string;
  distanceM: number;
}

interface WalkAttachment extends AttachmentBase {
  kind: 'walk';
  movingSeconds: number;
}

/** What a post shows of a walk or a route. */
export type PostAttachment = WalkAttachment | (AttachmentBase & { kind: 'route' });

export function createWalkAttachment(walk: Omit<WalkAttachment, 'kind'>): PostAttachment {
  const { id, title, distanceM, movingSeconds, polyline, segmentStarts } = walk;
  return { kind: 'walk', id, title, distanceM, movingSeconds, polyline, segmentStarts };
}

export function createRouteAttachment(route: Schemas['PostedRoute']): PostAttachment {
  const { id, name, distanceM, polyline, segmentStarts } = route;
  return { kind: 'route', id, title: name, distanceM, polyline, segmentStarts };
}

/** A walk that is published as a route keeps its figures and takes the route's outline. */
export function getPostAttachment({ walk, route }: Schemas['Post']): PostAttachment | null {
  if (!walk) {
    return route && createRouteAttachment(route);
  }
  const { polyline, segmentStarts } = route ?? walk;
  return createWalkAttachment({ ...walk, polyline, segmentStarts });
}

export function getAttachmentIds(attachment: PostAttachment | null): {
  walkId?: string;
  routeId?: string;
} {
  return attachment?.kind === 'walk' ? { walkId: attachment.id } : { routeId: attachment?.id };
}
