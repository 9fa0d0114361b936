import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../context/UserScopeContext';
import {
  useLiveWalk,
  useRecorderState,
  useStoreWhileVisible,
} from '../../hooks/recording/useRecorder';
import { TrackMap, type TrackMapProps } from '../map/TrackMap';

type LiveMapProps = Pick<
  TrackMapProps,
  'guideTrack' | 'markers' | 'isFollowing' | 'onUserMove' | 'padding'
>;

export function LiveMap(props: LiveMapProps): ReactElement {
  const { recorder, locationWatcher } = useUserScope();
  const { status, finishedWalk } = useRecorderState(state => state);
  const walkPosition = useLiveWalk(live => live.position);
  const deviceFix = useStoreWhileVisible(locationWatcher.store, state => state.fix);
  // While recording, the position stays on the trail instead of following inaccurate fixes.
  const position =
    status === 'recording' ? (walkPosition ?? deviceFix) : (deviceFix ?? walkPosition);

  return (
    <TrackMap
      {...props}
      track={finishedWalk?.segments ?? recorder.getTrail()}
      position={finishedWalk ? null : position}
      isLive={status === 'recording' || status === 'paused'}
      style={StyleSheet.absoluteFill}
      label="Map of your walk"
    />
  );
}
