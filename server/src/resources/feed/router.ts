import { z } from 'zod';
import { defineOperation } from '../../http/defineOperation.js';
import { createFieldError } from '../../http/errors.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema } from '../../schemas/pagination.js';
import { coordinateQuerySchema } from '../../schemas/query.js';
import { postPageSchema } from '../posts/schemas.js';
import { assertUserVisible } from '../users/queries.js';
import {
  createAuthorSource,
  createFollowingSource,
  createNearbySource,
  listPosts,
} from './queries.js';

const getFeed = defineOperation({
  operationId: 'getFeed',
  summary: 'List posts, newest first; the nearby tab needs lat and lng',
  method: 'get',
  path: '/feed',
  query: timePageQuerySchema.extend({
    tab: z.enum(['following', 'nearby']).default('following'),
    ...coordinateQuerySchema.partial().shape,
  }),
  response: postPageSchema,
  async handler(context) {
    const { tab, lat, lng } = context.query;
    if (tab === 'following') {
      return listPosts(context, createFollowingSource(context.viewerId), context.query);
    }
    if (lat === undefined || lng === undefined) {
      throw createFieldError('lat', 'Choose a place to see posts nearby.');
    }
    return listPosts(context, createNearbySource({ lat, lng }), context.query);
  },
});

const listUserPosts = defineOperation({
  operationId: 'listUserPosts',
  summary: 'List a user’s posts, newest first',
  method: 'get',
  path: '/users/:id/posts',
  params: idParamsSchema,
  query: timePageQuerySchema,
  response: postPageSchema,
  async handler(context) {
    await assertUserVisible(context.database, context.viewerId, context.params.id);
    return listPosts(context, createAuthorSource(context.params.id), context.query);
  },
});

export const feedOperations = [getFeed, listUserPosts];
