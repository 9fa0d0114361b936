import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import { spacing } from '../../styles/tokens';
import { decodeTrack } from '../../utils/geometry';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { HiddenMapPlaceholder } from '../map/HiddenMapPlaceholder';
import { WalkMapPanel } from './WalkMapPanel';

type Audience = 'owner' | 'others';

const AUDIENCE_OPTIONS = [
  { value: 'owner', label: 'Your view' },
  { value: 'others', label: 'What others see' },
] as const;

function describeOthersView({ serverCopy }: OwnWalk): string {
  if (!serverCopy) {
    return 'Others never see where a walk starts or ends. Once this one has uploaded, you can check it here.';
  }
  if (serverCopy.publishedRouteId) {
    return 'The grey part of this walk stays private, apart from any end you marked as a public spot. Open the route to see it as others do.';
  }
  const opening = serverCopy.visibility === 'public' ? 'Others see' : 'If you post it, others see';
  return serverCopy.visibleTrack.polyline === ''
    ? `${opening} no map, because all of this walk is close to its start, its end or your home.`
    : `${opening} only the coloured line. The grey part stays private.`;
}

/** The walk's map, which can switch to the masked track. */
export function WalkMapSection({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const [audience, setAudience] = useState<Audience>('owner');
  const { content, serverCopy } = walk;
  const track = useMemo(() => decodeTrack(content), [content]);
  const visibleTrack = useMemo(
    () => (serverCopy ? decodeTrack(serverCopy.visibleTrack) : []),
    [serverCopy],
  );
  const isOwnerView = audience === 'owner';

  return (
    <Column gap="sm">
      <WalkMapPanel track={isOwnerView ? track : visibleTrack} guideTrack={track}>
        {isOwnerView && (
          <IconButton
            icon="arrow-expand"
            label="Open the full map"
            variant="floating"
            onPress={() => navigation.navigate('WalkMap', { walkId: content.id })}
            style={styles.expandButton}
          />
        )}
        {!isOwnerView && visibleTrack.length === 0 && <HiddenMapPlaceholder />}
      </WalkMapPanel>
      <SegmentedControl<Audience>
        label="Map view"
        options={AUDIENCE_OPTIONS}
        value={audience}
        onChange={setAudience}
      />
      {!isOwnerView && (
        <Text variant="small" color="textMuted" aria-live="polite">
          {describeOthersView(walk)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
