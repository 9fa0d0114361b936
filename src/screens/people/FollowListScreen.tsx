import type { ReactElement } from 'react';
import { useFollowListQuery } from '../../api/people';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FollowableList } from '../../components/people/FollowableList';
import { PeopleSkeleton } from '../../components/people/PersonRow';
import type { ScreenProps } from '../../navigation/parameters';

const RELATION_TEXTS = {
  followers: { title: 'Followers', emptyMessage: 'No followers yet.' },
  following: { title: 'Following', emptyMessage: 'Not following anyone yet.' },
};

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>): ReactElement {
  const { userId, relation } = route.params;
  const { title, emptyMessage } = RELATION_TEXTS[relation];
  const query = useFollowListQuery(userId, relation);
  return (
    <QueryView
      query={query}
      title={title}
      skeleton={<PeopleSkeleton />}
      removedMessage="This profile is no longer available."
    >
      {() => (
        <Screen title={title}>
          <FollowableList
            query={query}
            emptyView={
              <MessageView
                icon="account-multiple-outline"
                message={emptyMessage}
                action={{
                  label: 'Find parents',
                  onPress: () => navigation.navigate('FindParents'),
                }}
              />
            }
          />
        </Screen>
      )}
    </QueryView>
  );
}
