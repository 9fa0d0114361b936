import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { JobQueue } from './jobs/jobQueue.js';
import type { Mailer } from './mail/mailer.js';
import type { Realtime } from './realtime/realtime.js';
import type { MediaStorage } from './storage/mediaStorage.js';

/** Passed to every operation handler and job. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  /** For libraries; queries use `database`. */
  pool: Pool;
  jobQueue: JobQueue;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  realtime: Realtime;
}
