import { z } from 'zod';
import { limits } from '../../limits.js';
import { createTextSchema, idSchema, timestampSchema } from '../../schemas/common.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { userSummarySchema } from '../users/userSummary.js';

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    authorId: idSchema,
    author: userSummarySchema,
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = createPageSchema('CommentPage', commentSchema);

export const newCommentSchema = z
  .object({ id: idSchema, text: createTextSchema('Comment', limits.commentText) })
  .meta({ id: 'NewComment' });
export type NewComment = z.infer<typeof newCommentSchema>;
