import { useMemo } from 'react';
import type { Schemas } from '../../api/types';
import type { TrackMarker } from '../map/TrackMap';
import { FACILITY_LABELS, OBSTACLE_LABELS } from './accessibilityLabels';

/** Other kinds are too common to mark, except the first café. The street map shows them all. */
const MARKED_FACILITY_KINDS = ['toilets', 'babyChanging', 'playground'];

/** Obstacles come last, so that they are drawn on top. */
export function useAccessibilityMarkers(
  report: Schemas['AccessibilityReport'] | null | undefined,
): TrackMarker[] {
  return useMemo(() => {
    const { facilities = [], obstacles = [] } = report ?? {};
    const firstCafe = facilities.find(({ kind }) => kind === 'cafe');
    const facilityMarkers = facilities
      .filter(facility => MARKED_FACILITY_KINDS.includes(facility.kind) || facility === firstCafe)
      .map<TrackMarker>(({ kind, lat, lng }) => ({
        coordinate: { lat, lng },
        icon: FACILITY_LABELS[kind].icon,
      }));
    const obstacleMarkers = obstacles.map<TrackMarker>(({ kind, lat, lng, hasRamp }) => ({
      coordinate: { lat, lng },
      icon: OBSTACLE_LABELS[kind].icon,
      tone: hasRamp ? 'warning' : 'danger',
    }));
    return [...facilityMarkers, ...obstacleMarkers];
  }, [report]);
}
