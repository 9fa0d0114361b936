import { sql } from 'kysely';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { emitAttendanceChanges, separateAttendance } from '../attendance/service.js';
import { lockUserPair } from '../users/lockUserPair.js';

/** Stores the block and ends every relationship between the two users. */
export async function blockUser(context: ViewerContext, blockedId: string): Promise<void> {
  const { database, viewerId: blockerId } = context;
  if (blockedId === blockerId) {
    throw createFieldError('blockedId', 'You can’t block yourself.');
  }
  // Not isUserVisible: blocking back someone who blocked first must work.
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', blockedId)
    .where('isActive', '=', true)
    .executeTakeFirstOrThrow(() => createNotFoundError('profile'));

  const eventIds = await database.transaction().execute(async transaction => {
    await lockUserPair(transaction, [blockerId, blockedId]);
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom('follows')
      .where(
        sql<boolean>`(follower_id, followee_id)
          IN ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`,
      )
      .execute();
    return separateAttendance(transaction, blockerId, blockedId);
  });
  await emitAttendanceChanges(context, eventIds);
}
