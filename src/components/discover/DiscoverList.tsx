import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';
import { MessageView } from '../common/MessageView';
import { PagedList } from '../common/PagedList';
import { RouteListItem, RouteListSkeleton } from '../routes/RouteListItem';
import { NO_ROUTES_MESSAGE, SearchNotices } from './SearchNotices';
import type { DiscoverSearch } from './useDiscoverSearch';

const MODE_BUTTON_CLEARANCE = 60;

interface DiscoverListProps {
  search: DiscoverSearch;
  origin: Coordinate | null;
  onShowMap(): void;
}

export function DiscoverList({ search, origin, onShowMap }: DiscoverListProps): ReactElement {
  const navigation = useNavigation();
  const recordAction = {
    label: 'Record a walk',
    onPress: () => navigation.navigate('Tabs', { screen: 'Record' }),
  };
  const clearAction = { label: 'Clear filters', onPress: search.clearCriteria };
  const mapAction = { label: 'Browse the map', onPress: onShowMap };
  return (
    <PagedList
      // A new search starts at the top of the list.
      key={JSON.stringify([origin, search.criteria])}
      query={search.query}
      items={search.routes}
      keyExtractor={route => route.id}
      renderItem={({ item }) => <RouteListItem route={item} origin={origin} />}
      ListHeaderComponent={
        <SearchNotices isRadiusExpanded={search.isRadiusExpanded} style={styles.notice} />
      }
      skeleton={<RouteListSkeleton />}
      emptyView={
        <MessageView
          icon="baby-carriage"
          message={NO_ROUTES_MESSAGE}
          action={search.hasCriteria ? clearAction : recordAction}
          secondaryAction={search.hasCriteria ? recordAction : mapAction}
        />
      }
      bottomClearance={MODE_BUTTON_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
