import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconButton } from '../../components/common/IconButton';
import { PhotoStrip } from '../../components/common/PhotoStrip';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { MapDetailLayout } from '../../components/map/MapDetailLayout';
import { TrackMap } from '../../components/map/TrackMap';
import { UploadNotice } from '../../components/uploads/UploadNotice';
import { formatWalkDate } from '../../components/walks/describeWalk';
import { FollowedRouteSection } from '../../components/walks/FollowedRouteSection';
import { OthersViewSection } from '../../components/walks/OthersViewSection';
import { RouteUploadPanel } from '../../components/walks/RouteUploadPanel';
import { useWalkMenu } from '../../components/walks/useWalkMenu';
import { WalkAttributeBadges, WalkStatusBadges } from '../../components/walks/WalkBadges';
import { WalkFooter } from '../../components/walks/WalkFooter';
import { WalkStatisticsRow } from '../../components/walks/WalkStatisticsRow';
import { WalkView } from '../../components/walks/WalkView';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import type { ScreenProps } from '../../navigation/parameters';
import { decodeTrack } from '../../utils/geometry';

export function WalkScreen({ route }: ScreenProps<'Walk'>): ReactElement {
  return (
    <WalkView walkId={route.params.walkId} title="Your walk">
      {walk => <WalkDetail walk={walk} />}
    </WalkView>
  );
}

function WalkDetail({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const openMenu = useWalkMenu(walk);
  const photoUrls = useDraftPhotoUrls(walk.photos);
  const { content, upload, routeUpload } = walk;
  const track = useMemo(() => decodeTrack(content), [content]);
  const walkId = content.id;

  return (
    <Screen footer={<WalkFooter walk={walk} />}>
      <MapDetailLayout
        title={content.title}
        renderMap={padding => <TrackMap track={track} isInteractive={false} padding={padding} />}
        renderActions={variant => (
          <IconButton
            icon="dots-horizontal"
            label="Walk options"
            variant={variant}
            onPress={openMenu}
          />
        )}
        onOpenMap={() => navigation.navigate('WalkMap', { walkId })}
      >
        {upload ? (
          <UploadNotice
            upload={upload}
            onEdit={() => navigation.navigate('EditWalk', { walkId })}
          />
        ) : (
          <ConnectionBanner contentName="details" />
        )}
        <Column gap="lg">
          <Column gap="xs">
            <Text variant="heading" role="heading">
              {content.title}
            </Text>
            <Row isWrapping>
              <Text variant="small" color="textMuted">
                {formatWalkDate(content.startedAt)}
              </Text>
              <WalkStatusBadges walk={walk} />
            </Row>
          </Column>
          <WalkAttributeBadges walk={walk} />
          <WalkStatisticsRow walk={content} />
        </Column>
        {routeUpload && <RouteUploadPanel upload={routeUpload} />}
        {content.routeId !== null && <FollowedRouteSection routeId={content.routeId} />}
        <PhotoStrip photoUrls={photoUrls} />
        {content.note ? (
          <Section title="Your note">
            <Text selectable>{content.note}</Text>
          </Section>
        ) : null}
        <OthersViewSection serverCopy={walk.serverCopy} track={track} />
      </MapDetailLayout>
    </Screen>
  );
}
