import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';
import type { Bounds, Coordinate } from '../utils/geometry';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What the camera frames. A centre without a zoom keeps the current zoom. */
export type CameraTarget = { bounds: Bounds } | { center: Coordinate; zoom?: number };

export type MapCamera = CameraTarget & { padding: MapPadding };

export interface MapViewport {
  bounds: Bounds;
  center: Coordinate;
  zoom: number;
  isUserMove: boolean;
}

/** A GeoJSON source and the layers that draw it, above the basemap. */
export interface MapOverlay {
  id: string;
  /** Sent to the renderer only when its identity changes. */
  data: FeatureCollection;
  /** Each layer's `source` equals the overlay's `id`. */
  layers: LayerSpecification[];
  /** Groups nearby points and sums their `count` property. */
  isClustered?: boolean;
}

export interface MapRendererHandle {
  /** Returns the properties of the features that `layerIds` draw in the viewport. */
  queryViewport(layerIds: string[]): Promise<FeatureProperties[]>;
  /** Returns the properties of the features within a fingertip of `coordinate`, topmost first. */
  queryPoint(coordinate: Coordinate, layerIds: string[]): Promise<FeatureProperties[]>;
  moveCamera(camera: MapCamera): void;
}

export type FeatureProperties = Record<string, unknown>;

export interface MapRendererProps {
  ref?: Ref<MapRendererHandle>;
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  /** Bottom to top. The ids and their order are constant while the map is mounted. */
  overlays: MapOverlay[];
  isInteractive: boolean;
  /** The handle is usable from this call on. */
  onLoad(): void;
  /** Everything that can be drawn has been drawn. May be called for consecutive frames. */
  onIdle(): void;
  onPress(coordinate: Coordinate): void;
  onUserMoveStart(): void;
  onViewportChange(viewport: MapViewport): void;
}

export interface SnapshotRequest {
  mapStyle: StyleSpecification;
  center: Coordinate;
  zoom: number;
  width: number;
  height: number;
}

export interface OfflineArea {
  id: string;
  bounds: Bounds;
  /** A style whose tiles are downloaded. */
  styleUrl: string;
}

export interface MapService {
  /** The URL of src/assets/map, without a trailing slash. */
  assetUrl: string;
  /** Fills its parent. North stays up. */
  Renderer: ComponentType<MapRendererProps>;
  /** Returns an image URI. After a tile error it rejects, or on Android never settles. */
  createSnapshot(request: SnapshotRequest): Promise<string>;
  listOfflineAreaIds(): Promise<string[]>;
  /** Starts the download, or resumes it when the area exists and is incomplete. */
  saveOfflineArea(area: OfflineArea): Promise<void>;
  removeOfflineArea(id: string): Promise<void>;
}

/** Settings that every renderer applies. */
export const RENDERER_SETTINGS = {
  minZoom: 4,
  maxZoom: 18.5,
  cameraDurationMs: 500,
  /** Added to a pin's own radius, it makes a touch target of more than 44 points. */
  pressRadius: 6,
};

/** The GeoJSON source options of a clustered overlay. */
export const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: 44,
  clusterMaxZoom: 15,
  // The native SDKs accept only the long form of a reducer.
  clusterProperties: {
    count: [
      ['+', ['accumulated'], ['get', 'count']],
      ['get', 'count'],
    ],
  },
};
