import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRouteQuery } from '../../api/routes';
import type { Schemas } from '../../api/types';
import { decodeTrack, type Track } from '../../utils/geometry';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { HiddenMapPlaceholder } from '../map/HiddenMapPlaceholder';
import { describeVisiblePart } from './describeWalk';
import { WalkMapPanel } from './WalkMapPanel';

interface OthersViewSectionProps {
  serverCopy: Schemas['Walk'] | undefined;
  track: Track;
}

/** Shows the owner which parts of a walk others see. A route's public ends make that more. */
export function OthersViewSection({ serverCopy, track }: OthersViewSectionProps): ReactElement {
  const routeId = serverCopy?.publishedRouteId ?? undefined;
  const route = useRouteQuery(routeId).data;
  const encodedTrack = routeId ? route : serverCopy?.visibleTrack;
  const visibleTrack = useMemo(() => encodedTrack && decodeTrack(encodedTrack), [encodedTrack]);

  function describeView() {
    if (!visibleTrack) {
      return routeId
        ? 'Others see your route, without any end that isn’t a public spot.'
        : 'Once this walk has uploaded, you can check here which parts stay private.';
    }
    const description = describeVisiblePart(visibleTrack, route?.isPartlyHidden ?? true);
    const isShared = routeId || serverCopy?.visibility === 'public';
    return `${isShared ? 'Others see' : 'Nothing, until you share it. Then they see'} ${description}`;
  }

  return (
    <Section title="What others see">
      <Text variant="small" color="textMuted">
        {describeView()}
      </Text>
      {visibleTrack?.length === 0 && (
        <Panel isFlush style={styles.placeholder}>
          <HiddenMapPlaceholder />
        </Panel>
      )}
      {visibleTrack && visibleTrack.length > 0 && (
        <WalkMapPanel track={visibleTrack} guideTrack={track} label="Map of what others see" />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 140 } });
