import {
  GeoJSONSource,
  Layer,
  Map,
  mockCamera,
  mockMap,
  OfflineManager,
  StaticMapImageManager,
} from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { nativeMapService } from '.';

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const camera = { setStop: jest.fn() };
  const map = { project: jest.fn(), queryRenderedFeatures: jest.fn(), getViewState: jest.fn() };
  const createComponent = handle =>
    function MockComponent({ ref, children }) {
      useImperativeHandle(ref, () => handle);
      return children;
    };
  return {
    mockCamera: camera,
    mockMap: map,
    Camera: createComponent(camera),
    Map: createComponent(map),
    GeoJSONSource: jest.fn(({ children }) => children),
    Layer: () => null,
    OfflineManager: { getPacks: jest.fn(), createPack: jest.fn(), deletePack: jest.fn() },
    StaticMapImageManager: { createImage: jest.fn() },
  };
});

const PADDING = { top: 1, right: 2, bottom: 3, left: 4 };
const NEWPORT = { lat: 51.58, lng: -3 };
const AREA = { id: 'favourites/1', bounds: [-3, 51, -2, 52], styleUrl: 'https://api.test/style' };
const VIEW_STATE = { center: [-3, 51.58], zoom: 14, bounds: [-4, 51, -2, 52] };

beforeEach(() => jest.clearAllMocks());

function renderMap() {
  const props = {
    ref: createRef(),
    mapStyle: { version: 8, sources: {}, layers: [] },
    initialCamera: { center: NEWPORT, zoom: 14, padding: PADDING },
    overlays: [{ id: 'track', data: { type: 'FeatureCollection', features: [] }, layers: [] }],
    isInteractive: true,
    onLoad: jest.fn(),
    onIdle: jest.fn(),
    onPress: jest.fn(),
    onUserMoveStart: jest.fn(),
    onViewportChange: jest.fn(),
  };
  render(<nativeMapService.Renderer {...props} />);
  return props;
}

function emitMapEvent(name, nativeEvent) {
  return act(async () => screen.UNSAFE_getByType(Map).props[name]({ nativeEvent }));
}

function createPack(state) {
  const status = async () => ({ state });
  return { id: 'pack-1', metadata: { areaId: AREA.id }, status, resume: jest.fn() };
}

test('moves the camera with the longitude first', () => {
  const { ref } = renderMap();

  ref.current.moveCamera({ center: NEWPORT, zoom: 15, padding: PADDING });

  expect(mockCamera.setStop).toHaveBeenCalledWith(
    expect.objectContaining({ center: [-3, 51.58], zoom: 15, padding: PADDING }),
  );
});

test('reports the coordinate of a press', async () => {
  const { onPress } = renderMap();

  await emitMapEvent('onPress', { lngLat: [-3, 51.58] });

  expect(onPress).toHaveBeenCalledWith(NEWPORT);
});

test('reports the first viewport when the style has loaded', async () => {
  mockMap.getViewState.mockResolvedValue(VIEW_STATE);
  const { onViewportChange } = renderMap();

  await emitMapEvent('onDidFinishLoadingStyle', null);

  expect(onViewportChange).toHaveBeenCalledWith({
    ...VIEW_STATE,
    center: NEWPORT,
    isUserMove: false,
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with userInteraction %s, reports %i user moves', async (userInteraction, expectedCount) => {
  const { onUserMoveStart } = renderMap();

  await emitMapEvent('onRegionWillChange', { ...VIEW_STATE, userInteraction });

  expect(onUserMoveStart).toHaveBeenCalledTimes(expectedCount);
});

test('queries a box around a pressed coordinate', async () => {
  mockMap.project.mockResolvedValue([100, 200]);
  const { ref } = renderMap();

  await ref.current.queryPoint(NEWPORT, ['pins-disc']);

  expect(mockMap.queryRenderedFeatures).toHaveBeenCalledWith(
    [
      [94, 194],
      [106, 206],
    ],
    { layers: ['pins-disc'] },
  );
});

test('stacks each layer on the previous one, across overlays', () => {
  const props = renderMap();
  const overlays = [
    { id: 'track', layers: [{ id: 'casing' }, { id: 'line' }] },
    { id: 'position', layers: [{ id: 'dot' }] },
  ];

  screen.rerender(<nativeMapService.Renderer {...props} overlays={overlays} />);

  const afterIds = screen.UNSAFE_getAllByType(Layer).map(layer => layer.props.afterId);
  expect(afterIds).toEqual([undefined, 'casing', 'line']);
});

test('does not serialise an unchanged overlay again', () => {
  const props = renderMap();

  screen.rerender(<nativeMapService.Renderer {...props} overlays={[...props.overlays]} />);

  expect(GeoJSONSource).toHaveBeenCalledTimes(1);
});

test('takes a snapshot without writing a file', async () => {
  const request = { mapStyle: {}, center: NEWPORT, zoom: 14, width: 300, height: 150 };

  await nativeMapService.createSnapshot(request);

  expect(StaticMapImageManager.createImage).toHaveBeenCalledWith({
    ...request,
    center: [-3, 51.58],
    output: 'base64',
  });
});

test('downloads an offline area at the zoom levels that the server has', async () => {
  OfflineManager.getPacks.mockResolvedValue([]);

  await nativeMapService.saveOfflineArea(AREA);

  expect(OfflineManager.createPack.mock.calls[0][0]).toEqual({
    mapStyle: AREA.styleUrl,
    bounds: AREA.bounds,
    minZoom: 9,
    maxZoom: 14,
    metadata: { areaId: AREA.id },
  });
});

test('resumes an interrupted download instead of creating a second pack', async () => {
  const pack = createPack('inactive');
  OfflineManager.getPacks.mockResolvedValue([pack]);

  await nativeMapService.saveOfflineArea(AREA);

  expect(pack.resume).toHaveBeenCalled();
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
});

test('removes an area by the id of its pack', async () => {
  OfflineManager.getPacks.mockResolvedValue([createPack('complete')]);

  await nativeMapService.removeOfflineArea(AREA.id);

  expect(OfflineManager.deletePack).toHaveBeenCalledWith('pack-1');
});
