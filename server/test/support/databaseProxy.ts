import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to PostgreSQL, until the test ends. Stopping it simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer({ noDelay: true }, socket => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  // The port stays bound, so that no other test's server can take it during the outage.
  function stop() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    stop();
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, stop, restart: () => void (isAvailable = true) };
}
