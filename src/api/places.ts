import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { Coordinate } from '../utils/geometry';
import { limits } from './generated/limits';
import type { Schemas } from './types';

export type Place = Schemas['Place'];

export const MIN_PLACE_QUERY_LENGTH = 2;

/** `near` favours nearby places. Idle while `text` is too short. */
export function usePlacesQuery(text: string, near: Coordinate | null): UseQueryResult<Place[]> {
  const api = useApi();
  const q = [...text.trim()].slice(0, limits.searchText.maxLength).join('');
  const query = { q, lat: near?.lat, lng: near?.lng };
  return useQuery({
    queryKey: ['places', query],
    queryFn: async ({ signal }) => (await api.get('/geocode', { query, signal })).items,
    enabled: q.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: q.length >= MIN_PLACE_QUERY_LENGTH ? keepPreviousData : undefined,
    // A search may be for the user's home address.
    meta: { persistence: 'none' },
  });
}

export function usePlaceNameQuery(
  point: Coordinate | null,
): UseQueryResult<Schemas['ReverseGeocode']> {
  const api = useApi();
  const query = point && { lat: point.lat, lng: point.lng };
  return useQuery({
    queryKey: ['placeName', query],
    queryFn: query ? ({ signal }) => api.get('/geocode/reverse', { query, signal }) : skipToken,
    staleTime: Infinity,
    meta: { persistence: 'none' },
  });
}
