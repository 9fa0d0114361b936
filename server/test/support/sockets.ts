import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { TestServer } from './testServer.js';

export function waitForEvent(socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Connects until the test ends. `socket.received` lists each `[eventName, payload]`. */
export async function connectSocket(server: TestServer, user: { accessToken: unknown }) {
  const socket = io(server.url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const received = [];
  socket.onAny((eventName, payload) => received.push([eventName, payload]));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return Object.assign(socket, { received });
}

/** Delivery is ordered, so everything that `server` emitted earlier has arrived afterwards. */
export async function flushEvents(server: TestServer, user, socket) {
  const arrival = waitForEvent(socket, 'flush');
  server.realtime.emitToUser(user.id, 'flush', {});
  await arrival;
  return socket.received.filter(([eventName]) => eventName !== 'flush');
}
