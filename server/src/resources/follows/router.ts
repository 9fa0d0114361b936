import { z } from 'zod';
import { defineOperation } from '../../http/defineOperation.js';
import { createFieldError } from '../../http/errors.js';
import { idParamsSchema, idSchema } from '../../schemas/common.js';
import { lockUserPair } from '../users/lockUserPair.js';
import { assertUserVisible } from '../users/queries.js';

const createFollow = defineOperation({
  operationId: 'createFollow',
  summary: 'Follow a user',
  method: 'post',
  path: '/follows',
  body: z.object({ followeeId: idSchema }),
  async handler({ database, viewerId, body: { followeeId } }) {
    if (followeeId === viewerId) {
      throw createFieldError('followeeId', 'You can’t follow yourself.');
    }
    await database.transaction().execute(async transaction => {
      await lockUserPair(transaction, [viewerId, followeeId]);
      await assertUserVisible(transaction, viewerId, followeeId);
      await transaction
        .insertInto('follows')
        .values({ followerId: viewerId, followeeId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    });
  },
});

const deleteFollow = defineOperation({
  operationId: 'deleteFollow',
  summary: 'Unfollow the user with this ID',
  method: 'delete',
  path: '/follows/:id',
  params: idParamsSchema,
  async handler({ database, viewerId, params }) {
    await database
      .deleteFrom('follows')
      .where('followerId', '=', viewerId)
      .where('followeeId', '=', params.id)
      .execute();
  },
});

export const followOperations = [createFollow, deleteFollow];
