import type { ReactElement } from 'react';
import { useCommentsQuery } from '../../api/comments';
import { getPageItems } from '../../api/pagination';
import type { Post } from '../../api/postCache';
import { Button } from '../common/Button';
import { RetryBanner } from '../common/RetryBanner';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { PeopleSkeleton } from '../people/PersonRow';
import { CommentRow } from './CommentRow';

/** The latest comments in reading order, under a button that loads earlier ones. */
export function CommentSection({ post }: { post: Post }): ReactElement {
  const query = useCommentsQuery(post.id);
  const comments = getPageItems(query.data).reverse();
  return (
    <Section title="Comments">
      {query.isPending && <PeopleSkeleton rowCount={2} />}
      {(query.isLoadingError || query.isFetchNextPageError) && (
        <RetryBanner
          error={query.error}
          onRetry={query.data ? query.fetchNextPage : query.refetch}
        />
      )}
      {query.hasNextPage && (
        <Button
          label="Show earlier comments"
          variant="link"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {query.data && comments.length === 0 && (
        <Text color="textMuted">No comments yet. Be the first to say something kind.</Text>
      )}
      {comments.map(comment => (
        <CommentRow key={comment.id} comment={comment} postAuthorId={post.authorId} />
      ))}
    </Section>
  );
}
