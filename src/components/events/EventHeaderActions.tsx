import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { EventDetail } from '../../api/eventCache';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../context/ToastContext';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import { IconButton } from '../common/IconButton';
import { useMenu } from '../common/overlays/useMenu';

interface EventHeaderActionsProps {
  event: EventDetail;
  isActive: boolean;
}

export function EventHeaderActions({ event, isActive }: EventHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const { share } = useServices();
  const showError = useErrorToast();
  const showMenu = useMenu();
  const listSafetyItems = useSafetyMenuItems();
  const menuItems = listSafetyItems({ type: 'event', id: event.id }, event.host, navigation.goBack);

  // A message can be forwarded to anyone, so it carries none of the event's details.
  function shareEvent() {
    share
      .shareLink({ title: 'Pramble', message: 'Fancy this walk on Pramble?', url: event.shareUrl })
      .catch(showError);
  }

  return (
    <>
      {isActive && <IconButton icon="share-variant-outline" label="Share" onPress={shareEvent} />}
      {menuItems.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label="Event options"
          onPress={() => showMenu(menuItems)}
        />
      )}
    </>
  );
}
