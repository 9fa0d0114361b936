import { Map as MapLibreMap, type GeoJSONSource, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  CLUSTER_OPTIONS,
  RENDERER_SETTINGS,
  type MapCamera,
  type MapOverlay,
  type MapRendererProps,
} from '../../src/services/map';
import { routeTileRequest } from './offlineTiles';

const { minZoom, maxZoom, cameraDurationMs, pressRadius } = RENDERER_SETTINGS;
const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  const { padding } = camera;
  if ('bounds' in camera) {
    // The map's own observer can report a new container size after this call.
    map.resize();
    map.fitBounds(camera.bounds, { padding, duration, linear: true });
    return;
  }
  // easeTo keeps a padding for later moves, and fitBounds would add its own to it.
  const offset: [number, number] = [
    (padding.left - padding.right) / 2,
    (padding.top - padding.bottom) / 2,
  ];
  map.easeTo({ center: camera.center, zoom: camera.zoom ?? map.getZoom(), offset, duration });
}

function composeStyle({ mapStyle, overlays }: MapRendererProps): StyleSpecification {
  const overlaySources = overlays.map(({ id, data, isClustered }) => [
    id,
    { type: 'geojson', data, ...(isClustered && CLUSTER_OPTIONS) },
  ]);
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...mapStyle.layers, ...overlays.flatMap(overlay => overlay.layers)],
  } as StyleSpecification;
}

function forwardEvents(map: MapLibreMap, getProps: () => MapRendererProps): void {
  function reportViewport(isUserMove: boolean): void {
    const bounds = map.getBounds();
    const { lat, lng } = map.getCenter();
    getProps().onViewportChange({
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      center: { lat, lng },
      zoom: map.getZoom(),
      isUserMove,
    });
  }
  map.once('style.load', () => {
    getProps().onLoad();
    reportViewport(false);
  });
  map.on('click', ({ lngLat: { lat, lng } }) => getProps().onPress({ lat, lng }));
  map.on('movestart', event => event.originalEvent && getProps().onUserMoveStart());
  map.on('moveend', event => reportViewport(event.originalEvent !== undefined));
  // End-to-end tests wait on this attribute.
  map.on('render', () => map.getContainer().setAttribute('data-map-state', 'rendering'));
  map.on('idle', () => {
    map.getContainer().setAttribute('data-map-state', 'idle');
    getProps().onIdle();
  });
  map.on('error', event => {
    // An unreachable tile is blank, as on a phone. Any other error is a fault in the style.
    if (!('tile' in event)) {
      console.error(event.error);
    }
  });
}

export function PreviewMapRenderer(props: MapRendererProps) {
  const { mapStyle, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap | null>(null);
  const propsRef = useRef(props);
  propsRef.current = props;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const appliedRef = useRef({ mapStyle, overlays: [] as MapOverlay[] });

  useEffect(() => {
    const { initialCamera, isInteractive } = propsRef.current;
    const map = new MapLibreMap({
      container: containerRef.current!,
      style: composeStyle(propsRef.current),
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      transformRequest: routeTileRequest,
      minZoom,
      maxZoom,
    });
    map.touchZoomRotate.disableRotation();
    moveCamera(map, initialCamera, 0);
    map.once('style.load', () => setIsStyleLoaded(true));
    forwardEvents(map, () => propsRef.current);
    mapRef.current = map;
    // End-to-end tests ask the renderer what it has drawn.
    Object.assign(map.getContainer(), { map });
    return () => map.remove();
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isStyleLoaded) {
      return;
    }
    if (mapStyle !== appliedRef.current.mapStyle) {
      map.setStyle(composeStyle(propsRef.current));
    }
    overlays.forEach(({ id, data }, index) => {
      if (data !== appliedRef.current.overlays[index]?.data) {
        void map.getSource<GeoJSONSource>(id)?.setData(data);
      }
    });
    appliedRef.current = { mapStyle, overlays };
  }, [isStyleLoaded, mapStyle, overlays]);

  useImperativeHandle(props.ref, () => ({
    async queryViewport(layers) {
      return mapRef.current!.queryRenderedFeatures({ layers }).map(feature => feature.properties);
    },
    async queryPoint(coordinate, layers) {
      const { x, y } = mapRef.current!.project(coordinate);
      const features = mapRef.current!.queryRenderedFeatures(
        [
          [x - pressRadius, y - pressRadius],
          [x + pressRadius, y + pressRadius],
        ],
        { layers },
      );
      return features.map(feature => feature.properties);
    },
    moveCamera: camera => moveCamera(mapRef.current!, camera, cameraDurationMs),
  }));

  return <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />;
}
