import { z } from 'zod';
import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema, idSchema, timestampSchema } from '../../schemas/common.js';
import {
  createPageSchema,
  isAfterCursor,
  timePageQuerySchema,
  toPage,
} from '../../schemas/pagination.js';
import { blockUser } from './service.js';

const blockedUserSchema = z
  .object({ id: idSchema, displayName: z.string(), blockedAt: timestampSchema })
  .meta({ id: 'BlockedUser' });

const listBlockedUsers = defineOperation({
  operationId: 'listBlockedUsers',
  summary: 'List the users whom the signed-in user has blocked, newest first',
  method: 'get',
  path: '/blocks',
  query: timePageQuerySchema,
  response: createPageSchema('BlockedUserPage', blockedUserSchema),
  async handler({ database, viewerId, query }) {
    const rows = await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['users.id', 'users.displayName', 'blocks.createdAt'])
      .where('blocks.blockerId', '=', viewerId)
      .where('users.isActive', '=', true)
      .where(isAfterCursor(['blocks.createdAt', 'users.id'], 'desc', query.cursor))
      .orderBy('blocks.createdAt', 'desc')
      .orderBy('users.id', 'desc')
      .limit(query.limit + 1)
      .execute();
    return toPage(
      rows,
      query.limit,
      row => [row.createdAt, row.id],
      ({ id, displayName, createdAt }) => ({ id, displayName, blockedAt: createdAt.toISOString() }),
    );
  },
});

const createBlock = defineOperation({
  operationId: 'createBlock',
  summary: 'Block a user: hides content in both directions and removes follows',
  method: 'post',
  path: '/blocks',
  body: z.object({ blockedId: idSchema }),
  handler: context => blockUser(context, context.body.blockedId),
});

const deleteBlock = defineOperation({
  operationId: 'deleteBlock',
  summary: 'Unblock the user with this ID',
  method: 'delete',
  path: '/blocks/:id',
  params: idParamsSchema,
  async handler({ database, viewerId, params }) {
    await database
      .deleteFrom('blocks')
      .where('blockerId', '=', viewerId)
      .where('blockedId', '=', params.id)
      .execute();
  },
});

export const blockOperations = [listBlockedUsers, createBlock, deleteBlock];
