import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { isLongEnoughToPublish } from './describeWalk';

export function WalkFooter({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const walkId = walk.content.id;
  const routeId = walk.serverCopy?.publishedRouteId;
  const openNewPost = () => navigation.navigate('NewPost', { walkId });

  if (!isLongEnoughToPublish(walk.content)) {
    return <Button label="Share to feed" icon="image-multiple-outline" onPress={openNewPost} />;
  }
  const routeAction = routeId
    ? { label: 'View route', onPress: () => navigation.navigate('Route', { routeId }) }
    : {
        label: walk.routeUpload ? 'Edit route' : 'Publish as route',
        onPress: () => navigation.navigate('PublishRoute', { walkId }),
      };
  return (
    <Row>
      <Button {...routeAction} style={styles.primaryAction} />
      <Button
        label="Share"
        accessibleName="Share to feed"
        variant="secondary"
        onPress={openNewPost}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ primaryAction: { flex: 1 } });
