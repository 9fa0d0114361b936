import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './defineJob.js';

export interface JobQueue {
  /** Given a transaction, the job exists only if that transaction commits. */
  enqueue<Payload extends object>(
    database: Database,
    job: Job<Payload>,
    payload: Payload,
  ): Promise<void>;
  /** Polls for jobs and registers recurring ones, until `stop`. */
  startWorkers(dependencies: Dependencies): Promise<void>;
  /** Runs one batch of each job's due entries now, and returns how many ran. */
  runDueJobs(dependencies: Dependencies): Promise<number>;
  stop(): Promise<void>;
}

// Doubling from 5 s, the retries span more than a week.
const RETRY_POLICY = { retryLimit: 20, retryDelay: 5, retryBackoff: true };
const BATCH_SIZE = 10;

async function runBatch(
  boss: PgBoss,
  dependencies: Dependencies,
  job: Job,
  entries: PgBoss.Job<unknown>[],
): Promise<void> {
  // Each entry is settled separately, so that one failure does not repeat the others.
  for (const { id, data } of entries) {
    try {
      await job.run(dependencies, job.payload.parse(data ?? {}));
      // Deleted, not archived: a payload may name a user whose account is later purged.
      await boss.deleteJob(job.name, id);
    } catch (error) {
      dependencies.logger.error({ error, job: job.name }, 'Job failed');
      await boss.fail(job.name, id);
    }
  }
}

/** pg-boss deadlocks when several instances create a queue at once, so they do it in sequence. */
async function createQueues(boss: PgBoss, pool: Pool, jobs: Job[]): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`SELECT pg_advisory_lock(hashtextextended('create-job-queues', 0))`);
    await boss.start();
    for (const { name } of jobs) {
      await boss.createQueue(name, { name, ...RETRY_POLICY });
    }
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}

export async function startJobQueue(pool: Pool, logger: Logger, jobs: Job[]): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', error => logger.error({ error }, 'Job queue failed'));
  await createQueues(boss, pool, jobs);

  return {
    async enqueue(database, { name }, payload) {
      const executeSql = (text: string, values: unknown[]) =>
        database.executeQuery(CompiledQuery.raw(text, values));
      if (!(await boss.send(name, payload, { db: { executeSql } }))) {
        throw new Error(`Job "${name}" is not listed in jobs/index.ts`);
      }
    },
    async startWorkers(dependencies) {
      for (const job of jobs) {
        await boss.work(job.name, { batchSize: BATCH_SIZE, pollingIntervalSeconds: 1 }, entries =>
          runBatch(boss, dependencies, job, entries),
        );
        if (job.schedule) {
          await boss.schedule(job.name, job.schedule);
        }
      }
    },
    async runDueJobs(dependencies) {
      let entryCount = 0;
      for (const job of jobs) {
        const entries = await boss.fetch(job.name, { batchSize: BATCH_SIZE });
        await runBatch(boss, dependencies, job, entries);
        entryCount += entries.length;
      }
      return entryCount;
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
