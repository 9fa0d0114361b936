import { z } from 'zod';
import { defineJob } from '../jobs/defineJob.js';
import { refreshStaleAccessibility } from './reports.js';

/** Catches what an import leaves: routes published while it ran, or an interrupted refresh. */
export const refreshStaleAccessibilityJob = defineJob({
  name: 'refresh-stale-accessibility',
  payload: z.object({}),
  schedule: '40 3 * * *',
  run: ({ database }) => refreshStaleAccessibility(database),
});
