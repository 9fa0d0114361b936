import type { ReactElement } from 'react';
import { MessageView } from '../../components/common/MessageView';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { WalkRow, WalkRowSkeleton } from '../../components/walks/WalkRow';
import { useMyWalks } from '../../hooks/walks/useMyWalks';
import type { ScreenProps } from '../../navigation/parameters';

export function ChooseWalkScreen({ navigation }: ScreenProps<'ChooseWalk'>): ReactElement {
  const { query, walks } = useMyWalks();
  const attachWalk = (walkId: string) => navigation.popTo('NewPost', { walkId }, { merge: true });
  return (
    <Screen kind="modal" title="Attach a walk">
      <PagedList
        contentName="walks"
        query={query}
        items={walks}
        keyExtractor={walk => walk.id}
        renderItem={({ item }) => <WalkRow walk={item} onPress={() => attachWalk(item.id)} />}
        skeleton={<WalkRowSkeleton />}
        emptyView={
          <MessageView
            icon="walk"
            title="No walks yet"
            message="Walks that you record and save will appear here."
            action={{ label: 'Post photos instead', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
