import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { ScrollScreen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useCurrentUser } from '../../context/UserScopeContext';

export function ProfileTabScreen(): ReactElement {
  const user = useCurrentUser();
  const { session } = useRuntime();
  return (
    <ScrollScreen title="Profile" kind="tab">
      <Row gap="lg">
        <Avatar displayName={user.displayName} avatarUrl={user.avatarUrl} size={72} />
        <Text variant="heading">{user.displayName}</Text>
      </Row>
      <Panel isFlush>
        <ListRow icon="logout" label="Sign out" onPress={session.signOut} />
      </Panel>
    </ScrollScreen>
  );
}
