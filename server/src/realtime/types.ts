import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Session } from '../resources/auth/accessTokens.js';
import type { Topic } from './topics.js';

export interface TopicMessage {
  topic: Topic;
  eventName: string;
  payload: object;
  actorId?: string;
}

interface ClientEvents {
  subscribe(topic: unknown, acknowledge: unknown): void;
  unsubscribe(topic: unknown): void;
}

interface ClusterEvents {
  deliver(message: TopicMessage): void;
}

export type SocketServer = Server<ClientEvents, DefaultEventsMap, ClusterEvents, Session>;
export type ClientSocket = Socket<ClientEvents, DefaultEventsMap, ClusterEvents, Session>;
