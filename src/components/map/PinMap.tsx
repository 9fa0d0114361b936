import { useMemo, useRef, type ReactElement } from 'react';
import type { CameraTarget, MapRendererHandle, MapViewport } from '../../services/map';
import type { MapIconName } from '../../styles/map/mapAssets';
import {
  createPinLayers,
  createPositionLayers,
  createSelectedPinLayers,
  createTrackLayers,
  getPinLayerId,
} from '../../styles/map/overlayLayers';
import type { Coordinate, Track } from '../../utils/geometry';
import { addPadding } from './camera';
import { MapSurface, type CommonMapProps } from './MapSurface';
import {
  createPointCollection,
  useLineOverlay,
  useOverlay,
  usePointOverlay,
  type MapPoint,
} from './overlays';

const GROUP_ZOOM_STEP = 2;
const EMPTY_TRACK: Track = [];

export interface MapPin extends Coordinate {
  id: string;
  icon?: MapIconName;
  /** Above 1, the pin stands for a group that the server has counted. */
  count?: number;
}

interface PinMapProps extends CommonMapProps {
  pins: MapPin[];
  selectedId: string | null;
  /** Drawn beneath the pins. */
  selectedTrack?: Track;
  /** The map moves whenever this object's identity changes. */
  camera: CameraTarget;
  position?: Coordinate | null;
  onSelect(id: string | null): void;
  onViewportChange?(viewport: MapViewport): void;
}

function convertPin({ id, lat, lng, icon = 'walk', count = 1 }: MapPin, tone: string): MapPoint {
  return { lat, lng, properties: { id, icon, count, tone } };
}

export function PinMap(props: PinMapProps): ReactElement {
  const { pins, selectedId, camera, position, padding, label = 'Map of routes' } = props;
  const rendererRef = useRef<MapRendererHandle>(null);
  const zoomRef = useRef(0);
  const isExpandingRef = useRef(false);
  const pinData = useMemo(
    () => createPointCollection(pins.map(pin => convertPin(pin, 'accent'))),
    [pins],
  );
  const selectedPoints = pins
    .filter(pin => pin.id === selectedId)
    .map(pin => convertPin(pin, 'selected'));
  const overlays = [
    useLineOverlay('track', props.selectedTrack ?? EMPTY_TRACK, createTrackLayers),
    usePointOverlay('position', position ? [position] : [], createPositionLayers),
    useOverlay('pins', pinData, createPinLayers, true),
    usePointOverlay('selection', selectedPoints, createSelectedPinLayers),
  ];

  async function handlePress(coordinate: Coordinate): Promise<void> {
    const renderer = rendererRef.current;
    const hits = (await renderer?.queryPoint(coordinate, [getPinLayerId('pins')])) ?? [];
    if (Number(hits[0]?.count) > 1) {
      isExpandingRef.current = true;
      const zoom = zoomRef.current + GROUP_ZOOM_STEP;
      renderer?.moveCamera({ center: coordinate, zoom, padding: addPadding(padding) });
      return;
    }
    // Routes often share a start, so repeated presses cycle through the pins under the finger.
    const ids = [...new Set(hits.filter(hit => hit.count === 1).map(hit => String(hit.id)))].sort();
    props.onSelect(ids[(ids.indexOf(selectedId ?? '') + 1) % ids.length] ?? null);
  }

  function handleViewportChange(viewport: MapViewport): void {
    zoomRef.current = viewport.zoom;
    const isUserMove = viewport.isUserMove || isExpandingRef.current;
    isExpandingRef.current = false;
    props.onViewportChange?.({ ...viewport, isUserMove });
  }

  return (
    <MapSurface
      rendererRef={rendererRef}
      target={camera}
      overlays={overlays}
      isInteractive
      padding={padding}
      label={label}
      style={props.style}
      onPress={handlePress}
      onViewportChange={handleViewportChange}
    />
  );
}
