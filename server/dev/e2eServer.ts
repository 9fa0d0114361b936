/**
 * A disposable server for one Playwright worker. Prints {apiUrl, controlUrl, databaseUrl} as one
 * JSON line, and deletes its database and files on SIGTERM or when standard input closes.
 */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '../src/logger.js';
import { startServer, type RunningServer } from '../src/server.js';
import { stopOnSignal } from '../src/shutdown.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { createControlApp } from './e2eControl.js';
import { loadDevelopmentConfig } from './environment.js';
import { referenceSeeds, runSeeds } from './seeds/index.js';
import { startSmtpInbox } from './smtpInbox.js';

const HOST = '127.0.0.1';

const inbox = await startSmtpInbox();
const databaseUrl = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'pramble-media-'));
let server: RunningServer | undefined;

async function deleteResources(): Promise<void> {
  await server?.stop();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true, force: true });
}

process.stdin.on('end', stopOnSignal(deleteResources)).resume();

try {
  const config = loadDevelopmentConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: inbox.url,
    HOST,
    PORT: '0',
  });
  const logger = createLogger(config, process.stderr);
  server = await startServer(config, { logger, cors: { origin: true, maxAge: 600 } });
  const { dependencies, port } = server;
  await runSeeds(dependencies, referenceSeeds);
  await dependencies.jobQueue.startWorkers(dependencies);

  const controlServer = createControlApp(dependencies, inbox).listen(0, HOST);
  await once(controlServer, 'listening');
  const controlUrl = `http://${HOST}:${(controlServer.address() as AddressInfo).port}`;
  console.log(JSON.stringify({ apiUrl: `http://${HOST}:${port}`, controlUrl, databaseUrl }));
} catch (error) {
  await deleteResources();
  throw error;
}
