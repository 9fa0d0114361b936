import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRouteDeletion, type Route } from '../../api/routes';
import { useErrorToast, useToast } from '../../context/ToastContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useGpxExport } from '../../hooks/useGpxExport';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import { decodeTrack } from '../../utils/geometry';
import { IconButton } from '../common/IconButton';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { useMenu, type MenuItem } from '../common/overlays/useMenu';

interface RouteMenuButtonProps {
  route: Route;
  variant: 'plain' | 'floating';
}

export function RouteMenuButton({ route, variant }: RouteMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useUserScope();
  const showMenu = useMenu();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const exportGpx = useGpxExport();
  const listSafetyItems = useSafetyMenuItems();
  const { mutateAsync: deleteRoute } = useRouteDeletion(route.id);
  const parameters = { routeId: route.id };

  async function unpublishRoute() {
    const isConfirmed = await requestConfirmation({
      title: 'Unpublish this route?',
      message:
        'It will leave Discover and its reviews will be deleted. Your walk stays in My walks.',
      confirmLabel: 'Unpublish',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteRoute();
      navigation.goBack();
      showToast('Route unpublished.');
    } catch (error) {
      showError(error);
    }
  }

  const ownerItems: MenuItem[] = [
    {
      label: 'Edit route',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditRoute', parameters),
    },
    {
      label: 'Unpublish route',
      icon: 'eye-off-outline',
      isDestructive: true,
      onPress: unpublishRoute,
    },
  ];
  const items: MenuItem[] = [
    {
      label: 'Share to feed',
      icon: 'share-outline',
      onPress: () => navigation.navigate('NewPost', parameters),
    },
    {
      label: 'Export GPX',
      icon: 'file-export-outline',
      onPress: () => exportGpx(route.name, decodeTrack(route)),
    },
    ...(route.owner?.id === userId
      ? ownerItems
      : listSafetyItems({ type: 'route', id: route.id }, route.owner, navigation.goBack)),
  ];

  return (
    <IconButton
      variant={variant}
      icon="dots-horizontal"
      label="Route options"
      onPress={() => showMenu(items)}
    />
  );
}
