import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { MIN_PLACE_QUERY_LENGTH, usePlacesQuery, type Place } from '../../api/places';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';

export interface PlaceSearch {
  /** Props for a SearchField. Submitting selects the best match once it has arrived. */
  fieldProps: { value: string; onChangeText(text: string): void; onSubmitEditing(): void };
  isActive: boolean;
  query: UseQueryResult<Place[]>;
  selectPlace(place: Place): void;
}

export function usePlaceSearch(onSelect: (place: Place) => void): PlaceSearch {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const debouncedText = useDebouncedValue(text);
  const query = usePlacesQuery(isSubmitted ? text : debouncedText, useKnownOrigin());

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
  }

  function selectPlace(place: Place) {
    changeText('');
    Keyboard.dismiss();
    onSelect(place);
  }

  const submittedPlace = isSubmitted && !query.isPlaceholderData ? query.data?.[0] : undefined;
  const selectSubmittedPlace = useEffectEvent(selectPlace);
  useEffect(() => {
    if (submittedPlace) {
      selectSubmittedPlace(submittedPlace);
    }
  }, [submittedPlace]);

  return {
    fieldProps: {
      value: text,
      onChangeText: changeText,
      onSubmitEditing: () => setIsSubmitted(true),
    },
    isActive: text.trim().length >= MIN_PLACE_QUERY_LENGTH,
    query,
    selectPlace,
  };
}
