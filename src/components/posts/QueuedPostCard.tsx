import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, useUserScope } from '../../context/UserScopeContext';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import type { QueuedUpload } from '../../offline/userUploadQueue';
import { spacing } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/formatTimeAgo';
import { getAttachmentIds } from '../../utils/postAttachment';
import { IconButton } from '../common/IconButton';
import { useMenu, type MenuItem } from '../common/overlays/useMenu';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonRow } from '../people/PersonRow';
import { UploadBadge } from '../uploads/UploadBadge';
import { UploadNotice } from '../uploads/UploadNotice';
import { PostMedia } from './PostMedia';
import { postStyles } from './postStyles';
import { PostSummary } from './PostSummary';
import { useDeleteMenuItem } from './useDeleteMenuItem';

export function QueuedPostCard({ upload }: { upload: QueuedUpload<'post'> }): ReactElement {
  const { attachment, caption } = upload.payload;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { uploadQueue } = useUserScope();
  const photoUrls = useDraftPhotoUrls(upload.photos);
  const showMenu = useMenu();
  const createDeleteItem = useDeleteMenuItem();

  const editDraft = () =>
    navigation.navigate('NewPost', { draftId: upload.id, ...getAttachmentIds(attachment) });
  const editItem: MenuItem = { label: 'Edit post', icon: 'pencil-outline', onPress: editDraft };
  const deleteItem = createDeleteItem({
    subject: 'post',
    message: 'It won’t be posted.',
    deleteContent: () => uploadQueue.discard(upload.id),
  });
  // A pending post may have reached the server already, where posts cannot be edited.
  const items = upload.status === 'refused' ? [editItem, deleteItem] : [deleteItem];

  return (
    <Panel isFlush role="article">
      <View style={postStyles.header}>
        <PersonRow
          person={user}
          description={formatTimeAgo(upload.createdAtMs)}
          opensProfile={false}
          accessory={
            <IconButton
              icon="dots-horizontal"
              label="Post options"
              onPress={() => showMenu(items)}
            />
          }
        />
      </View>
      <PostMedia photoUrls={photoUrls} track={attachment} />
      <Column gap="md" style={[postStyles.summary, styles.details]}>
        <Row>
          <UploadBadge upload={upload} />
        </Row>
        <UploadNotice upload={upload} onEdit={editDraft} />
        {(attachment || caption !== '') && (
          <PostSummary attachment={attachment} caption={caption} isCollapsed />
        )}
        {attachment?.kind === 'walk' && (
          <Text variant="small" color="textMuted">
            Only you see the whole map.
          </Text>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.md } });
