import type { Logger } from 'pino';
import type { Database } from '../database/connection.js';
import { canAccessTopic, isTopic } from './topics.js';
import type { ClientSocket } from './types.js';

const MAX_TOPICS_PER_SOCKET = 100;

/** Joins the user's own topic, and serves the `subscribe` and `unsubscribe` events. */
export function handleSubscriptions(socket: ClientSocket, database: Database, logger: Logger) {
  const { userId } = socket.data;
  void socket.join(`user:${userId}`);

  async function subscribe(topic: unknown): Promise<boolean> {
    if (!isTopic(topic) || socket.rooms.size >= MAX_TOPICS_PER_SOCKET) {
      return false;
    }
    // Joining first keeps an immediate unsubscribe in order. Delivery checks access again.
    void socket.join(topic);
    const isAllowed = await canAccessTopic(database, userId, topic);
    if (!isAllowed) {
      void socket.leave(topic);
    }
    return isAllowed;
  }

  socket.on('subscribe', async (topic, acknowledge) => {
    try {
      const isSubscribed = await subscribe(topic);
      if (typeof acknowledge === 'function') {
        acknowledge({ isSubscribed });
      }
    } catch (error) {
      logger.error({ error }, 'Subscription failed');
      // Closing the transport makes the client reconnect and subscribe again.
      socket.conn.close();
    }
  });

  socket.on('unsubscribe', topic => {
    if (isTopic(topic)) {
      void socket.leave(topic);
    }
  });
}
