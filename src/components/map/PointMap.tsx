import { useState, type ReactElement } from 'react';
import { useStableValue } from '../../hooks/useStableValue';
import type { MapIconName } from '../../styles/map/mapAssets';
import { createSelectedPinLayers } from '../../styles/map/overlayLayers';
import type { Coordinate } from '../../utils/geometry';
import { MapSurface, type CommonMapProps } from './MapSurface';
import { usePointOverlay } from './overlays';

const POINT_ZOOM = 15.5;
const AREA_ZOOM = 14;

interface PointMapProps extends CommonMapProps {
  point: Coordinate | null;
  icon?: MapIconName;
  /** Where the map opens while `point` is null. */
  initialCenter?: Coordinate | null;
  /** Makes the map interactive: a tap reports its coordinate. */
  onPick?(coordinate: Coordinate): void;
}

export function PointMap(props: PointMapProps): ReactElement {
  const { point, icon = 'map-marker', initialCenter, onPick } = props;
  const [pickedPoint, setPickedPoint] = useState<Coordinate | null>(null);
  // The camera stays still under the user's own tap, and moves to a point from anywhere else.
  const isPicked =
    point !== null && point.lat === pickedPoint?.lat && point.lng === pickedPoint.lng;
  const center = isPicked ? null : (point ?? initialCenter);
  const target = useStableValue(
    center
      ? { center: { lat: center.lat, lng: center.lng }, zoom: point ? POINT_ZOOM : AREA_ZOOM }
      : null,
  );
  const overlay = usePointOverlay(
    'point',
    point ? [{ ...point, properties: { icon, tone: 'accent', count: 1 } }] : [],
    createSelectedPinLayers,
  );

  return (
    <MapSurface
      target={target}
      overlays={[overlay]}
      isInteractive={onPick !== undefined}
      padding={props.padding}
      label={props.label}
      style={props.style}
      onPress={coordinate => {
        setPickedPoint(coordinate);
        onPick?.(coordinate);
      }}
    />
  );
}
