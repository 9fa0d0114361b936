import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { getPageItems } from '../../api/pagination';
import type { Post } from '../../api/postCache';
import type { PostsQuery } from '../../api/posts';
import { useUploads } from '../../hooks/useUploads';
import { PagedList } from '../common/PagedList';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { QueuedPostCard } from './QueuedPostCard';

interface PostListProps {
  query: PostsQuery;
  /** Puts the user's queued and refused posts first. */
  showsQueuedPosts: boolean;
  header?: ReactElement;
  emptyView: ReactElement;
}

export function PostList({
  query,
  showsQueuedPosts,
  header,
  emptyView,
}: PostListProps): ReactElement {
  const navigation = useNavigation();
  const uploads = useUploads('post');
  const posts = getPageItems(query.data);
  // After a lost response, a post is both queued and listed.
  const queuedPosts = uploads
    .filter(upload => showsQueuedPosts && !posts.some(post => post.id === upload.id))
    .reverse();

  const openPost = useCallback(
    (post: Post) => navigation.navigate('Post', { postId: post.id }),
    [navigation],
  );
  const openComments = useCallback(
    (post: Post) => navigation.navigate('Post', { postId: post.id, showsComments: true }),
    [navigation],
  );

  return (
    <PagedList
      contentName="posts"
      query={query}
      items={[...queuedPosts, ...posts]}
      keyExtractor={item => item.id}
      getItemType={item => ('payload' in item ? 'queued' : 'published')}
      renderItem={({ item }) =>
        'payload' in item ? (
          <QueuedPostCard upload={item} />
        ) : (
          <PostCard post={item} onOpen={openPost} onComment={openComments} />
        )
      }
      ListHeaderComponent={header}
      skeleton={<PostSkeleton />}
      emptyView={emptyView}
    />
  );
}
