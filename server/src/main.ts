import dotenv from 'dotenv';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { startServer } from './server.js';
import { stopOnSignal } from './shutdown.js';

dotenv.config({ quiet: true });
const config = parseConfig(process.env);
await migrateDatabase(config.databaseUrl);

const { dependencies, port, stop } = await startServer(config);
await dependencies.jobQueue.startWorkers(dependencies);
stopOnSignal(stop);
dependencies.logger.info({ port }, 'Listening');
