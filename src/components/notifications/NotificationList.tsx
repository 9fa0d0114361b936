import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { limits } from '../../api/generated/limits';
import { useMarkReadMutation, useNotificationsQuery } from '../../api/notifications';
import { getPageItems } from '../../api/pagination';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useStableValue } from '../../hooks/useStableValue';
import { MessageView } from '../common/MessageView';
import { PagedList } from '../common/PagedList';
import { NotificationListSkeleton, NotificationRow } from './NotificationRow';

/** Marks what it lists as read. Those rows stay highlighted until the list closes. */
export function NotificationList(): ReactElement {
  const navigation = useNavigation();
  const query = useNotificationsQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const isVisible = useIsScreenVisible();
  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const notifications = getPageItems(query.data);
  const unreadIds = useStableValue(
    notifications.flatMap(({ id, isRead }) => (isRead ? [] : id)).slice(0, limits.pageSize.max),
  );

  useEffect(() => {
    if (isVisible && unreadIds.length > 0) {
      setHighlightedIds(ids => [...ids, ...unreadIds]);
      markRead(unreadIds);
    }
  }, [isVisible, unreadIds, markRead]);

  return (
    <PagedList
      contentName="notifications"
      query={query}
      items={notifications}
      keyExtractor={notification => notification.id}
      renderItem={({ item }) => (
        <NotificationRow
          notification={item}
          isNew={!item.isRead || highlightedIds.includes(item.id)}
        />
      )}
      skeleton={<NotificationListSkeleton />}
      emptyView={
        <MessageView
          icon="bell-outline"
          title="All quiet"
          message="If a walk you’ve joined is moved or cancelled, you’ll hear about it here."
          action={{
            label: 'Find an event',
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
          }}
        />
      }
    />
  );
}
