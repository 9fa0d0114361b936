import { useLiveWalk, useRecorderState } from '../../hooks/recording/useRecorder';
import type { LiveWalk, RecorderStatus } from '../../recording/recorderTypes';
import type { StatusAppearance } from './StatusPill';

const RECORDING: StatusAppearance = { label: 'Recording', icon: 'record', color: 'danger' };

const APPEARANCES: Partial<Record<RecorderStatus | LiveWalk['motion'], StatusAppearance>> = {
  acquiring: RECORDING,
  moving: RECORDING,
  stationary: { label: 'Not moving', icon: 'timer-pause-outline', color: 'warning' },
  vehicle: { label: 'Too fast to count', icon: 'bus', color: 'warning' },
  paused: { label: 'Paused', icon: 'pause', color: 'warning' },
  finished: { label: 'Not saved yet', icon: 'flag-checkered', color: 'accent' },
};

/** Undefined when there is no walk. */
export function useWalkStatus(): StatusAppearance | undefined {
  const status = useRecorderState(state => state.status);
  return useLiveWalk(({ motion }) => APPEARANCES[status === 'recording' ? motion : status]);
}
