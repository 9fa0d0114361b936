import express, { type Express } from 'express';
import type { Dependencies } from '../src/dependencies.js';
import { contentSeeds, runSeeds } from './seeds/index.js';
import type { SmtpInbox } from './smtpInbox.js';

const DEADLOCK_DETECTED = '40P01';

/** Map and gazetteer tables do not reference users, so the cascade leaves them. */
async function truncateUserData(dependencies: Dependencies): Promise<void> {
  try {
    await dependencies.pool.query('TRUNCATE users, email_codes, rate_limits CASCADE');
  } catch (error) {
    // A job or request of the previous test may still hold locks in another order.
    if ((error as { code?: string }).code !== DEADLOCK_DETECTED) {
      throw error;
    }
    await truncateUserData(dependencies);
  }
}

/** The endpoints by which end-to-end tests arrange and inspect their server. */
export function createControlApp(dependencies: Dependencies, inbox: SmtpInbox): Express {
  const { pool } = dependencies;
  return express()
    .post('/reset', async (_request, response) => {
      await pool.query('DELETE FROM pgboss.job');
      await truncateUserData(dependencies);
      await pool.query('DELETE FROM completed_seeds WHERE name = ANY ($1)', [
        Object.keys(contentSeeds),
      ]);
      inbox.emails.length = 0;
      response.status(204).end();
    })
    .post('/seed', async (_request, response) => {
      await runSeeds(dependencies, contentSeeds);
      response.status(204).end();
    })
    .get('/emails', ({ query }, response) => {
      response.json(inbox.emails.filter(({ to }) => query.to === undefined || to === query.to));
    });
}
