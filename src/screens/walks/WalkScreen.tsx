import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconButton } from '../../components/common/IconButton';
import { PhotoStrip } from '../../components/common/PhotoStrip';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { UploadNotice } from '../../components/uploads/UploadNotice';
import { formatWalkDate } from '../../components/walks/describeWalk';
import { RouteUploadPanel } from '../../components/walks/RouteUploadPanel';
import { useWalkMenu } from '../../components/walks/useWalkMenu';
import { WalkBadges } from '../../components/walks/WalkBadges';
import { WalkFooter } from '../../components/walks/WalkFooter';
import { WalkMapSection } from '../../components/walks/WalkMapSection';
import { WalkStatisticsRow } from '../../components/walks/WalkStatisticsRow';
import { WalkView } from '../../components/walks/WalkView';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import type { ScreenProps } from '../../navigation/parameters';

const TITLE = 'Your walk';

export function WalkScreen({ route }: ScreenProps<'Walk'>): ReactElement {
  return (
    <WalkView walkId={route.params.walkId} title={TITLE}>
      {walk => <WalkDetail walk={walk} />}
    </WalkView>
  );
}

function WalkDetail({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const openMenu = useWalkMenu(walk);
  const photoUrls = useDraftPhotoUrls(walk.photos);
  const { content, upload, routeUpload } = walk;
  const openEditor = () => navigation.navigate('EditWalk', { walkId: content.id });

  return (
    <ScrollScreen
      title={TITLE}
      accessory={<IconButton icon="dots-horizontal" label="More actions" onPress={openMenu} />}
      footer={<WalkFooter walk={walk} />}
    >
      {upload ? (
        <UploadNotice upload={upload} onEdit={openEditor} />
      ) : (
        <ConnectionBanner contentName="details" />
      )}
      <Column gap="sm">
        <Text variant="heading" role="heading">
          {content.title}
        </Text>
        <Text variant="small" color="textMuted">
          {formatWalkDate(content.startedAt)}
        </Text>
        <WalkBadges walk={walk} />
      </Column>
      <WalkStatisticsRow walk={content} />
      {routeUpload && <RouteUploadPanel upload={routeUpload} />}
      <WalkMapSection walk={walk} />
      <PhotoStrip photoUrls={photoUrls} />
      {content.note ? (
        <Section title="Your note">
          <Text selectable>{content.note}</Text>
        </Section>
      ) : null}
    </ScrollScreen>
  );
}
