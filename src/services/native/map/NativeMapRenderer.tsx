import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { memo, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import {
  CLUSTER_OPTIONS,
  RENDERER_SETTINGS,
  type FeatureProperties,
  type MapCamera,
  type MapOverlay,
  type MapRendererProps,
} from '../../map';

const { minZoom, maxZoom, cameraDurationMs, pressRadius } = RENDERER_SETTINGS;

function convertCamera(camera: MapCamera): InitialViewState {
  if ('bounds' in camera) {
    return camera;
  }
  return { ...camera, center: [camera.center.lng, camera.center.lat] };
}

function getProperties(features: Feature[] = []): FeatureProperties[] {
  return features.map(feature => feature.properties ?? {});
}

interface OverlaySourceProps {
  overlay: MapOverlay;
  /** The top layer of the overlay beneath. */
  previousLayerId: string | undefined;
}

// GeoJSONSource serialises its data on every render, so an unchanged overlay must not render.
const OverlaySource = memo(({ overlay, previousLayerId }: OverlaySourceProps) => {
  return (
    <GeoJSONSource
      id={overlay.id}
      data={overlay.data}
      {...(overlay.isClustered && CLUSTER_OPTIONS)}
    >
      {overlay.layers.map((layer, index) => (
        // After a style change, Android adds the sources again in hash order.
        <Layer
          key={layer.id}
          {...layer}
          afterId={overlay.layers[index - 1]?.id ?? previousLayerId}
        />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapRenderer(props: MapRendererProps): ReactElement {
  const { ref, mapStyle, initialCamera, overlays, isInteractive } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  // Map serialises a style object on every render, and passes a string through.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const initialViewState = useMemo(() => convertCamera(initialCamera), [initialCamera]);

  useImperativeHandle(ref, () => ({
    async queryViewport(layers) {
      return getProperties(await mapRef.current?.queryRenderedFeatures({ layers }));
    },
    async queryPoint({ lat, lng }, layers) {
      const [x, y] = (await mapRef.current?.project([lng, lat])) ?? [0, 0];
      return getProperties(
        await mapRef.current?.queryRenderedFeatures(
          [
            [x - pressRadius, y - pressRadius],
            [x + pressRadius, y + pressRadius],
          ],
          { layers },
        ),
      );
    },
    moveCamera(camera) {
      void cameraRef.current?.setStop({
        ...convertCamera(camera),
        duration: cameraDurationMs,
        easing: 'ease',
      });
    },
  }));

  function reportViewport({ bounds, center, zoom }: ViewState, isUserMove: boolean): void {
    props.onViewportChange({
      bounds,
      center: { lat: center[1], lng: center[0] },
      zoom,
      isUserMove,
    });
  }

  async function handleLoad(): Promise<void> {
    props.onLoad();
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      reportViewport(viewState, false);
    }
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={styleJson}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      // onDidFinishLoadingMap also waits for the server's tiles.
      onDidFinishLoadingStyle={handleLoad}
      onDidFinishRenderingFrameFully={props.onIdle}
      onPress={({ nativeEvent: { lngLat } }) => props.onPress({ lat: lngLat[1], lng: lngLat[0] })}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          props.onUserMoveStart();
        }
      }}
      onRegionDidChange={({ nativeEvent }) =>
        reportViewport(nativeEvent, nativeEvent.userInteraction)
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={minZoom}
        maxZoom={maxZoom}
      />
      {overlays.map((overlay, index) => (
        <OverlaySource
          key={overlay.id}
          overlay={overlay}
          previousLayerId={overlays[index - 1]?.layers.at(-1)?.id}
        />
      ))}
    </Map>
  );
}
