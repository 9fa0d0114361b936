import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/UserScopeContext';
import { updateListedItems } from './listCache';
import { cursorPagination } from './pagination';
import type { Schemas } from './types';

export type Person = Schemas['Person'];
export type Profile = Schemas['Profile'];
export type FollowRelation = 'followers' | 'following';
export type PeopleQuery = UseInfiniteQueryResult<InfiniteData<Schemas['PersonPage']>>;

export const peopleKeys = {
  profiles: ['people', 'profile'],
  profile: (userId: string): QueryKey => ['people', 'profile', userId],
  lists: ['people', 'list'],
  follows: (userId: string, relation: FollowRelation): QueryKey => [
    'people',
    'list',
    relation,
    userId,
  ],
  search: (searchText: string): QueryKey => ['people', 'list', 'search', searchText],
};

export function useProfileQuery(id: string): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: peopleKeys.profile(id),
    queryFn: ({ signal }) => api.get('/users/{id}', { path: { id }, signal }),
  });
}

export function useFollowListQuery(id: string, relation: FollowRelation): PeopleQuery {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: peopleKeys.follows(id, relation),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/users/{id}/${relation}`, { path: { id }, query: { cursor }, signal }),
  });
}

export function usePeopleSearchQuery(searchText: string): PeopleQuery {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: peopleKeys.search(searchText),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/users', { query: { q: searchText, cursor }, signal }),
    placeholderData: keepPreviousData,
    meta: { persistence: 'none' },
  });
}

export function writeFollow(queryClient: QueryClient, userId: string, isFollowed: boolean): void {
  queryClient.setQueryData<Profile>(peopleKeys.profile(userId), profile =>
    profile && profile.isFollowed !== isFollowed
      ? { ...profile, isFollowed, followerCount: profile.followerCount + (isFollowed ? 1 : -1) }
      : undefined,
  );
  updateListedItems<Person>(
    queryClient,
    peopleKeys.lists,
    person => person.id === userId,
    person => ({ ...person, isFollowed }),
  );
}
