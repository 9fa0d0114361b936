import { useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { ScrollView, TextInput } from 'react-native';
import { refetchPostAndComments } from '../../api/comments';
import type { Post } from '../../api/postCache';
import { usePostQuery } from '../../api/posts';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { useRefreshControl } from '../../components/common/useRefreshControl';
import { CommentComposer } from '../../components/posts/CommentComposer';
import { CommentSection } from '../../components/posts/CommentSection';
import { PostCard } from '../../components/posts/PostCard';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import type { ScreenProps } from '../../navigation/parameters';
import { useRealtimeEvent, useTopic } from '../../realtime/useTopic';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { postId, showsComments = false } = route.params;
  const queryClient = useQueryClient();
  const query = usePostQuery(postId);

  const refetchAll = () => refetchPostAndComments(queryClient, postId);
  useTopic(`post:${postId}`, refetchAll);
  useRealtimeEvent('comment:new', comment => {
    if (comment.postId === postId) {
      void refetchAll();
    }
  });

  return (
    <QueryView
      query={query}
      title="Post"
      skeleton={<PostSkeleton postCount={1} />}
      removedMessage="This post is no longer available."
    >
      {post => (
        <PostDetail
          post={post}
          showsComments={showsComments}
          onRefresh={refetchAll}
          onRemoved={navigation.goBack}
        />
      )}
    </QueryView>
  );
}

interface PostDetailProps {
  post: Post;
  /** Opens scrolled to the latest comment. */
  showsComments: boolean;
  onRefresh(): Promise<void>;
  onRemoved(): void;
}

function PostDetail({ post, showsComments, onRefresh, onRemoved }: PostDetailProps) {
  const inputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  // The latest comment stays in view until the user scrolls.
  const isAnchoredRef = useRef(showsComments);
  const refreshControl = useRefreshControl(onRefresh);

  function scrollToAnchor() {
    if (isAnchoredRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function anchorToEnd() {
    isAnchoredRef.current = true;
    scrollToAnchor();
  }

  return (
    <ScrollScreen
      title="Post"
      scrollViewRef={scrollViewRef}
      scrollProps={{
        refreshControl,
        onLayout: scrollToAnchor,
        onContentSizeChange: scrollToAnchor,
        onScrollBeginDrag: () => (isAnchoredRef.current = false),
      }}
      footer={<CommentComposer postId={post.id} inputRef={inputRef} onSent={anchorToEnd} />}
    >
      <ConnectionBanner contentName="comments" />
      <PostCard post={post} onComment={() => inputRef.current?.focus()} onRemoved={onRemoved} />
      <CommentSection post={post} />
    </ScrollScreen>
  );
}
