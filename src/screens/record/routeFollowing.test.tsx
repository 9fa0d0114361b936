import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { walkOnDevice } from '../../../dev/testing/walkOnDevice';

/** The route runs 2 km north from the phone's position. */
async function openRouteOnRecordTab() {
  const api = await startTestApi();
  const route = api.routes.addRoute();
  const device = await renderApp(api, { initialUrl: `pramble://routes/${route.id}` });
  await pressButton('Start this route');
  await screen.findByRole('button', { name: 'Start' });
  return { api, device, route };
}

async function startRoute() {
  const context = await openRouteOnRecordTab();
  await pressButton('Start');
  await screen.findByText('Recording');
  return context;
}

it('counts down the distance and time to go', async () => {
  const { device } = await startRoute();
  await act(async () => walkOnDevice(device, [{ seconds: 705 }]));
  expect(screen.getByText(/^1\.3\d km to go · 20 min$/)).toBeVisible();
});

it('keeps recording when the user stops following', async () => {
  await startRoute();
  await pressButton('Stop following this route');
  expect(screen.queryByText(/to go/)).toBeNull();
  expect(screen.getByText('Recording')).toBeVisible();
});

it('switches to a route that is started during the walk', async () => {
  const { api, device } = await startRoute();
  const otherRoute = api.routes.addRoute({ name: 'Canal towpath' });
  act(() => device.dialogs.receiveUrl(`pramble://routes/${otherRoute.id}`));
  await pressButton('Start this route');
  await screen.findByText(/to go/);
  expect(screen.getByRole('heading', { name: 'Canal towpath' })).toBeVisible();
});

it('keeps the route’s map tiles on the phone', async () => {
  const { device, route } = await openRouteOnRecordTab();
  await waitFor(() => expect(device.map.offlineAreas.has(`active-route/${route.id}`)).toBe(true));
});
