/** Development entry point: prepares and seeds the database, and prints emails. */
import type { Mailer } from '../src/mail/mailer.js';
import { startServer } from '../src/server.js';
import { exitWithMessage, stopOnSignal } from '../src/shutdown.js';
import { prepareDatabase } from './databases.js';
import { loadDevelopmentConfig } from './environment.js';
import { contentSeeds, referenceSeeds, runSeeds } from './seeds/index.js';
import { seedUsers, TEST_PASSWORD } from './seeds/users.js';

const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nEmail to ${to}: ${subject}\n${text}\n`);
  },
};

const config = loadDevelopmentConfig();
await prepareDatabase(config.databaseUrl).catch(exitWithMessage);

const options = { mailer: consoleMailer, cors: { origin: true, maxAge: 600 } };
const { dependencies, port, stop } = await startServer(config, options).catch(exitWithMessage);
stopOnSignal(stop);
await runSeeds(dependencies, { ...referenceSeeds, ...contentSeeds });
await dependencies.jobQueue.startWorkers(dependencies);

console.log(`API: http://localhost:${port}`);
console.log(`Test login: ${seedUsers.maya.email} / ${TEST_PASSWORD}`);
