import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { writeLike, type Post } from '../../api/postCache';
import { useApi } from '../../context/UserScopeContext';
import { useOptimisticToggle } from '../../hooks/useOptimisticToggle';
import { spacing, touchTarget } from '../../styles/tokens';
import { formatCount } from '../../utils/formatCount';
import { HeartIcon } from '../common/HeartIcon';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { postStyles } from './postStyles';

interface PostActionsProps {
  post: Post;
  onComment(): void;
}

export function PostActions({ post, onComment }: PostActionsProps): ReactElement {
  const { id, isLiked, likeCount, commentCount, route } = post;
  const navigation = useNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const setLiked = useOptimisticToggle({
    key: `like/${id}`,
    writeCache: isOn => writeLike(queryClient, id, isOn),
    sendRequest: isOn =>
      isOn
        ? api.put('/posts/{id}/like', { path: { id } })
        : api.delete('/posts/{id}/like', { path: { id } }),
  });

  return (
    <Row isWrapping gap="xs" style={postStyles.footer}>
      <Touchable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={() => setLiked(!isLiked)}
        style={styles.action}
      >
        <HeartIcon key={id} isFilled={isLiked} />
        <Text>{likeCount}</Text>
      </Touchable>
      <Touchable
        aria-label={`Comment, ${formatCount(commentCount, 'comment')}`}
        onPress={() => onComment()}
        style={styles.action}
      >
        <Icon name="comment-outline" size={22} />
        <Text>{commentCount}</Text>
      </Touchable>
      {route && (
        <Touchable
          role="link"
          aria-label={`View route: ${route.name}`}
          onPress={() => navigation.navigate('Route', { routeId: route.id })}
          style={[styles.action, styles.routeLink]}
        >
          <Text variant="smallStrong" color="accent">
            View route
          </Text>
          <Icon name="chevron-right" color="accent" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchTarget.standard,
    paddingHorizontal: spacing.sm,
  },
  routeLink: { marginLeft: 'auto', gap: 0 },
});
