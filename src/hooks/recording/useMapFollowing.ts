import { useEffect, useState } from 'react';
import type { RecorderStatus } from '../../recording/recorderTypes';

/**
 * Whether the map keeps the walker centred. Before Start, a chosen route is framed instead. The
 * user's own panning holds until the status or the route changes.
 */
export function useMapFollowing(
  status: RecorderStatus,
  routeId: string | undefined,
): [boolean, (isFollowing: boolean) => void] {
  const [isFollowing, setIsFollowing] = useState(routeId === undefined);
  useEffect(() => setIsFollowing(status !== 'idle' || routeId === undefined), [status, routeId]);
  return [isFollowing, setIsFollowing];
}
