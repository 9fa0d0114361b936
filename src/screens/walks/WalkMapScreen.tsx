import { useMemo, type ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { TrackMap } from '../../components/map/TrackMap';
import { WalkView } from '../../components/walks/WalkView';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ScreenProps } from '../../navigation/parameters';
import { decodeTrack } from '../../utils/geometry';
import type { WalkContent } from '../../utils/walkContent';

export function WalkMapScreen({ route }: ScreenProps<'WalkMap'>): ReactElement {
  return (
    <WalkView walkId={route.params.walkId} title="Map">
      {walk => <FullMap content={walk.content} />}
    </WalkView>
  );
}

function FullMap({ content }: { content: WalkContent }): ReactElement {
  const bottomInset = useBottomInset();
  const track = useMemo(() => decodeTrack(content), [content]);
  return (
    <Screen title={content.title}>
      <TrackMap track={track} padding={{ bottom: bottomInset }} />
    </Screen>
  );
}
