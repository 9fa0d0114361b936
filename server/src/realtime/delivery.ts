import type { Database } from '../database/connection.js';
import { filterActiveSessionIds } from '../resources/auth/accessTokens.js';
import { canAccessTopic, canSeeUser } from './topics.js';
import type { ClientSocket, SocketServer, TopicMessage } from './types.js';

/** Disconnects sockets whose token has expired or been revoked, and returns the others. */
export async function disconnectUnauthenticated(
  database: Database,
  sockets: ClientSocket[],
): Promise<ClientSocket[]> {
  if (sockets.length === 0) {
    return [];
  }
  const sessionIds = sockets.map(socket => socket.data.sessionId);
  const activeSessionIds = await filterActiveSessionIds(database, sessionIds);
  for (const socket of sockets) {
    const { sessionId, accessTokenExpiresAtMs } = socket.data;
    if (!activeSessionIds.has(sessionId) || accessTokenExpiresAtMs <= Date.now()) {
      socket.disconnect(true);
    }
  }
  return sockets.filter(socket => socket.connected);
}

/**
 * Sends a message to this process's subscribers. Access is checked for each one at delivery,
 * because it can end without the server's knowledge, as when a moderator runs an UPDATE.
 */
export async function deliverMessage(
  io: SocketServer,
  database: Database,
  { topic, eventName, payload, actorId }: TopicMessage,
): Promise<void> {
  const socketIds = [...(io.sockets.adapter.rooms.get(topic) ?? [])];
  const subscribers = socketIds.flatMap(socketId => io.sockets.sockets.get(socketId) ?? []);
  for (const socket of await disconnectUnauthenticated(database, subscribers)) {
    const { userId } = socket.data;
    if (!(await canAccessTopic(database, userId, topic))) {
      await socket.leave(topic);
    } else if (!actorId || (await canSeeUser(database, userId, actorId))) {
      socket.emit(eventName, payload);
    }
  }
}
