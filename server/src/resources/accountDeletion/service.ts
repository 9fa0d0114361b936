import type { ViewerContext } from '../../http/defineOperation.js';
import { emitAttendanceChanges } from '../attendance/service.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { withdrawFromEvents } from '../events/service.js';
import { updateUser } from '../me/queries.js';
import { purgeDeletedUsersJob } from './jobs.js';
import { anonymizeContributions } from './queries.js';

/** Access ends and content disappears when this commits. A job then removes the rows and files. */
export async function requestAccountDeletion(context: ViewerContext): Promise<void> {
  const { database, jobQueue, viewerId } = context;
  const eventIds = await database.transaction().execute(async transaction => {
    const { email } = await updateUser(transaction, viewerId, { deletionRequestedAt: new Date() });
    await revokeUserSessions(transaction, viewerId);
    await transaction.deleteFrom('emailCodes').where('email', '=', email).execute();
    await anonymizeContributions(transaction, viewerId);
    await jobQueue.enqueue(transaction, purgeDeletedUsersJob, {});
    return withdrawFromEvents(transaction, viewerId);
  });
  await emitAttendanceChanges(context, eventIds);
}
