import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPageItems } from '../../api/pagination';
import type { PeopleQuery } from '../../api/people';
import { useUserScope } from '../../context/UserScopeContext';
import { FollowButton } from './FollowButton';
import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';

interface FollowableListProps {
  query: PeopleQuery;
  emptyView: ReactElement;
}

export function FollowableList({ query, emptyView }: FollowableListProps): ReactElement {
  const { userId } = useUserScope();
  return (
    <PeopleList
      query={query}
      people={getPageItems(query.data)}
      renderPerson={person => (
        <PersonRow
          person={person}
          description={person.bio}
          accessory={
            person.id !== userId && (
              <FollowButton person={person} size="small" style={styles.button} />
            )
          }
        />
      )}
      emptyView={emptyView}
    />
  );
}

// Wide enough for either label, so that rows align and a press does not move the text.
const styles = StyleSheet.create({ button: { minWidth: 108 } });
