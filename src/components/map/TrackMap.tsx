import { useMemo, useState, type ReactElement } from 'react';
import { useStableValue } from '../../hooks/useStableValue';
import type { CameraTarget } from '../../services/map';
import type { MapIconName } from '../../styles/map/mapAssets';
import {
  createGuideLayers,
  createMarkerLayers,
  createPositionLayers,
  createStartLayers,
  createTrackLayers,
} from '../../styles/map/overlayLayers';
import type { Coordinate, Track } from '../../utils/geometry';
import { getFramingBounds, STREET_ZOOM } from './camera';
import { MapSurface, type CommonMapProps } from './MapSurface';
import { useLineOverlay, usePointOverlay } from './overlays';
import { splitLiveTrack } from './splitLiveTrack';

const EMPTY_TRACK: Track = [];

export interface TrackMarker {
  coordinate: Coordinate;
  icon: MapIconName;
  tone?: 'accent' | 'warning' | 'danger';
}

export interface TrackMapProps extends CommonMapProps {
  track: Track;
  /** Drawn muted beneath `track`: the route to follow, or the parts that others do not see. */
  guideTrack?: Track;
  /** `track` only grows, so the camera does not refit it and only its tail is redrawn. */
  isLive?: boolean;
  markers?: TrackMarker[];
  position?: Coordinate | null;
  /** Keeps `position` centred. */
  isFollowing?: boolean;
  isInteractive?: boolean;
  onUserMove?(): void;
}

export function TrackMap(props: TrackMapProps): ReactElement {
  const { track, guideTrack = EMPTY_TRACK, isLive = false, markers = [], position } = props;
  const { isInteractive = true, label = 'Map of the walk' } = props;
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const liveParts = splitLiveTrack(isLive ? track : EMPTY_TRACK);
  const history = useStableValue(liveParts.history, liveParts.historyKey);
  const tail = useStableValue(liveParts.tail);
  const start = (isLive ? guideTrack[0]?.[0] : undefined) ?? track[0]?.[0];

  const overlays = [
    useLineOverlay('guide', guideTrack, createGuideLayers),
    useLineOverlay('track', isLive ? history : track, createTrackLayers),
    useLineOverlay('tail', tail, createTrackLayers),
    usePointOverlay(
      'markers',
      markers.map(({ coordinate, icon, tone = 'accent' }) => ({
        ...coordinate,
        properties: { icon, tone, count: 1 },
      })),
      createMarkerLayers,
    ),
    usePointOverlay('start', start ? [start] : [], createStartLayers),
    usePointOverlay('position', position ? [position] : [], createPositionLayers),
  ];

  return (
    <MapSurface
      target={useTrackTarget(props, hasUserMoved)}
      overlays={overlays}
      isInteractive={isInteractive}
      padding={props.padding}
      label={label}
      style={props.style}
      onUserMove={() => {
        setHasUserMoved(true);
        props.onUserMove?.();
      }}
    />
  );
}

function createStreetTarget({ lat, lng }: Coordinate): CameraTarget {
  return { center: { lat, lng }, zoom: STREET_ZOOM };
}

function useTrackTarget(props: TrackMapProps, hasUserMoved: boolean): CameraTarget | null {
  const { track, guideTrack = EMPTY_TRACK, isLive, position, isFollowing } = props;
  const staticTrack = isLive ? EMPTY_TRACK : track;
  const bounds = useMemo(
    () => getFramingBounds([...staticTrack, ...guideTrack]),
    [staticTrack, guideTrack],
  );

  function selectTarget(): CameraTarget | null {
    if (position && isFollowing) {
      return createStreetTarget(position);
    }
    // Leaving follow mode leaves the camera with the user.
    if (position && (isLive || hasUserMoved)) {
      return null;
    }
    if (bounds) {
      return { bounds };
    }
    const lastPoint = track.at(-1)?.at(-1) ?? position;
    return lastPoint ? createStreetTarget(lastPoint) : null;
  }

  return useStableValue(selectTarget());
}
