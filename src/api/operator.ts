import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import type { Schemas } from './types';

export function useOperatorQuery(): UseQueryResult<Schemas['Operator']> {
  const api = useApi();
  return useQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => api.get('/about', { signal }),
  });
}
