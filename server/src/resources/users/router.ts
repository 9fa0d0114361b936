import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema } from '../../schemas/pagination.js';
import { getProfile, listFollows, searchPeople } from './queries.js';
import { personPageSchema, profileSchema, userSearchQuerySchema } from './schemas.js';

const searchUsers = defineOperation({
  operationId: 'searchUsers',
  summary: 'Find other users by display name',
  method: 'get',
  path: '/users',
  query: userSearchQuerySchema,
  response: personPageSchema,
  handler: context => searchPeople(context, context.query),
});

const getUserProfile = defineOperation({
  operationId: 'getUserProfile',
  summary: 'Get a user’s public profile',
  method: 'get',
  path: '/users/:id',
  params: idParamsSchema,
  response: profileSchema,
  handler: context => getProfile(context, context.params.id),
});

const listFollowers = defineOperation({
  operationId: 'listFollowers',
  summary: 'List a user’s followers, newest first',
  method: 'get',
  path: '/users/:id/followers',
  params: idParamsSchema,
  query: timePageQuerySchema,
  response: personPageSchema,
  handler: context => listFollows(context, context.params.id, 'followers', context.query),
});

const listFollowing = defineOperation({
  operationId: 'listFollowing',
  summary: 'List the users whom a user follows, newest first',
  method: 'get',
  path: '/users/:id/following',
  params: idParamsSchema,
  query: timePageQuerySchema,
  response: personPageSchema,
  handler: context => listFollows(context, context.params.id, 'following', context.query),
});

export const userOperations = [searchUsers, getUserProfile, listFollowers, listFollowing];
