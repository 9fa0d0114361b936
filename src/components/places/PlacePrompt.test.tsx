import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GRANTED_LOCATION } from '../../../dev/fakes/deviceSettings';
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

async function openPrompt(status = 'blocked') {
  const api = await startTestApi();
  const device = await renderApp(api, {
    settings: { locationPermission: { ...GRANTED_LOCATION, status } },
  });
  await pressButton('Not now');
  await screen.findByText('Where shall we look?');
  return { api, device };
}

const findOriginButton = name => screen.findByRole('button', { name: `Change location: ${name}` });

it('searches around the place that is pressed', async () => {
  const { api } = await openPrompt();
  await fillField('Town or postcode', 'newp');
  await pressButton(/Isle of Wight/);
  await findOriginButton('Newport');
  await screen.findByText(/No routes match/);
  expect(api.listRequests('GET /routes').at(-1).query.get('lat')).toBe('50.701');
});

it('chooses the best match when the search is submitted', async () => {
  await openPrompt();
  await fillField('Town or postcode', 'belle');
  fireEvent(screen.getByLabelText('Town or postcode'), 'submitEditing');
  expect(await findOriginButton('Belle Vue Park')).toBeVisible();
});

it('says when no place matches', async () => {
  await openPrompt();
  await fillField('Town or postcode', 'atlantis');
  expect(await screen.findByText(/We couldn’t find that place/)).toBeVisible();
});

it('retries a failed search', async () => {
  const { api } = await openPrompt();
  api.failNext('GET /geocode', 'lostRequest');
  await fillField('Town or postcode', 'belle');
  await screen.findAllByRole('button', { name: 'Retry' });
  await pressButton('Retry');
  expect(await screen.findByText('Belle Vue Park')).toBeVisible();
});

it('follows the device once location is allowed', async () => {
  await openPrompt('denied');
  await pressButton('Use my location');
  expect(await findOriginButton('Kluuvi')).toBeVisible();
});

it('leads to Settings when location is blocked', async () => {
  const { device } = await openPrompt();
  await pressButton('Use my location');
  await pressButton('Open Settings');
  await waitFor(() => expect(device.dialogs.openedUrls).toEqual(['app-settings:']));
});
