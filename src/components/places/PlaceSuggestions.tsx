import type { ReactElement } from 'react';
import { usePlacesQuery, type Place } from '../../api/places';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import { PlaceList } from './PlaceList';

interface PlaceSuggestionsProps {
  query: string;
  onSelect(place: Place): void;
  maxCount?: number;
}

/** Accompanies a search for something else, so it shows nothing unless a place matches. */
export function PlaceSuggestions({
  query,
  onSelect,
  maxCount = 3,
}: PlaceSuggestionsProps): ReactElement | null {
  const { data: places } = usePlacesQuery(useDebouncedValue(query), useKnownOrigin());
  return places?.length && query.trim() !== '' ? (
    <PlaceList places={places.slice(0, maxCount)} onSelect={onSelect} />
  ) : null;
}
