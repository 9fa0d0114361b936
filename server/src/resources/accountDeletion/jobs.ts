import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { defineJob } from '../../jobs/defineJob.js';
import { deleteUserMedia } from '../media/service.js';
import { anonymizeContributions, deleteReportsAboutUser } from './queries.js';

/** Each step is safe to repeat. The user's row goes last, because it marks the work as pending. */
async function purgeUser(dependencies: Dependencies, userId: string): Promise<void> {
  const { database } = dependencies;
  // A write that was in flight during the deletion may have added a route or a review.
  await anonymizeContributions(database, userId);
  await deleteReportsAboutUser(database, userId);
  await deleteUserMedia(dependencies, userId);
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** Runs after each deletion, and daily for any account that outlasted the retries. */
export const purgeDeletedUsersJob = defineJob({
  name: 'purge-deleted-users',
  payload: z.object({}),
  schedule: '13 3 * * *',
  async run(dependencies) {
    const users = await dependencies.database
      .selectFrom('users')
      .select('id')
      .where('isActive', '=', false)
      .where('deletionRequestedAt', 'is not', null)
      .execute();
    const failures: unknown[] = [];
    for (const { id } of users) {
      await purgeUser(dependencies, id).catch(error => failures.push(error));
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  },
});
