import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

function buildSteps(distanceM, overrides = {}) {
  const steps = { kind: 'steps', stepCount: null, hasRamp: false, lat: 60.17, lng: 24.94 };
  return { ...steps, distanceM, ...overrides };
}

function buildReport(obstacles) {
  const lengths = { checkedM: 2000, offPathM: 0, outsideMapM: 0 };
  return { ...lengths, obstacles, facilities: [], surfaces: [], mapDate: '2026-03-01' };
}

async function openRoute(accessibility) {
  const api = await startTestApi();
  api.routes.addRoute({ name: 'Hill loop', distanceM: 2000, accessibility });
  await renderApp(api);
  await pressButton(/^Hill loop/);
}

it('says that a route without a report was not checked', async () => {
  await openRoute(null);
  expect(await screen.findByText(/2.0 km route is outside our detailed maps/)).toBeVisible();
});

it('gives the step count and the ramp', async () => {
  await openRoute(buildReport([buildSteps(400, { stepCount: 12, hasRamp: true })]));
  expect(await screen.findByText('12 steps with a ramp')).toBeVisible();
});

it('lists a fifth obstacle on request', async () => {
  await openRoute(buildReport([200, 400, 600, 800, 1000].map(distanceM => buildSteps(distanceM))));
  await pressButton('Show all 5 obstacles');
  expect(screen.getByText('At 1.0 km')).toBeVisible();
});
