import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.js';
import type { Config } from './config.js';
import { createDatabase, createPool } from './database/connection.js';
import type { Dependencies } from './dependencies.js';
import { jobs } from './jobs/index.js';
import { startJobQueue } from './jobs/jobQueue.js';
import { createLogger } from './logger.js';
import { createSmtpMailer, type Mailer } from './mail/mailer.js';
import { createRealtime } from './realtime/realtime.js';
import { startNotificationDispatcher } from './resources/notifications/dispatcher.js';
import { createFileStorage, type MediaStorage } from './storage/mediaStorage.js';

export interface ServerOptions extends AppOptions {
  logger?: Logger;
  mailer?: Mailer;
  mediaStorage?: MediaStorage;
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting work, and waits for running jobs and requests. */
  stop(): Promise<void>;
}

// Above the 60 s idle timeout of common proxies, which would otherwise reuse a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function createHttpServer(app: RequestListener): Server {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  // close() ends only the connections that are idle at that moment; the others end here.
  httpServer.on('request', (request, response) => {
    response.once('finish', () => {
      if (!httpServer.listening) {
        request.socket.destroySoon();
      }
    });
  });
  return httpServer;
}

/** Serves the API and sockets. The caller starts job workers, with `jobQueue.startWorkers`. */
export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const logger = options.logger ?? createLogger(config);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, error =>
    logger.warn({ error }, 'Idle database connection failed'),
  );
  const core = { config, logger, pool, database: createDatabase(pool) };
  const realtime = createRealtime(core, options.cors);
  const dependencies: Dependencies = {
    ...core,
    realtime,
    jobQueue: await startJobQueue(pool, logger, jobs),
    mailer: options.mailer ?? createSmtpMailer(config),
    mediaStorage: options.mediaStorage ?? (await createFileStorage(config.mediaDirectory)),
  };

  const httpServer = createHttpServer(createApp(dependencies, options));
  realtime.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');
  const notificationDispatcher = startNotificationDispatcher(dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await notificationDispatcher.stop();
      await dependencies.jobQueue.stop();
      await realtime.close();
      await pool.end();
    },
  };
}
