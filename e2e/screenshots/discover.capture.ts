import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { toggleChip } from '../support/routes';
import { openSeededPhone } from '../support/sampleRoutes';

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

  await page.getByTestId('map').dragTo(page.getByTestId('map'), {
    sourcePosition: { x: 30, y: 400 },
    targetPosition: { x: 30, y: 250 },
  });
  await phone.getButton('Search this area').waitFor();
  await captureScreen(phone, 'discover-map-moved');

  await phone.openTab('Profile');
  await phone.pressButton(/Favourites/);
  await captureScreen(phone, 'favourites');
});

test('Discover and Favourites without routes', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.getButton('Record a walk').waitFor();
  await captureScreen(phone, 'discover-empty');

  await captureLoadingAndError(phone, 'discover', /^\/routes$/, () =>
    toggleChip(phone, 'Step-free'),
  );
  await phone.getButton('Clear filters').waitFor();
  await captureScreen(phone, 'discover-no-match');

  await phone.openTab('Profile');
  await phone.pressButton(/Favourites/);
  await phone.getText('No favourites yet').waitFor();
  await captureScreen(phone, 'favourites-empty');
});
