import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema } from '../../schemas/pagination.js';
import { commentPageSchema, commentSchema, newCommentSchema } from './schemas.js';
import { addComment, listPostComments, removeComment } from './service.js';

const listComments = defineOperation({
  operationId: 'listComments',
  summary: 'List a post’s comments, newest first',
  method: 'get',
  path: '/posts/:id/comments',
  params: idParamsSchema,
  query: timePageQuerySchema,
  response: commentPageSchema,
  handler: context => listPostComments(context, context.params.id, context.query),
});

const createComment = defineOperation({
  operationId: 'createComment',
  summary: 'Comment on a post; emits comment:new to the post’s topic',
  method: 'post',
  path: '/posts/:id/comments',
  params: idParamsSchema,
  body: newCommentSchema,
  response: commentSchema,
  status: 201,
  handler: context => addComment(context, context.params.id, context.body),
});

const deleteComment = defineOperation({
  operationId: 'deleteComment',
  summary: 'Delete one’s own comment, or any comment on one’s own post',
  method: 'delete',
  path: '/comments/:id',
  params: idParamsSchema,
  handler: context => removeComment(context, context.params.id),
});

export const commentOperations = [listComments, createComment, deleteComment];
