import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '../../api/postCache';
import { useDeletePostMutation } from '../../api/posts';
import { useUserScope } from '../../context/UserScopeContext';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import { formatTimeAgo } from '../../utils/formatTimeAgo';
import { getPostAttachment } from '../../utils/postAttachment';
import { IconButton } from '../common/IconButton';
import { useMenu } from '../common/overlays/useMenu';
import { Panel } from '../common/Panel';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PersonRow } from '../people/PersonRow';
import { PostActions } from './PostActions';
import { PostMedia } from './PostMedia';
import { postStyles } from './postStyles';
import { PostSummary } from './PostSummary';
import { useDeleteMenuItem } from './useDeleteMenuItem';

interface PostCardProps {
  post: Post;
  onComment(post: Post): void;
  /** In a list: shortens the caption and makes it open the post. */
  onOpen?(post: Post): void;
  /** Runs after the user deletes the post or blocks its author. */
  onRemoved?(): void;
}

function PostMenuButton({ post, onRemoved }: Pick<PostCardProps, 'post' | 'onRemoved'>) {
  const { userId } = useUserScope();
  const showMenu = useMenu();
  const listSafetyItems = useSafetyMenuItems();
  const createDeleteItem = useDeleteMenuItem();
  const { mutateAsync: deletePost } = useDeletePostMutation();

  const deleteItem = createDeleteItem({
    subject: 'post',
    message: `Its likes and comments go with it.${post.walk ? ' The walk stays in My walks.' : ''}`,
    deleteContent: () => deletePost(post.id).then(() => onRemoved?.()),
  });
  const items =
    post.authorId === userId
      ? [deleteItem]
      : listSafetyItems({ type: 'post', id: post.id }, post.author, onRemoved);
  return <IconButton icon="dots-horizontal" label="Post options" onPress={() => showMenu(items)} />;
}

export const PostCard = memo(function PostCardContent({
  post,
  onComment,
  onOpen,
  onRemoved,
}: PostCardProps): ReactElement {
  const attachment = getPostAttachment(post);
  const summary = (attachment || post.caption !== '') && (
    <View style={postStyles.summary}>
      <PostSummary attachment={attachment} caption={post.caption} isCollapsed={!!onOpen} />
    </View>
  );
  return (
    <Panel isFlush role="article">
      <View style={postStyles.header}>
        <PersonRow
          person={post.author}
          description={[formatTimeAgo(post.createdAt), post.areaName].filter(Boolean).join(' · ')}
          accessory={<PostMenuButton post={post} onRemoved={onRemoved} />}
        />
      </View>
      <PostMedia photoUrls={post.photoUrls} track={attachment} />
      {summary && onOpen ? (
        <Touchable role="link" accessibilityHint="Opens the post" onPress={() => onOpen(post)}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {!summary && post.photoUrls.length === 0 && (
        <Text color="textMuted" style={postStyles.summary}>
          This route is no longer available.
        </Text>
      )}
      <PostActions post={post} onComment={() => onComment(post)} />
    </Panel>
  );
});
