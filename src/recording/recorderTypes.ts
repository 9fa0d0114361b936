import type { StoreApi } from 'zustand/vanilla';
import type { LocationFix } from '../services/location';
import type { WalkStatistics } from './walkStatistics';

export interface FinishedWalk {
  /** Use it as the saved walk's ID, so that saving again after a crash creates no duplicate. */
  id: string;
  routeId: string | null;
  startedAtMs: number;
  endedAtMs: number;
  /** Accepted points. Every segment has at least two. */
  segments: LocationFix[][];
  statistics: WalkStatistics;
}

export type RecorderStatus = 'loading' | 'idle' | 'recording' | 'paused' | 'finished';

/** Changes on a user's action or a fault, never on an ordinary fix. */
export interface RecorderState {
  status: RecorderStatus;
  routeId: string | null;
  /** Set exactly while status is "finished". */
  finishedWalk: FinishedWalk | null;
  /** The walk was restored at launch, paused or finished, and awaits the user's decision. */
  isRecoveryPending: boolean;
  /** The track log could not be written. The walk is intact in memory, and writes are retried. */
  hasWriteFailure: boolean;
}

/** Changes on every fix. */
export interface LiveWalk {
  distanceM: number;
  movingSeconds: number;
  /** The clock's time at movingSeconds. */
  updatedAtMs: number;
  /** How far a display may advance movingSeconds by the clock while no fix arrives. */
  maxExtrapolationSeconds: number;
  motion: 'acquiring' | 'moving' | 'stationary' | 'vehicle';
  /** The latest usable fix, which can be ahead of the last accepted point. */
  position: LocationFix | null;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  liveStore: StoreApi<LiveWalk>;
  /** Resolves once status has left "loading". */
  waitUntilRestored(): Promise<void>;
  /** Accepted points, extended to the latest fix. */
  getTrail(): LocationFix[][];
  start(routeId: string | null): void;
  /** Changes the route that the walk in progress follows. */
  setRouteId(routeId: string | null): void;
  pause(): void;
  resume(): void;
  finish(): void;
  dismissRecovery(): void;
  /** Deletes the walk from the phone. Call once it is in the upload queue, or is discarded. */
  clear(): Promise<void>;
  /** Stops tracking and keeps the walk on disk for the user's next session. */
  dispose(): Promise<void>;
}
