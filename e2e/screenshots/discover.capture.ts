import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseRating, getRouteItem, openRoute, publishRoute, toggleChip } from '../support/routes';

async function openSeededPhone(backend, openPhone) {
  await backend.seed();
  const phone = await openPhone({
    account: await backend.logIn('maya@pramble.test', 'pramble-test'),
  });
  await expect(phone.page.getByTestId('basemap-snapshot').nth(1)).toBeVisible({ timeout: 60_000 });
  return phone;
}

function scrollTo(phone, text) {
  return phone
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function pressFirstPin({ page }) {
  const map = page.getByTestId('map');
  const position = await map.evaluate(container => {
    const pin = container.map
      .queryRenderedFeatures()
      .find(({ source, properties }) => source === 'pins' && properties.count === 1);
    return { ...container.map.project(pin.geometry.coordinates) };
  });
  await map.click({ position });
}

test('Discover', async ({ backend, openPhone }) => {
  const phone = await openSeededPhone(backend, openPhone);
  const { page } = phone;
  await page.getByRole('button', { name: 'Save to favourites' }).first().click();
  await captureScreen(phone, 'discover-list');

  await toggleChip(phone, 'Buggy-friendly');
  await phone.pressButton('Filters, 1 on');
  await toggleChip(phone, 'Easy');
  await captureScreen(phone, 'discover-filters');
  await phone.pressButton('Apply');

  await page.getByRole('searchbox').fill('kaisa');
  await page.getByRole('group', { name: 'Places' }).waitFor();
  await captureScreen(phone, 'discover-search');
  await phone.pressButton('Clear search');

  await phone.pressButton('Map');
  await captureScreen(phone, 'discover-map');

  await pressFirstPin(phone);
  await phone.getButton(/Buggy-friendly/).waitFor();
  await captureScreen(phone, 'discover-map-selected');

  await phone.openTab('Profile');
  await phone.pressButton(/Favourites/);
  await captureScreen(phone, 'favourites');
});

test('Route detail', async ({ backend, openPhone }) => {
  const phone = await openSeededPhone(backend, openPhone);
  await openRoute(phone, 'Kaisaniemi Park loop');
  await captureScreen(phone, 'route');
  await scrollTo(phone, 'Reviews');
  await captureScreen(phone, 'route-reviews');

  await phone.pressButton('Write review');
  await chooseRating(phone, '4 stars');
  await toggleChip(phone, 'Benches');
  await phone.fillField('Your review', 'Flat all the way round, and the ducks were a hit.');
  await captureScreen(phone, 'write-review');

  await phone.updateSettings({ isOnline: false });
  await phone.pressButton('Post review');
  await scrollTo(phone, 'waiting to upload');
  await captureScreen(phone, 'route-review-queued');

  await phone.updateSettings({ isOnline: true });
  await phone.pressButton('See all reviews');
  await captureScreen(phone, 'route-all-reviews');
  await phone.pressButton('Back');
  await phone.pressButton('Open full-screen map');
  await captureScreen(phone, 'route-map');
});

test('Discover and route states', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Sam');
  const phone = await openPhone({ account });
  await phone.getButton('Record a walk').waitFor();
  await captureScreen(phone, 'discover-empty');

  const name = 'The very long way round the reservoir and back past the mill';
  const route = await publishRoute(account, {
    name,
    areaName: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    start: { lat: 60.35, lng: 24.9 },
    distanceM: 12_400,
    difficulty: 'moderate',
    isEndPublic: false,
  });
  await account.api.patch('/me', { body: { units: 'mi' } });
  await phone.forceQuitAndRelaunch();
  await getRouteItem(phone, name).waitFor();
  await phone.updateSettings({ isOnline: false });
  await captureScreen(phone, 'discover-expanded-offline');

  await phone.updateSettings({ isOnline: true });
  await openRoute(phone, name);
  await captureScreen(phone, 'route-long-text');
  await phone.pressButton('Route options');
  await phone.pressButton('Edit route');
  await captureScreen(phone, 'edit-route');

  await account.api.delete('/routes/{id}', { path: { id: route.id } });
  await phone.forceQuitAndRelaunch();
  await phone.openTab('Profile');
  await phone.pressButton(/Favourites/);
  await captureScreen(phone, 'favourites-empty');
});
