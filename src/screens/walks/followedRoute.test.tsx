import { screen } from '@testing-library/react-native';
import { buildWalk } from '../../../dev/testing/buildWalk';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

async function openWalkAlongRoute() {
  const api = await startTestApi();
  api.walks.addWalk(buildWalk({ routeId: api.routes.addRoute().id }));
  await renderApp(api);
  await openTab('Profile');
  await pressButton(/My walks/);
  await pressButton(/Morning walk/);
  await screen.findByText('The route you followed');
}

test('opens the review form of the route that a walk followed', async () => {
  await openWalkAlongRoute();
  await pressButton('Write review');
  expect(await screen.findByText('How was Harbour path?')).toBeOnTheScreen();
});

test('opens the route that a walk followed', async () => {
  await openWalkAlongRoute();
  await pressButton(/Harbour path/);
  expect(await screen.findByRole('button', { name: 'Start this route' })).toBeOnTheScreen();
});
