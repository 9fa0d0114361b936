import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRouteSearch, type RouteSearch } from '../../api/routeSearch';
import { useUserScope } from '../../context/UserScopeContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { SearchOriginResult } from '../../hooks/useSearchOrigin';
import type { RouteCriteria } from '../../offline/cachedRouteSearch';
import { countActiveFilters, NO_ROUTE_FILTERS } from '../../runtime/routeFilters';
import { usePlaceSearch, type PlaceSearch } from '../places/usePlaceSearch';

export interface DiscoverSearch extends RouteSearch {
  criteria: RouteCriteria;
  hasCriteria: boolean;
  clearCriteria(): void;
  fieldProps: PlaceSearch['fieldProps'];
  selectPlace: PlaceSearch['selectPlace'];
}

/** One field searches routes and places. Submitting text that no route matches picks a place. */
export function useDiscoverSearch({ origin, choosePlace }: SearchOriginResult): DiscoverSearch {
  const { routeFilterStore } = useUserScope();
  const filters = useStore(routeFilterStore);
  const { fieldProps, selectPlace } = usePlaceSearch(choosePlace);
  const text = fieldProps.value.trim();
  const debouncedText = useDebouncedValue(text);
  // Choosing a place clears the text, and its results must not be searched by the old text.
  const searchText = text === '' ? '' : debouncedText;
  const criteria = useMemo(() => ({ searchText, filters }), [searchText, filters]);
  const search = useRouteSearch(origin, criteria);

  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const hasNoMatch = search.query.isSuccess && search.routes.length === 0;
  const shouldSubmitPlace = hasNoMatch && submittedText === searchText && searchText !== '';
  const submitPlace = useEffectEvent(fieldProps.onSubmitEditing);
  useEffect(() => {
    if (shouldSubmitPlace) {
      submitPlace();
    }
  }, [shouldSubmitPlace]);

  function changeText(nextText: string) {
    setSubmittedText(null);
    fieldProps.onChangeText(nextText);
  }

  return {
    ...search,
    criteria,
    hasCriteria: searchText !== '' || countActiveFilters(filters) > 0,
    clearCriteria() {
      changeText('');
      routeFilterStore.setState(NO_ROUTE_FILTERS);
    },
    fieldProps: {
      value: fieldProps.value,
      onChangeText: changeText,
      onSubmitEditing: () => setSubmittedText(text),
    },
    selectPlace,
  };
}
