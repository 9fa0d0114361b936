import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../common/Panel';
import { TrackMap, type TrackMapProps } from '../map/TrackMap';

export const WALK_MAP_HEIGHT = 220;

type WalkMapPanelProps = Pick<TrackMapProps, 'track' | 'guideTrack' | 'label'>;

/** A map that does not pan, so that the screen around it can scroll. */
export function WalkMapPanel(mapProps: WalkMapPanelProps): ReactElement {
  return (
    <Panel isFlush style={styles.panel}>
      <TrackMap {...mapProps} isInteractive={false} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { height: WALK_MAP_HEIGHT } });
