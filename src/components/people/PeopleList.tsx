import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { ConnectionBanner } from '../common/ConnectionBanner';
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
    <>
      {query.data !== undefined && <ConnectionBanner contentName="people" style={styles.banner} />}
      <PagedList
        query={query}
        items={people}
        keyExtractor={person => person.id}
        renderItem={({ item }) => renderPerson(item)}
        skeleton={<PeopleSkeleton />}
        emptyView={emptyView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
