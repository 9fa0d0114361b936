import { z } from 'zod';
import { defineOperation } from '../../http/defineOperation.js';
import { createNotFoundError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { createTextSchema, idSchema } from '../../schemas/common.js';
import { enforceRateLimit } from '../auth/rateLimits.js';

const newReportSchema = z
  .object({
    targetType: z.enum(['post', 'comment', 'review', 'event', 'user', 'route']),
    targetId: idSchema,
    reason: createTextSchema('Reason', limits.reportReason),
  })
  .meta({ id: 'NewReport' });

const createReport = defineOperation({
  operationId: 'createReport',
  summary: 'Report content or a user to the moderators',
  method: 'post',
  path: '/reports',
  body: newReportSchema,
  async handler(context) {
    const { database, viewerId, body } = context;
    // Blocks are ignored here, or an author could escape a report by blocking the reader.
    await database
      .selectFrom('reportTargets')
      .select('targetId')
      .where('targetType', '=', body.targetType)
      .where('targetId', '=', body.targetId)
      .where('hidden', '=', false)
      .executeTakeFirstOrThrow(() => createNotFoundError(body.targetType));
    await enforceRateLimit(context, 'dailyReportsByUser', viewerId);
    await database
      .insertInto('reports')
      .values({ ...body, reporterId: viewerId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
});

export const reportOperations = [createReport];
