import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNotificationsQuery } from '../../api/notifications';
import { getPageItems } from '../../api/pagination';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/formatCount';
import { Banner } from '../common/Banner';

/** Reaches a user whose phone shows no notifications. Joins are not urgent, so it leaves them out. */
export function UnreadUpdatesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const unreadCount = getPageItems(useNotificationsQuery().data).filter(
    ({ isRead, kind }) => !isRead && kind !== 'attendee_joined',
  ).length;
  if (unreadCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="bell-ring-outline"
      message={`${formatCount(unreadCount, 'update')} about your events`}
      action={{ label: 'View', onPress: () => navigation.navigate('Notifications') }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.xs } });
