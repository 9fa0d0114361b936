import { once } from 'node:events';
import { createServer } from 'node:http';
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

export interface ServerOptions extends AppOptions {
  logger?: Logger;
  mailer?: Mailer;
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

/** Serves the API. The caller starts job workers, with `jobQueue.startWorkers`. */
export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { logger = createLogger(config), mailer = createSmtpMailer(config) } = options;
  const pool = createPool(config.databaseUrl, config.databasePoolSize, error =>
    logger.warn({ error }, 'Idle database connection failed'),
  );
  const database = createDatabase(pool);
  const jobQueue = await startJobQueue(pool, logger, jobs);
  const dependencies: Dependencies = { config, logger, database, pool, jobQueue, mailer };

  const httpServer = createServer(createApp(dependencies, options));
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await once(httpServer.close(), 'close');
      await jobQueue.stop();
      await pool.end();
    },
  };
}
