import dotenv from 'dotenv';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { startServer } from './server.js';
import { exitWithMessage, stopOnSignal } from './shutdown.js';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const { dependencies, port, stop } = await startServer(config);
  const { jobQueue, logger } = dependencies;
  // pg-boss does not await the query that settles a batch, so a database outage would end the process.
  process.on('unhandledRejection', error => logger.error({ error }, 'Unhandled rejection'));
  await jobQueue.startWorkers(dependencies);
  stopOnSignal(stop);
  logger.info({ port }, 'Listening');
}

dotenv.config({ quiet: true });
await runServer().catch(exitWithMessage);
