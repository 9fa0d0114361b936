import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDeleteCommentMutation, type Comment } from '../../api/comments';
import { useUserScope } from '../../context/UserScopeContext';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import { touchTarget } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/formatTimeAgo';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { useMenu } from '../common/overlays/useMenu';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useDeleteMenuItem } from './useDeleteMenuItem';

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
}

export function CommentRow({ comment, postAuthorId }: CommentRowProps): ReactElement {
  const { author } = comment;
  const navigation = useNavigation();
  const { userId } = useUserScope();
  const showMenu = useMenu();
  const listSafetyItems = useSafetyMenuItems();
  const createDeleteItem = useDeleteMenuItem();
  const { mutateAsync: deleteComment } = useDeleteCommentMutation();

  function openMenu() {
    const deleteItem = createDeleteItem({
      subject: 'comment',
      message: 'This can’t be undone.',
      deleteContent: () => deleteComment(comment),
    });
    const canDelete = userId === author.id || userId === postAuthorId;
    const safetyItems = listSafetyItems({ type: 'comment', id: comment.id }, author);
    void showMenu(canDelete ? [...safetyItems, deleteItem] : safetyItems);
  }

  return (
    <Row style={styles.row}>
      <Touchable
        role="link"
        aria-label={`${author.displayName}’s profile`}
        onPress={() => navigation.navigate('User', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar displayName={author.displayName} avatarUrl={author.avatarUrl} size={38} />
      </Touchable>
      <Column isFlexible>
        <Row isWrapping style={styles.byline}>
          <Text variant="smallStrong">{author.displayName}</Text>
          <Text variant="small" color="textMuted">
            {formatTimeAgo(comment.createdAt)}
          </Text>
        </Row>
        <Text>{comment.text}</Text>
      </Column>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${author.displayName}’s comment`}
        color="textMuted"
        onPress={openMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  byline: { rowGap: 0 },
  avatar: { width: touchTarget.standard, height: touchTarget.standard },
});
