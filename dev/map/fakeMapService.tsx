import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type {
  FeatureProperties,
  MapCamera,
  MapRendererProps,
  MapService,
  OfflineArea,
  SnapshotRequest,
} from '../../src/services/map';
import { measureDistanceM, type Coordinate } from '../../src/utils/geometry';

const PRESS_RADIUS_M = 10;

export interface FakeMapService extends MapService {
  /** The props of the most recently rendered map. Tests call its callbacks to act as the user. */
  latestProps: MapRendererProps | null;
  camera: MapCamera | null;
  hasStreetDetail: boolean;
  /** "hang" is Android's behaviour after a tile error, and "fail" is that of iOS. */
  snapshotOutcome: 'succeed' | 'fail' | 'hang';
  snapshotRequests: SnapshotRequest[];
  offlineAreas: Map<string, OfflineArea>;
}

function findPoints(props: MapRendererProps, coordinate: Coordinate, layerIds: string[]) {
  return props.overlays
    .filter(overlay => overlay.layers.some(layer => layerIds.includes(layer.id)))
    .flatMap(overlay => overlay.data.features)
    .flatMap(({ geometry, properties }): FeatureProperties[] => {
      const [lng = NaN, lat = NaN] = geometry.type === 'Point' ? geometry.coordinates : [];
      return measureDistanceM(coordinate, { lat, lng }) <= PRESS_RADIUS_M ? [properties ?? {}] : [];
    });
}

export function createFakeMapService(): FakeMapService {
  function Renderer(props: MapRendererProps) {
    service.latestProps = props;
    useImperativeHandle(props.ref, () => ({
      queryViewport: async () => (service.hasStreetDetail ? [{}] : []),
      queryPoint: async (coordinate, layerIds) => findPoints(props, coordinate, layerIds),
      moveCamera(camera) {
        service.camera = camera;
      },
    }));
    const initialProps = useRef(props).current;
    useEffect(() => {
      service.camera = initialProps.initialCamera;
      initialProps.onLoad();
    }, [initialProps]);
    return <View testID="map" />;
  }

  const service: FakeMapService = {
    latestProps: null,
    camera: null,
    hasStreetDetail: true,
    snapshotOutcome: 'succeed',
    snapshotRequests: [],
    offlineAreas: new Map(),
    assetUrl: 'asset://map',
    Renderer,
    async createSnapshot(request) {
      const snapshotCount = service.snapshotRequests.push(request);
      if (service.snapshotOutcome === 'fail') {
        throw new Error('Could not create static map image');
      }
      return service.snapshotOutcome === 'hang'
        ? new Promise<string>(() => {})
        : `snapshot://${snapshotCount}`;
    },
    listOfflineAreaIds: async () => [...service.offlineAreas.keys()],
    async saveOfflineArea(area) {
      service.offlineAreas.set(area.id, area);
    },
    async removeOfflineArea(id) {
      service.offlineAreas.delete(id);
    },
  };
  return service;
}
