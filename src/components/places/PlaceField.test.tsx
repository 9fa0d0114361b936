import { act, screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

const PIN = { lat: 60.1752, lng: 24.9431 };

async function openPicker() {
  const api = await startTestApi();
  const device = await renderApp(api);
  await openTab('Profile');
  await pressButton(/Home location/);
  await pressButton('Home: Search or choose on the map');
  return { api, tapMap: () => act(() => device.map.latestProps.onPress(PIN)) };
}

const findField = value => screen.findByRole('button', { name: `Home: ${value}` });

it('takes a place from the search results', async () => {
  await openPicker();
  await fillField('Address or postcode', 'belle');
  await pressButton(/Belle Vue Park/);
  await pressButton('Use this spot');
  expect(await findField('Belle Vue Park, Newport')).toBeVisible();
});

it('names a point that is tapped on the map', async () => {
  const { tapMap } = await openPicker();
  tapMap();
  await screen.findByText('Kaisaniemen puisto, Kluuvi');
  await pressButton('Use this spot');
  expect(await findField('Kaisaniemen puisto, Kluuvi')).toBeVisible();
});

it('accepts a tapped point that the server has not named', async () => {
  const { api, tapMap } = await openPicker();
  api.handlers['GET /geocode/reverse'] = () => new Promise(() => {});
  tapMap();
  await pressButton('Use this spot');
  expect(await findField('Pin on the map')).toBeVisible();
});

it('keeps the previous value when the picker is cancelled', async () => {
  const { tapMap } = await openPicker();
  tapMap();
  await pressButton('Cancel');
  expect(await findField('Search or choose on the map')).toBeVisible();
});
