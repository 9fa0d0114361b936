import { useNavigation } from '@react-navigation/native';
import { ignoreNotFoundError } from '../../api/errors';
import { uncacheDeletedWalk } from '../../api/walkCache';
import { useErrorToast, useToast } from '../../context/ToastContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useGpxExport } from '../../hooks/useGpxExport';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import type { UploadItem } from '../../offline/uploadTypes';
import { decodeWalkPoints } from '../../utils/walkContent';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { type MenuItem, useMenu } from '../common/overlays/useMenu';

function describeDeletion({ content, serverCopy }: OwnWalk, uploads: UploadItem[]): string {
  return [
    'This can’t be undone.',
    uploads.some(({ dependsOn }) => dependsOn.includes(content.id)) &&
      'Any route or post of it that’s waiting to upload goes too.',
    serverCopy?.publishedRouteId && 'Its published route stays in Discover.',
    serverCopy?.visibility === 'public' && 'Your post keeps its caption and photos.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that opens Walk detail's menu. */
export function useWalkMenu(walk: OwnWalk): () => void {
  const navigation = useNavigation();
  const { api, queryClient, uploadQueue } = useUserScope();
  const exportGpx = useGpxExport();
  const requestConfirmation = useConfirmation();
  const showMenu = useMenu();
  const showToast = useToast();
  const showError = useErrorToast();
  const { content, routeUpload } = walk;

  async function deleteWalk() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this walk?',
      message: describeDeletion(walk, uploadQueue.store.getState().items),
      confirmLabel: 'Delete walk',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Read again: the upload may have finished while the sheets were open.
    const isQueued = uploadQueue.store.getState().items.some(item => item.id === content.id);
    if (walk.isUploaded || !isQueued) {
      await api.delete('/walks/{id}', { path: { id: content.id } }).catch(ignoreNotFoundError);
    }
    await uploadQueue.discard(content.id);
    navigation.goBack();
    uncacheDeletedWalk(queryClient, content.id);
    showToast('Walk deleted.');
  }

  const items: MenuItem[] = [
    {
      label: 'Edit walk',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditWalk', { walkId: content.id }),
    },
    {
      label: 'Export GPX',
      description: 'Your whole track, including where it starts and ends',
      icon: 'file-export-outline',
      onPress: () => exportGpx(content.title, decodeWalkPoints(content)),
    },
  ];
  if (routeUpload) {
    items.push({
      label: 'Don’t publish the route',
      icon: 'map-marker-remove-outline',
      onPress: () => uploadQueue.discard(routeUpload.id).catch(showError),
    });
  }
  items.push({
    label: 'Delete walk',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => deleteWalk().catch(showError),
  });
  return () => void showMenu(items);
}
