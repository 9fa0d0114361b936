import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { RealtimeEvents, Topic } from '../../src/realtime/realtimeEvents';
import type { InMemoryAccounts } from './accounts';

export interface InMemoryRealtime {
  server: Server;
  isSubscribed(topic: Topic): boolean;
  /** Without a topic, the event is addressed to the user. */
  emit<Name extends keyof RealtimeEvents>(
    name: Name,
    payload: RealtimeEvents[Name],
    topic?: Topic,
  ): void;
}

export function attachInMemoryRealtime(
  httpServer: HttpServer,
  accounts: InMemoryAccounts,
): InMemoryRealtime {
  const server = new Server(httpServer, { serveClient: false });
  server.use((socket, next) =>
    next(
      accounts.accessTokens.has(socket.handshake.auth.token)
        ? undefined
        : new Error('unauthorized'),
    ),
  );
  server.on('connection', socket => {
    socket.on('subscribe', (topic, acknowledge) => {
      void socket.join(topic);
      acknowledge({ isSubscribed: true });
    });
    socket.on('unsubscribe', topic => socket.leave(topic));
  });
  return {
    server,
    isSubscribed: topic => server.sockets.adapter.rooms.has(topic),
    emit: (name, payload, topic) => void server.to(topic ?? []).emit(name as string, payload),
  };
}
