import type { ViewerContext } from '../../http/defineOperation.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { updateUser } from '../me/queries.js';
import { purgeDeletedUsersJob } from './jobs.js';
import { anonymizeContributions } from './queries.js';

/** Access ends and content disappears when this commits. A job then removes the rows and files. */
export function requestAccountDeletion(context: ViewerContext): Promise<void> {
  const { database, jobQueue, viewerId } = context;
  return database.transaction().execute(async transaction => {
    const { email } = await updateUser(transaction, viewerId, { deletionRequestedAt: new Date() });
    await revokeUserSessions(transaction, viewerId);
    await transaction.deleteFrom('emailCodes').where('email', '=', email).execute();
    await anonymizeContributions(transaction, viewerId);
    await jobQueue.enqueue(transaction, purgeDeletedUsersJob, {});
  });
}
