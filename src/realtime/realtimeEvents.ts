import type { Schemas } from '../api/types';

export type Topic = `post:${string}` | `event:${string}`;

/** The payload of each event that the server emits. */
export interface RealtimeEvents {
  'comment:new': Pick<Schemas['Comment'], 'id' | 'postId' | 'authorId' | 'text'>;
  'event:updated': { eventId: string };
  'event:cancelled': { eventId: string };
  'attendance:changed': { eventId: string; goingCount: number };
  'notification:new': { id: string };
}
