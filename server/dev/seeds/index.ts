import type { Dependencies } from '../../src/dependencies.js';
import { importSampleRegion } from '../sampleRegion.js';
import { insertSampleCommunity } from './community.js';
import { insertSampleEvents } from './events.js';
import { insertSampleReviews } from './reviews.js';
import { insertSampleRoutes } from './routes.js';
import { insertSeedUsers, seedUsers } from './users.js';

export interface SeedContext extends Dependencies {
  users: typeof seedUsers;
}

type Seed = (context: SeedContext) => Promise<unknown>;

/** Map and gazetteer data, which end-to-end tests also start with. Run in this order. */
export const referenceSeeds: Record<string, Seed> = {
  sampleRegion: ({ database }) => importSampleRegion(database),
};

/** Sample accounts and their content. Run in this order. */
export const contentSeeds: Record<string, Seed> = {
  users: ({ database }) => insertSeedUsers(database),
  routes: insertSampleRoutes,
  reviews: insertSampleReviews,
  events: insertSampleEvents,
  community: insertSampleCommunity,
};

/** Runs each seed that this database has not yet completed. */
export async function runSeeds(dependencies: Dependencies, seeds: Record<string, Seed>) {
  const { pool } = dependencies;
  await pool.query('CREATE TABLE IF NOT EXISTS completed_seeds (name text PRIMARY KEY)');
  for (const [name, seed] of Object.entries(seeds)) {
    const { rowCount } = await pool.query('SELECT FROM completed_seeds WHERE name = $1', [name]);
    if (rowCount === 0) {
      await seed({ ...dependencies, users: seedUsers });
      await pool.query('INSERT INTO completed_seeds VALUES ($1)', [name]);
    }
  }
}
