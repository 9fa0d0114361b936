import { io } from 'socket.io-client';
import type { Session } from '../api/session';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { RealtimeEvents, Topic } from './realtimeEvents';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RealtimeClient {
  /** Receives the event from every subscribed topic, and when it is addressed to the user. */
  on<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): Unsubscribe;
  /** Runs after every connection. Events are not replayed, so the listener should refetch. */
  onConnect(listener: () => void): Unsubscribe;
  /** `onSettled` runs when the server accepts or refuses the topic, also after a reconnection. */
  subscribe(topic: Topic, onSettled: () => void): Unsubscribe;
  dispose(): void;
}

interface RealtimeOptions {
  services: Pick<Services, 'apiUrl' | 'connectivity' | 'lifecycle'>;
  session: Pick<Session, 'getAccessToken' | 'replaceAccessToken'>;
  userId: string;
}

/** Keeps one socket connected while the phone is online. */
export function createRealtimeClient({
  services,
  session,
  userId,
}: RealtimeOptions): RealtimeClient {
  const subscriptions = new Set<{ topic: Topic; onSettled(): void }>();
  let lastToken = '';
  let refusedToken: string | null = null;
  let retryCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let isOnline = false;

  const socket = io(services.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    auth: sendCredentials => void refreshToken().then(() => sendCredentials({ token: lastToken })),
  });

  async function refreshToken() {
    try {
      lastToken = await (refusedToken === null
        ? session.getAccessToken(userId)
        : session.replaceAccessToken(userId, refusedToken));
      refusedToken = null;
    } catch {
      // The server refuses the stale token, which schedules the next attempt.
    }
  }

  function reconnect() {
    clearTimeout(retryTimeoutId);
    if (!socket.connected) {
      // Disconnecting first cancels the library's backoff and any handshake in progress.
      socket.disconnect().connect();
    }
  }

  function disconnect() {
    clearTimeout(retryTimeoutId);
    socket.disconnect();
  }

  /** The library retries lost connections, but not those that the server refused or ended. */
  function scheduleReconnection() {
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
    retryCount += 1;
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(reconnect, delayMs);
  }

  socket.on('connect', () => {
    retryCount = 0;
    subscriptions.forEach(({ topic, onSettled }) => socket.emit('subscribe', topic, onSettled));
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      refusedToken = lastToken;
    }
    if (!socket.active) {
      scheduleReconnection();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      scheduleReconnection();
    }
  });

  const stopWatchingConnectivity = services.connectivity.subscribe(isNowOnline => {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      (isOnline ? reconnect : disconnect)();
    }
  });
  const stopWatchingLifecycle = services.lifecycle.subscribe(isForeground => {
    if (isForeground && isOnline) {
      reconnect();
    }
  });

  function addListener<Payload>(name: string, listener: (payload: Payload) => void): Unsubscribe {
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }

  return {
    on: addListener,
    onConnect: listener => addListener('connect', listener),

    subscribe(topic, onSettled) {
      const subscription = { topic, onSettled: () => onSettled() };
      subscriptions.add(subscription);
      if (socket.connected) {
        socket.emit('subscribe', topic, subscription.onSettled);
      }
      return () => {
        subscriptions.delete(subscription);
        const isTopicInUse = [...subscriptions].some(other => other.topic === topic);
        if (socket.connected && !isTopicInUse) {
          socket.emit('unsubscribe', topic);
        }
      };
    },

    dispose() {
      stopWatchingConnectivity();
      stopWatchingLifecycle();
      disconnect();
    },
  };
}
