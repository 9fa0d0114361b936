import type { InferResult } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createOnce } from '../../database/createOnce.js';
import { isCommentVisible } from '../../database/visibility.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { isAfterCursor, toPage, type Page, type TimePageQuery } from '../../schemas/pagination.js';
import type { SignPhotoUrl } from '../media/photoUrls.js';
import { requireVisiblePost } from '../posts/queries.js';
import { selectUserSummary, toUserSummary } from '../users/userSummary.js';
import type { Comment, NewComment } from './schemas.js';

function selectComments(database: Database, viewerId: string) {
  return database
    .selectFrom('comments')
    .select(['id', 'postId', 'text', 'createdAt'])
    .select(selectUserSummary('comments.authorId').as('author'))
    .where(isCommentVisible(viewerId));
}

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

function getComment(database: Database, viewerId: string, id: string): Promise<CommentRow> {
  return selectComments(database, viewerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('comment'));
}

function toComment(row: CommentRow, signPhotoUrl: SignPhotoUrl): Comment {
  return {
    id: row.id,
    postId: row.postId,
    authorId: row.author.id,
    author: toUserSummary(row.author, signPhotoUrl),
    text: row.text,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listPostComments(
  { database, viewerId, signPhotoUrl }: ViewerContext,
  postId: string,
  { cursor, limit }: TimePageQuery,
): Promise<Page<Comment>> {
  await requireVisiblePost(database, viewerId, postId);
  const rows = await selectComments(database, viewerId)
    .where('postId', '=', postId)
    .where(isAfterCursor(['createdAt', 'id'], 'desc', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.createdAt, row.id],
    row => toComment(row, signPhotoUrl),
  );
}

export async function addComment(
  { database, realtime, viewerId: authorId, signPhotoUrl }: ViewerContext,
  postId: string,
  { id, text }: NewComment,
): Promise<Comment> {
  await requireVisiblePost(database, authorId, postId);
  const isCreated = await createOnce(
    database,
    { table: 'comments', id, ownerId: authorId },
    transaction =>
      transaction.insertInto('comments').values({ id, postId, authorId, text }).execute(),
  );
  if (isCreated) {
    const payload = { id, postId, authorId, text };
    realtime.emitToTopic(`post:${postId}`, 'comment:new', payload, { actorId: authorId });
  }
  return toComment(await getComment(database, authorId, id), signPhotoUrl);
}

export async function removeComment(
  { database, viewerId }: ViewerContext,
  id: string,
): Promise<void> {
  const comment = await getComment(database, viewerId, id);
  if (comment.author.id !== viewerId) {
    const post = await requireVisiblePost(database, viewerId, comment.postId);
    if (post.authorId !== viewerId) {
      throw createForbiddenError('You can only delete your own comments, or those on your posts.');
    }
  }
  await database.deleteFrom('comments').where('id', '=', id).execute();
}
