import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../common/Panel';
import { TrackMap, type TrackMapProps } from '../map/TrackMap';

export const WALK_MAP_HEIGHT = 220;

interface WalkMapPanelProps extends Pick<TrackMapProps, 'track' | 'guideTrack' | 'label'> {
  /** Drawn over the map. */
  children?: ReactNode;
}

/** A map that does not pan, so that the screen around it can scroll. */
export function WalkMapPanel({ children, ...mapProps }: WalkMapPanelProps): ReactElement {
  return (
    <Panel isFlush style={styles.panel}>
      <TrackMap {...mapProps} isInteractive={false} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { height: WALK_MAP_HEIGHT } });
