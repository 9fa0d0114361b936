import { GRANTED_LOCATION } from '../../dev/fakes/deviceSettings';
import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('place prompt', async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await backend.createAccount('Sam'),
    settings: { locationPermission: { ...GRANTED_LOCATION, status: 'blocked' } },
  });
  await phone.pressButton('Not now');
  await expect(phone.getText('Where shall we look?')).toBeVisible();
  await captureScreen(phone, 'place-prompt');

  await phone.page.getByRole('searchbox', { name: 'Town or postcode' }).fill('newport');
  await expect(phone.getText('Isle of Wight')).toBeVisible();
  await captureScreen(phone, 'place-results');

  await phone.pressButton(/Newport Pagnell/);
  await phone.pressButton('Change location: Newport Pagnell');
  await captureScreen(phone, 'change-location');
  await phone.page.getByRole('searchbox', { name: 'Town or postcode', exact: true }).fill('zzzz');
  await expect(phone.getText(/We couldn’t find that place/)).toBeVisible();
  await captureScreen(phone, 'place-not-found');

  await captureLoadingAndError(phone, 'place-search', /^\/geocode$/, () =>
    phone.page.getByRole('searchbox', { name: 'Town or postcode', exact: true }).fill('bath'),
  );
});

test('place picker', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.openTab('Profile');
  await phone.pressButton(/Home location/);
  await phone.pressButton('Home: Search or choose on the map');
  await captureScreen(phone, 'place-picker-empty');

  await phone.page.getByRole('searchbox', { name: 'Address or postcode' }).fill('kaisan');
  await expect(phone.getText('Kaisaniemenkatu')).toBeVisible();
  await captureScreen(phone, 'place-picker-results');

  await phone.pressButton(/Kaisaniemenkatu/);
  await captureScreen(phone, 'place-picker-pin');

  await phone.pressButton('Use this spot');
  await captureScreen(phone, 'place-field');
});
