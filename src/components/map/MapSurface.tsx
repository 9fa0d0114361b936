import { useEffect, useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type {
  CameraTarget,
  MapOverlay,
  MapPadding,
  MapRendererHandle,
  MapViewport,
} from '../../services/map';
import { createBasemapStyle } from '../../styles/map/basemapStyle';
import { createStylesHook, useTheme } from '../../styles/theme';
import type { Coordinate } from '../../utils/geometry';
import { addPadding, DEFAULT_TARGET, STREET_ZOOM } from './camera';
import { MapCaption } from './MapCaption';
import { useDetailAvailability } from './useDetailAvailability';

const FRAME_MARGIN = 28;

export interface CommonMapProps {
  /** The edges that the screen's own controls cover. */
  padding?: Partial<MapPadding>;
  /** What a screen reader announces. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

interface MapSurfaceProps extends CommonMapProps {
  /** The camera moves whenever this object's identity changes. Null leaves it where it is. */
  target: CameraTarget | null;
  overlays: MapOverlay[];
  isInteractive: boolean;
  rendererRef?: RefObject<MapRendererHandle | null>;
  onPress?(coordinate: Coordinate): void;
  onUserMove?(): void;
  onViewportChange?(viewport: MapViewport): void;
}

/** The themed basemap with its attribution. Every live map is drawn through this component. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { target, overlays, isInteractive, padding, label = 'Map', style } = props;
  const { apiUrl, map } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const ownRendererRef = useRef<MapRendererHandle>(null);
  const rendererRef = props.rendererRef ?? ownRendererRef;
  const detail = useDetailAvailability(rendererRef);
  const mapStyle = useMemo(
    () => createBasemapStyle({ colors, apiUrl, assetUrl: map.assetUrl, hasLabels: true }),
    [colors, apiUrl, map],
  );

  const cameraPadding = addPadding(padding, FRAME_MARGIN);
  const [initialCamera] = useState(() => ({
    ...(target && 'center' in target && { zoom: STREET_ZOOM }),
    ...(target ?? DEFAULT_TARGET),
    padding: cameraPadding,
  }));
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  // A change of padding or height alone must not undo the user's own panning.
  const pannedTargetRef = useRef<CameraTarget | null>(null);
  const { top, right, bottom, left } = cameraPadding;
  useEffect(() => {
    if (isLoaded && target && target !== pannedTargetRef.current) {
      rendererRef.current?.moveCamera({ ...target, padding: { top, right, bottom, left } });
    }
  }, [isLoaded, target, rendererRef, top, right, bottom, left, height]);

  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      >
        <map.Renderer
          ref={rendererRef}
          mapStyle={mapStyle}
          initialCamera={initialCamera}
          overlays={overlays}
          isInteractive={isInteractive}
          onLoad={() => setIsLoaded(true)}
          onIdle={detail.scheduleCheck}
          onPress={coordinate => props.onPress?.(coordinate)}
          onUserMoveStart={() => {
            pannedTargetRef.current = target;
            props.onUserMove?.();
          }}
          onViewportChange={viewport => {
            detail.setZoom(viewport.zoom);
            props.onViewportChange?.(viewport);
          }}
        />
      </View>
      <MapCaption padding={addPadding(padding)} isDetailMissing={detail.isMissing} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  inert: { pointerEvents: 'none' },
}));
