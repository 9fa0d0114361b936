import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTestApi, startTestRuntime } from '../../../dev/testing/testDevice';
import { RuntimeContext } from '../../context/RuntimeContext';
import { ServicesContext } from '../../context/ServicesContext';
import { REGION_TILES } from '../../styles/map/mapAssets';
import { encodeTrack } from '../../utils/geometry';
import { PinMap } from './PinMap';
import { PointMap } from './PointMap';
import { TAIL_POINT_LIMIT } from './splitLiveTrack';
import { TrackMap } from './TrackMap';
import { TrackThumbnail } from './TrackThumbnail';

const START = { lat: 51.58, lng: -3 };
const END = { lat: 51.59, lng: -2.99 };
const TRACK = [[START, END]];
const SIX_HOUR_POINT_COUNT = 4320;

async function renderMap(element) {
  const { device, runtime } = await startTestRuntime(await startTestApi());
  const wrapper = ({ children }) => (
    <ServicesContext value={device.services}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </ServicesContext>
  );
  render(element, { wrapper });
  return device.map;
}

function createTrail(pointCount) {
  return [Array.from({ length: pointCount }, (_, index) => ({ lat: 51 + index / 1e4, lng: -3 }))];
}

function getOverlayData(map, id) {
  return map.latestProps.overlays.find(overlay => overlay.id === id).data;
}

function getLine(map, id) {
  return getOverlayData(map, id).features[0].geometry.coordinates;
}

describe('TrackMap', () => {
  test('frames the track', async () => {
    const map = await renderMap(<TrackMap track={TRACK} />);

    expect(map.camera.bounds).toEqual([-3, 51.58, -2.99, 51.59]);
  });

  test('draws each segment as its own line', async () => {
    const map = await renderMap(<TrackMap track={[...TRACK, ...createTrail(2)]} />);

    expect(getOverlayData(map, 'track').features).toHaveLength(2);
  });

  test('sends only a short tail for a new point of a six-hour walk', async () => {
    const map = await renderMap(<TrackMap isLive track={createTrail(SIX_HOUR_POINT_COUNT)} />);
    const history = getOverlayData(map, 'track');

    screen.rerender(<TrackMap isLive track={createTrail(SIX_HOUR_POINT_COUNT + 1)} />);

    expect(getOverlayData(map, 'track')).toBe(history);
    expect(getLine(map, 'tail').length).toBeLessThanOrEqual(TAIL_POINT_LIMIT + 1);
  });

  test.each([102, 201, 202, 250])('draws a live trail of %i points unbroken', async count => {
    const [points] = createTrail(count);
    const map = await renderMap(<TrackMap isLive track={createTrail(count - 1)} />);

    screen.rerender(<TrackMap isLive track={[points]} />);

    expect([...getLine(map, 'track'), ...getLine(map, 'tail').slice(1)]).toEqual(
      points.map(({ lat, lng }) => [lng, lat]),
    );
  });

  test('follows the position', async () => {
    const map = await renderMap(<TrackMap track={[]} position={START} isFollowing />);

    screen.rerender(<TrackMap track={[]} position={END} isFollowing />);

    expect(map.camera.center).toEqual(END);
  });

  test('centres the position while there is no track to frame', async () => {
    const map = await renderMap(<TrackMap track={[]} position={START} />);

    expect(map.camera.center).toEqual(START);
  });

  test('leaves the camera with a user who pans out of follow mode', async () => {
    const props = { track: [], guideTrack: TRACK };
    const map = await renderMap(<TrackMap {...props} position={START} isFollowing />);

    act(() => map.latestProps.onUserMoveStart());
    screen.rerender(<TrackMap {...props} position={END} isFollowing={false} />);

    expect(map.camera.center).toEqual(START);
  });

  test('says when there is no street detail', async () => {
    const map = await renderMap(<TrackMap track={TRACK} />);
    map.hasStreetDetail = false;

    map.latestProps.onIdle();

    expect(await screen.findByText('Street detail is unavailable here')).toBeOnTheScreen();
  });

  test('credits OpenStreetMap', async () => {
    await renderMap(<TrackMap track={TRACK} />);

    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });
});

describe('PinMap', () => {
  async function pressPinMap(coordinate, pins, selectedId = null) {
    const onSelect = jest.fn();
    const camera = { center: START, zoom: 12 };
    const map = await renderMap(<PinMap {...{ pins, selectedId, camera, onSelect }} />);
    map.latestProps.onViewportChange({ ...camera, isUserMove: false });
    await map.latestProps.onPress(coordinate);
    return { map, onSelect };
  }

  test('selects the pressed pin', async () => {
    const { onSelect } = await pressPinMap(END, [{ id: 'a', ...END }]);

    expect(onSelect).toHaveBeenCalledWith('a');
  });

  test('clears the selection on a press beside the pins', async () => {
    const { onSelect } = await pressPinMap(START, [{ id: 'a', ...END }], 'a');

    expect(onSelect).toHaveBeenCalledWith(null);
  });

  test('selects the next of the pins that share a position', async () => {
    const pins = ['a', 'b'].map(id => ({ id, ...END }));

    const { onSelect } = await pressPinMap(END, pins, 'a');

    expect(onSelect).toHaveBeenCalledWith('b');
  });

  test('zooms in on a pressed group', async () => {
    const { map } = await pressPinMap(END, [{ id: 'a', count: 7, ...END }]);

    expect(map.camera).toMatchObject({ center: END, zoom: 14 });
  });
});

describe('PointMap', () => {
  test('keeps the camera still when the user places the pin', async () => {
    const map = await renderMap(<PointMap point={START} onPick={() => {}} />);

    act(() => map.latestProps.onPress(END));
    screen.rerender(<PointMap point={END} onPick={() => {}} />);

    expect(map.camera.center).toEqual(START);
  });

  test('moves to a point that was found by search', async () => {
    const map = await renderMap(<PointMap point={START} onPick={() => {}} />);

    screen.rerender(<PointMap point={END} onPick={() => {}} />);

    expect(map.camera.center).toEqual(END);
  });
});

describe('TrackThumbnail', () => {
  const HIDDEN = { includeHiddenElements: true };

  async function renderThumbnail(track, snapshotOutcome = 'succeed') {
    const map = await renderMap(<TrackThumbnail track={encodeTrack(track)} />);
    map.snapshotOutcome = snapshotOutcome;
    const nativeEvent = { layout: { width: 150, height: 150 } };
    await act(async () => fireEvent(screen.root, 'layout', { nativeEvent }));
    return map;
  }

  test('shows the basemap behind the outline', async () => {
    await renderThumbnail(TRACK);

    expect(await screen.findByTestId('basemap-snapshot', HIDDEN)).toBeOnTheScreen();
  });

  test('keeps the outline when the snapshot fails', async () => {
    await renderThumbnail(TRACK, 'fail');

    expect(screen.getByTestId('track-outline', HIDDEN)).toBeOnTheScreen();
  });

  test('does not involve the server inside the bundled region', async () => {
    const [west, south, east, north] = REGION_TILES.bounds;

    const map = await renderThumbnail([[{ lat: (south + north) / 2, lng: (west + east) / 2 }]]);

    expect(map.snapshotRequests[0].mapStyle.sources).not.toHaveProperty('server');
  });

  test('explains an empty track', async () => {
    await renderThumbnail([]);

    expect(screen.getByText('Map hidden to protect where this walk starts')).toBeOnTheScreen();
  });
});
