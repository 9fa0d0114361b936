import { DEFAULT_DEVICE_SETTINGS, SAMPLE_POSITION } from '../dev/fakes/deviceSettings';
import { offsetCoordinate } from '../dev/tracks/generateTrack';
import { TEST_PASSWORD } from './support/backend';
import { expect, test } from './support/fixtures';
import { listDrawnNames } from './support/map';
import type { Phone } from './support/phone';
import {
  dragDistanceSlider,
  getRouteItem,
  openRoute,
  publishRoute,
  toggleChip,
} from './support/routes';
import { addPhotos, openMyWalks, SAMPLE_PHOTO_PATHS } from './support/walks';

const EMPTY_STATE = 'No routes match — clear filters or record your own.';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Also blocks images and tiles, which the preview's own switch does not reach. */
async function disconnectPhone(phone: Phone, apiUrl: string) {
  await phone.updateSettings({ isOnline: false });
  await phone.page.route(`${apiUrl}/**`, route => route.abort());
}

/** Resolves once the preview has written an entry whose key contains `text` to its disk. */
function waitUntilStored(phone: Phone, text: string) {
  return phone.page.waitForFunction(
    keyText => [...window.device.disk.entries.keys()].some(key => key.includes(keyText)),
    text,
  );
}

test('acceptance check 1: a new account has no routes and no walks', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Create a free account');
  await phone.fillField('Display name', 'Sam');
  await phone.fillField('Email', 'sam@example.com');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Create account');
  await phone.pressButton('Allow location');
  await expect(phone.getText(EMPTY_STATE)).toBeVisible();

  await openMyWalks(phone);
  await expect(phone.getText('No walks yet')).toBeVisible();
});

test('acceptance check 6: filters list a matching route and hide it otherwise', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount('Priya');
  await publishRoute(owner);
  await publishRoute(owner, { name: 'Long coast path', distanceM: 6000 });
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await expect(getRouteItem(phone, 'Long coast path')).toBeVisible();

  await phone.pressButton('Filters');
  await phone.page.getByRole('switch', { name: 'Buggy-friendly' }).click();
  await dragDistanceSlider(phone, 'Shortest distance', 1);
  await dragDistanceSlider(phone, 'Longest distance', 3);
  await toggleChip(phone, 'Paved');
  await phone.pressButton('Apply');
  await expect(phone.getButton('Distance: 1–3 km')).toBeAttached();
  await expect(getRouteItem(phone, 'Long coast path')).toBeHidden();
  await expect(getRouteItem(phone, 'Harbour path')).toContainText('Buggy-friendly');

  await expect(phone.getButton('Apply')).toBeHidden();
  await phone.pressButton('Filters, 3 on');
  await toggleChip(phone, 'Paved');
  await toggleChip(phone, 'Gravel');
  await phone.pressButton('Apply');
  await expect(phone.getText(EMPTY_STATE)).toBeVisible();
});

test('acceptance check 7: posting a review again replaces it', async ({ backend, openPhone }) => {
  await publishRoute(await backend.createAccount('Priya'));
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  const getRating = (average: string) =>
    phone.page.getByRole('img', { name: `Rated ${average} out of 5, 1 review`, exact: true });
  await openRoute(phone, 'Harbour path');

  await phone.pressButton('Write review');
  await phone.chooseOption('4 stars');
  await toggleChip(phone, 'Benches');
  await phone.pressButton('Post review');
  await expect(getRating('4.0')).toBeVisible();
  await expect(phone.getText('Benches ×1')).toBeVisible();

  await phone.pressButton('Edit your review');
  await phone.chooseOption('2 stars');
  await phone.pressButton('Save review');
  await expect(getRating('2.0')).toBeVisible();
  await expect(phone.page.getByTestId('review')).toHaveCount(1);
});

test('acceptance check 11: without location, a typed town centres the results', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount('Priya');
  await publishRoute(owner);
  await publishRoute(owner, { name: 'Abbey meadows', start: { lat: 51.75, lng: -0.34 } });
  const phone = await openPhone({
    account: await backend.createAccount('Sam'),
    settings: { locationPermission: DEFAULT_DEVICE_SETTINGS.locationPermission },
  });
  await phone.pressButton('Not now');

  const placeField = phone.page.getByRole('searchbox', { name: 'Town or postcode', exact: true });
  await placeField.fill('st albans');
  await placeField.press('Enter');

  await expect(phone.getButton(/^Change location: St\.? Albans$/)).toBeVisible();
  await expect(getRouteItem(phone, 'Abbey meadows')).toBeVisible();
  await expect(getRouteItem(phone, 'Harbour path')).toBeHidden();
});

test('one request fills the first page of routes, outlines included', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount('Priya');
  for (const name of ['First route', 'Second route', 'Third route']) {
    await publishRoute(owner, { name });
  }
  const phone = await openPhone({ account: owner });

  await expect(phone.page.getByTestId('track-outline')).toHaveCount(3);
  const requestedPaths = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => new URL(entry.name).pathname),
  );
  expect(requestedPaths.filter(path => path.startsWith('/routes'))).toEqual(['/routes']);
});

test('a favourite opens offline with its details, reviews, map and photos', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount('Priya');
  await publishRoute(owner);
  const ownerPhone = await openPhone({ account: owner });
  await openRoute(ownerPhone, 'Harbour path');
  await ownerPhone.pressButton('Write review');
  await ownerPhone.chooseOption('5 stars');
  await ownerPhone.fillField('Your review', 'Ducks at the far end.');
  await addPhotos(ownerPhone, SAMPLE_PHOTO_PATHS.slice(0, 1));
  await ownerPhone.pressButton('Post review');
  await ownerPhone.page.getByRole('img', { name: /^Rated 5.0/ }).waitFor();

  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.pressButton('Save to favourites');
  await waitUntilStored(phone, 'savedRoutes');
  await disconnectPhone(phone, backend.apiUrl);
  await phone.forceQuitAndRelaunch();
  await phone.openTab('Profile');
  await phone.pressButton(/Favourites/);
  await openRoute(phone, 'Harbour path');

  await expect(phone.getText('Ducks at the far end.')).toBeVisible();
  await expect.poll(() => listDrawnNames(phone, 'region', 'symbol')).not.toEqual([]);
  const photo = phone.getButton('Open photo 1 of 1').first().locator('img');
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});

test('a cold start with no network, three days later and 2 km away, is still signed in and shows the cached routes', async ({
  backend,
  openPhone,
}) => {
  await publishRoute(await backend.createAccount('Priya'));
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await expect(getRouteItem(phone, 'Harbour path')).toBeVisible();
  await waitUntilStored(phone, 'search');

  await disconnectPhone(phone, backend.apiUrl);
  await phone.updateSettings({
    position: { ...SAMPLE_POSITION, ...offsetCoordinate(SAMPLE_POSITION, 2000, 0) },
  });
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await phone.forceQuitAndRelaunch();

  await expect(phone.getText('You’re offline. Showing saved routes.')).toBeVisible();
  await expect(getRouteItem(phone, 'Harbour path')).toContainText('2.0 km away');
});
