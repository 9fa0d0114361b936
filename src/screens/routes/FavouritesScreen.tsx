import type { ReactElement } from 'react';
import { useFavouritesQuery } from '../../api/favourites';
import { getPageItems } from '../../api/pagination';
import { MessageView } from '../../components/common/MessageView';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { RouteListItem, RouteListSkeleton } from '../../components/routes/RouteListItem';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import type { ScreenProps } from '../../navigation/parameters';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const query = useFavouritesQuery();
  const origin = useKnownOrigin();
  return (
    <Screen title="Favourites">
      <PagedList
        query={query}
        contentName="favourites"
        items={getPageItems(query.data)}
        keyExtractor={route => route.id}
        renderItem={({ item }) => <RouteListItem route={item} origin={origin} />}
        skeleton={<RouteListSkeleton />}
        emptyView={
          <MessageView
            icon="heart"
            title="No favourites yet"
            message="Tap the heart on a route to keep it here, ready even without signal."
            action={{
              label: 'Find a route',
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
