import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { toPost } from './mappers.js';
import { getPost, requireVisiblePost } from './queries.js';
import { newPostSchema, postSchema } from './schemas.js';
import { publishPost, removePost } from './service.js';

const createPost = defineOperation({
  operationId: 'createPost',
  summary: 'Post a walk, a route or photos; posting a walk makes it public',
  method: 'post',
  path: '/posts',
  body: newPostSchema,
  response: postSchema,
  status: 201,
  async handler({ database, viewerId, signPhotoUrl, body }) {
    await publishPost(database, viewerId, body);
    return toPost(await getPost(database, viewerId, body.id), signPhotoUrl);
  },
});

const readPost = defineOperation({
  operationId: 'getPost',
  summary: 'Get a post',
  method: 'get',
  path: '/posts/:id',
  params: idParamsSchema,
  response: postSchema,
  async handler({ database, viewerId, signPhotoUrl, params }) {
    return toPost(await getPost(database, viewerId, params.id), signPhotoUrl);
  },
});

const deletePost = defineOperation({
  operationId: 'deletePost',
  summary: 'Delete one’s own post, with its comments and likes',
  method: 'delete',
  path: '/posts/:id',
  params: idParamsSchema,
  handler: context => removePost(context, context.params.id),
});

const likePost = defineOperation({
  operationId: 'likePost',
  summary: 'Like a post',
  method: 'put',
  path: '/posts/:id/like',
  params: idParamsSchema,
  async handler({ database, viewerId, params }) {
    await requireVisiblePost(database, viewerId, params.id);
    await database
      .insertInto('likes')
      .values({ postId: params.id, userId: viewerId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
});

const unlikePost = defineOperation({
  operationId: 'unlikePost',
  summary: 'Remove one’s like from a post',
  method: 'delete',
  path: '/posts/:id/like',
  params: idParamsSchema,
  async handler({ database, viewerId, params }) {
    await database
      .deleteFrom('likes')
      .where('postId', '=', params.id)
      .where('userId', '=', viewerId)
      .execute();
  },
});

export const postOperations = [createPost, readPost, deletePost, likePost, unlikePost];
