import { useEffect } from 'react';
import { useFavouritesQuery } from '../api/favourites';
import { getPageItems } from '../api/pagination';
import { useUserScope } from '../context/UserScopeContext';

/** Saves every favourite for offline use each time that the list has loaded. Mount it once. */
export function useSavedRoutesSync(): void {
  const { savedRoutes } = useUserScope();
  const { data, isSuccess, isFetching, hasNextPage, fetchNextPage } = useFavouritesQuery();
  const isLoaded = isSuccess && !isFetching;

  useEffect(() => {
    if (isLoaded && hasNextPage) {
      void fetchNextPage();
    } else if (isLoaded) {
      void savedRoutes.sync(getPageItems(data).map(route => route.id));
    }
  }, [data, isLoaded, hasNextPage, fetchNextPage, savedRoutes]);
}
