import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PagedList } from '../common/PagedList';
import { PeopleSkeleton } from './PersonRow';

interface PeopleListProps<Item> {
  query: UseInfiniteQueryResult;
  people: Item[];
  renderPerson(person: Item): ReactElement;
  emptyView: ReactElement;
}

export function PeopleList<Item extends { id: string }>({
  query,
  people,
  renderPerson,
  emptyView,
}: PeopleListProps<Item>): ReactElement {
  return (
    <PagedList
      contentName="people"
      query={query}
      items={people}
      keyExtractor={person => person.id}
      renderItem={({ item }) => renderPerson(item)}
      skeleton={<PeopleSkeleton />}
      emptyView={emptyView}
    />
  );
}
