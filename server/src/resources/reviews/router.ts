import { asPreparedStatement } from '../../database/preparedStatements.js';
import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema } from '../../schemas/pagination.js';
import { createRouteNotFoundError, selectVisibleRoute } from '../routes/queries.js';
import { listReviews } from './queries.js';
import { reviewInputSchema, reviewPageSchema, reviewSchema } from './schemas.js';
import { deleteOwnReview, saveOwnReview } from './service.js';

export const reviewOperations = [
  defineOperation({
    operationId: 'listReviews',
    summary: 'List a route’s reviews, newest first',
    method: 'get',
    path: '/routes/:id/reviews',
    params: idParamsSchema,
    query: timePageQuerySchema,
    response: reviewPageSchema,
    async handler(context) {
      const { database, viewerId, params, query } = context;
      await selectVisibleRoute(database, viewerId, params.id)
        .select('id')
        .modifyEnd(asPreparedStatement)
        .executeTakeFirstOrThrow(createRouteNotFoundError);
      return listReviews(context, params.id, query);
    },
  }),

  defineOperation({
    operationId: 'saveReview',
    summary: 'Review a route; posting again replaces your review',
    method: 'post',
    path: '/routes/:id/reviews',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: reviewSchema,
    handler: context => saveOwnReview(context, context.params.id, context.body),
  }),

  defineOperation({
    operationId: 'deleteReview',
    summary: 'Delete your review of a route',
    method: 'delete',
    path: '/routes/:id/reviews/mine',
    params: idParamsSchema,
    handler: context => deleteOwnReview(context, context.params.id),
  }),
];
