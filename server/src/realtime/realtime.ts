import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { CorsOptions } from 'cors';
import pLimit from 'p-limit';
import { Server } from 'socket.io';
import type { Dependencies } from '../dependencies.js';
import { createTokenAuthenticator } from '../resources/auth/accessTokens.js';
import { createAdapterPool } from './adapterPool.js';
import { deliverMessage, disconnectUnauthenticated } from './delivery.js';
import { handleSubscriptions } from './subscriptions.js';
import type { Topic } from './topics.js';
import type { SocketServer, TopicMessage } from './types.js';

/**
 * Emit after the transaction commits. Every subscriber receives the same payload, so it holds IDs
 * and counts, never a signed URL or anything else that depends on the viewer.
 */
export interface Realtime {
  /** Subscribers who may not see the user `actorId` are skipped. */
  emitToTopic(
    topic: Topic,
    eventName: string,
    payload: object,
    options?: { actorId: string },
  ): void;
  emitToUser(userId: string, eventName: string, payload: object): void;
}

interface RealtimeServer extends Realtime {
  attach(httpServer: HttpServer): void;
  /** Disconnects every socket, closes the attached HTTP server and waits for its requests. */
  close(): Promise<void>;
}

type RealtimeDependencies = Pick<Dependencies, 'config' | 'database' | 'logger' | 'pool'>;

const SESSION_CHECK_INTERVAL_MS = 2000;
const MAX_CLIENT_MESSAGE_BYTES = 10_000;

function authenticateSockets(io: SocketServer, dependencies: RealtimeDependencies): void {
  const authenticateToken = createTokenAuthenticator(dependencies);
  io.use(async (socket, next) => {
    try {
      const session = await authenticateToken(socket.handshake.auth.token);
      if (!session) {
        next(new Error('unauthorized'));
        return;
      }
      socket.data = session;
      next();
    } catch (error) {
      dependencies.logger.error({ error }, 'Socket authentication failed');
      // Unlike a refusal, a closed transport makes the client try again.
      socket.conn.close();
    }
  });
}

export function createRealtime(
  dependencies: RealtimeDependencies,
  cors?: CorsOptions,
): RealtimeServer {
  const { config, database, logger } = dependencies;
  const logError = (error: unknown) => logger.warn({ error }, 'Realtime operation failed');
  const adapterPool = createAdapterPool(config.databaseUrl, logError);
  const io: SocketServer = new Server({
    adapter: createAdapter(adapterPool, { errorHandler: logError }),
    cors,
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  authenticateSockets(io, dependencies);
  io.on('connection', socket => handleSubscriptions(socket, database, logger));

  const runInOrder = pLimit(1);
  function deliver(message: TopicMessage): void {
    runInOrder(() => deliverMessage(io, database, message)).catch(logError);
  }
  io.on('deliver', deliver);

  function publish(message: TopicMessage): void {
    io.serverSideEmit('deliver', message);
    deliver(message);
  }

  const sessionTimer = setInterval(() => {
    disconnectUnauthenticated(database, [...io.sockets.sockets.values()]).catch(logError);
  }, SESSION_CHECK_INTERVAL_MS);

  return {
    emitToTopic: (topic, eventName, payload, options) =>
      publish({ topic, eventName, payload, ...options }),
    emitToUser: (userId, eventName, payload) =>
      publish({ topic: `user:${userId}`, eventName, payload }),
    attach: httpServer => void io.attach(httpServer),
    async close() {
      clearInterval(sessionTimer);
      await io.close();
      await adapterPool.end();
    },
  };
}
