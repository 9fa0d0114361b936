import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getRouteItem, openRoute, publishRoute, toggleChip } from '../support/routes';
import { openSeededPhone } from '../support/sampleRoutes';
import { scrollToText } from '../support/scroll';

const LONGEST_NAME = 'The very long way round the reservoir and back past the mill';

test('Route detail', async ({ backend, openPhone }) => {
  const phone = await openSeededPhone(backend, openPhone);
  await openRoute(phone, 'Kaisaniemi Park loop');
  await captureScreen(phone, 'route');
  await scrollToText(phone, 'Reviews');
  await captureScreen(phone, 'route-reviews');

  await phone.pressButton('Write review');
  await phone.pressButton('Post review');
  await captureScreen(phone, 'write-review-invalid');

  await phone.chooseOption('4 stars');
  await toggleChip(phone, 'Benches');
  await phone.fillField('Your review', 'Flat all the way round, and the ducks were a hit.');
  await captureScreen(phone, 'write-review');

  await phone.updateSettings({ isOnline: false });
  await phone.pressButton('Post review');
  await scrollToText(phone, 'waiting to upload');
  await captureScreen(phone, 'route-review-queued');

  await phone.updateSettings({ isOnline: true });
  await phone.pressButton('See all reviews');
  await captureScreen(phone, 'route-all-reviews');
  await phone.pressButton('Back');
  await phone.pressButton('Open full-screen map');
  await captureScreen(phone, 'route-map');
});

test('a distant route with the longest text, in miles', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Sam');
  await publishRoute(account, {
    name: LONGEST_NAME,
    areaName: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    start: { lat: 60.35, lng: 24.9 },
    distanceM: 12_400,
    difficulty: 'moderate',
    isEndPublic: false,
  });
  const user = await account.api.patch('/me', { body: { units: 'mi' } });
  const phone = await openPhone({ account: { ...account, user } });
  await getRouteItem(phone, LONGEST_NAME).waitFor();
  await phone.updateSettings({ isOnline: false });
  await captureScreen(phone, 'discover-expanded-offline');

  await getRouteItem(phone, LONGEST_NAME).getByText(LONGEST_NAME).click();
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'route-offline-summary');

  await phone.updateSettings({ isOnline: true });
  await phone.getButton('Route options').waitFor();
  await captureScreen(phone, 'route-long-text');

  await phone.pressButton('Route options');
  await captureScreen(phone, 'route-menu');

  await phone.pressButton('Edit route');
  await captureScreen(phone, 'edit-route');
});

test('a link to a removed route', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.getButton('Record a walk').waitFor();
  await captureLoadingAndError(phone, 'route', /^\/routes\/[\w-]+$/, () =>
    phone.openLink(`pramble://routes/${crypto.randomUUID()}`),
  );
  await phone.getText('This route is no longer available.').waitFor();
  await captureScreen(phone, 'route-removed');
});
