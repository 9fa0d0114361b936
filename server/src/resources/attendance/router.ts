import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema, idSchema } from '../../schemas/common.js';
import {
  createPageSchema,
  isAfterCursor,
  timePageQuerySchema,
  toPage,
} from '../../schemas/pagination.js';
import { getEvent, requireVisibleEvent, selectVisibleAttendees } from '../events/queries.js';
import { assertHost } from '../events/rules.js';
import { eventSchema } from '../events/schemas.js';
import { toUserSummary, userSummarySchema } from '../users/userSummary.js';
import { joinEvent, leaveEvent, removeAttendee } from './service.js';

export const attendanceOperations = [
  defineOperation({
    operationId: 'joinEvent',
    summary: 'Go to an event; emits attendance:changed to its topic',
    method: 'post',
    path: '/events/:id/attendance',
    params: idParamsSchema,
    response: eventSchema,
    async handler(context) {
      await joinEvent(context, context.params.id);
      return getEvent(context, context.params.id);
    },
  }),
  defineOperation({
    operationId: 'leaveEvent',
    summary: 'Stop going to an event; emits attendance:changed to its topic',
    method: 'delete',
    path: '/events/:id/attendance',
    params: idParamsSchema,
    response: eventSchema,
    async handler(context) {
      await leaveEvent(context, context.params.id);
      return getEvent(context, context.params.id);
    },
  }),
  defineOperation({
    operationId: 'listAttendees',
    summary: 'List the attendees of one’s own event, in order of joining',
    method: 'get',
    path: '/events/:id/attendees',
    params: idParamsSchema,
    query: timePageQuerySchema,
    response: createPageSchema('AttendeePage', userSummarySchema),
    async handler({ database, viewerId, signPhotoUrl, params, query }) {
      assertHost(await requireVisibleEvent(database, viewerId, params.id), viewerId);
      const rows = await selectVisibleAttendees(database, viewerId, params.id)
        .where(isAfterCursor(['createdAt', 'userId'], 'asc', query.cursor))
        .limit(query.limit + 1)
        .execute();
      return toPage(
        rows,
        query.limit,
        row => [row.createdAt, row.userId],
        row => toUserSummary(row.user, signPhotoUrl),
      );
    },
  }),
  defineOperation({
    operationId: 'removeAttendee',
    summary: 'Remove an attendee from one’s own event; they cannot join it again',
    method: 'delete',
    path: '/events/:id/attendees/:userId',
    params: idParamsSchema.extend({ userId: idSchema }),
    handler: context => removeAttendee(context, context.params.id, context.params.userId),
  }),
];
