import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SAMPLE_POSITION } from '../../../dev/fakes/deviceSettings';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { buildRoute } from '../../../dev/inMemoryApi/routes';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { offsetCoordinate } from '../../../dev/tracks/generateTrack';

const SEARCH_LABEL = 'Route, town or postcode';

const neverRespond = () => new Promise(() => {});
const getLastSearch = api => api.listRequests('GET /routes').at(-1).query;
const toggleChip = name => pressControl('checkbox', name);

async function renderWithRoute(overrides = {}) {
  const api = await startTestApi();
  const route = api.routes.addRoute(overrides);
  const device = await renderApp(api);
  await screen.findByText(route.name);
  return { api, route, device };
}

function relaunchApp(api, device, settings = {}) {
  screen.unmount();
  return renderApp(api, { disk: device.disk, settings });
}

function moveMap(device, center) {
  const bounds = [center.lng - 0.01, center.lat - 0.01, center.lng + 0.01, center.lat + 0.01];
  act(() =>
    device.map.latestProps.onViewportChange({ bounds, center, zoom: 14, isUserMove: true }),
  );
}

describe('list', () => {
  it('shows a route’s figures, attributes and rating', async () => {
    await renderWithRoute({ ratingAvg: 4.25, reviewCount: 4, surface: 'gravel' });
    const item = screen.getByTestId('route-list-item');
    expect(item).toHaveTextContent(/2\.0 km · 30 min · Easy · Gravel.*Buggy-friendly.*Step-free/);
    expect(screen.getByLabelText('Rated 4.3 out of 5, 4 reviews')).toBeOnTheScreen();
  });

  it('shows distances in miles when the user prefers them', async () => {
    const api = await startTestApi();
    api.accounts.user.units = 'mi';
    api.routes.addRoute();
    await renderApp(api);
    expect(await screen.findByText('1.2 mi')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000', async () => {
    const api = await startTestApi();
    Array.from({ length: 1000 }, () => api.routes.addRoute());
    await renderApp(api);
    expect((await screen.findAllByTestId('route-list-item')).length).toBeLessThan(25);
  });

  it('loads the next page at the end of the list', async () => {
    const api = await startTestApi();
    api.handlers['GET /routes'] = ({ query }) => ({
      items: [buildRoute({ name: query.has('cursor') ? 'Page two' : 'Page one' })],
      nextCursor: query.has('cursor') ? null : 'next',
      radiusM: 10_000,
    });
    await renderApp(api);
    expect(await screen.findByText('Page two')).toBeOnTheScreen();
  });

  it('says when the search radius was expanded', async () => {
    const api = await startTestApi();
    api.handlers['GET /routes'] = () => ({
      items: [buildRoute()],
      nextCursor: null,
      radiusM: 50_000,
    });
    await renderApp(api);
    expect(await screen.findByText(/Nothing within 10 km.*50 km/)).toBeOnTheScreen();
  });

  it('recovers from a refused request with Retry', async () => {
    const api = await startTestApi();
    api.routes.addRoute();
    api.failNext('GET /routes', new Refusal(429, { code: 'rate_limited', message: 'Slow down.' }));
    await renderApp(api);
    await pressButton('Retry');
    expect(await screen.findByText('Harbour path')).toBeOnTheScreen();
  });

  it('rolls a favourite back when its request fails', async () => {
    const { api } = await renderWithRoute();
    api.failNext(
      'PUT /me/favourites/{id}',
      new Refusal(404, { code: 'not_found', message: 'Gone.' }),
    );
    await pressButton('Save to favourites');
    await screen.findByText('Gone.');
    expect(screen.getByRole('button', { name: 'Save to favourites' })).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('renders cached routes before any response', async () => {
    const { api, device } = await renderWithRoute();
    Object.keys(api.handlers).forEach(operation => (api.handlers[operation] = neverRespond));
    await relaunchApp(api, device);
    expect(await screen.findByText('Harbour path')).toBeOnTheScreen();
  });

  it('renders cached routes before any response after the user has moved', async () => {
    const { api, device } = await renderWithRoute();
    api.handlers['GET /routes'] = neverRespond;
    const position = { ...SAMPLE_POSITION, ...offsetCoordinate(SAMPLE_POSITION, 2000, 0) };
    await relaunchApp(api, device, { position });
    expect(await screen.findByText(/2\.0 km away/)).toBeOnTheScreen();
  });

  it('filters the cached routes when the server is unreachable', async () => {
    const api = await startTestApi();
    api.routes.addRoute();
    api.routes.addRoute({ name: 'Cliff steps', hasBuggyBadge: false });
    await renderApp(api);
    await screen.findByText('Cliff steps');
    api.failNext('GET /routes', 'lostRequest');
    await toggleChip('Buggy-friendly');
    await screen.findByText(/Showing saved routes/);
    expect(screen.getByTestId('route-list-item')).toHaveTextContent(/Harbour path/);
  });
});

describe('filters', () => {
  it('sends a facility chip to the server', async () => {
    const { api } = await renderWithRoute();
    await toggleChip('Toilets');
    await waitFor(() => expect(getLastSearch(api).get('facilities')).toBe('toilets'));
  });

  it('keeps filters after a relaunch', async () => {
    const { api, device } = await renderWithRoute();
    await toggleChip('Step-free');
    await relaunchApp(api, device);
    expect(await screen.findByRole('checkbox', { name: 'Step-free' })).toBeChecked();
  });

  it('pushes the lower distance limit down with the upper one', async () => {
    await renderWithRoute();
    await pressButton('Filters');
    fireEvent(await screen.findByLabelText('Shortest distance'), 'valueChange', 5);
    fireEvent(screen.getByLabelText('Longest distance'), 'valueChange', 3);
    await pressButton('Apply');
    expect(await screen.findByLabelText('Distance: 2.5–3 km')).toBeOnTheScreen();
  });

  it('removes every filter with Reset and Apply', async () => {
    await renderWithRoute();
    await toggleChip('Step-free');
    await pressButton('Filters, 1 on');
    await pressButton('Reset');
    await pressButton('Apply');
    expect(await screen.findByLabelText('Filters')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends trimmed text to the server', async () => {
    const { api } = await renderWithRoute();
    await fillField(SEARCH_LABEL, ' harbour ');
    await waitFor(() => expect(getLastSearch(api).get('q')).toBe('harbour'));
  });

  it('recentres on a suggested place and clears the text', async () => {
    const { api } = await renderWithRoute();
    await fillField(SEARCH_LABEL, 'Newport');
    await userEvent.press(await screen.findByText('Wales'));
    await waitFor(() => expect(Number(getLastSearch(api).get('lat'))).toBeCloseTo(51.6, 1));
    expect(getLastSearch(api).has('q')).toBe(false);
  });

  it('recentres on the best place when submitted text matches no route', async () => {
    await renderApp(await startTestApi());
    await userEvent.type(await screen.findByLabelText(SEARCH_LABEL), 'Newport', {
      submitEditing: true,
    });
    expect(await screen.findByLabelText('Change location: Newport')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('opens from an empty list', async () => {
    await renderApp(await startTestApi());
    await pressButton('Browse the map');
    expect(await screen.findByLabelText('Map of routes')).toBeOnTheScreen();
  });

  it('shows a pressed pin’s route that is not on the list’s pages', async () => {
    const { api, route, device } = await renderWithRoute();
    const center = offsetCoordinate(SAMPLE_POSITION, 5000, 0);
    api.routes.addRoute({ name: 'Far meadow', startLat: center.lat, startLng: center.lng });
    await pressButton('Map');
    moveMap(device, center);
    await waitFor(() =>
      expect(
        device.map.latestProps.overlays.find(({ id }) => id === 'pins').data.features,
      ).toHaveLength(2),
    );
    await act(() => device.map.latestProps.onPress(center));
    expect(await screen.findByText('Far meadow')).toBeOnTheScreen();
    expect(screen.queryByText(route.name)).not.toBeOnTheScreen();
  });

  it('returns to the list on Android’s back gesture', async () => {
    await renderWithRoute();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Map');
    const [, handleBack] = addListener.mock.lastCall;
    platform.restore();
    await act(async () => void handleBack());
    expect(screen.getByTestId('route-list-item')).toBeOnTheScreen();
  });

  it('moves the origin with Search this area', async () => {
    const { api, device } = await renderWithRoute();
    await pressButton('Map');
    moveMap(device, { lat: 61, lng: 25 });
    await pressButton('Search this area');
    await waitFor(() => expect(getLastSearch(api).get('lat')).toBe('61'));
  });

  it('leaves the camera where the user moved it when a filter changes', async () => {
    const { api, device } = await renderWithRoute();
    await pressButton('Map');
    moveMap(device, { lat: 61, lng: 25 });
    const { camera } = device.map;
    api.routes.addRoute({ startLat: 60.2, stepFree: true });
    await toggleChip('Step-free');
    await waitFor(() => expect(getLastSearch(api).get('stepFree')).toBe('true'));
    expect(device.map.camera).toBe(camera);
  });
});
