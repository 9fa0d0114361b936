import { SAMPLE_POSITION } from '../dev/fakes/deviceSettings';
import { offsetCoordinate } from '../dev/tracks/generateTrack';
import { startBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { importStreet, listDrawnNames, waitForOfflineTiles } from './support/map';
import { launchPhone } from './support/phone';
import { publishRoute } from './support/routes';

const HEREFORD = { ...SAMPLE_POSITION, lat: 52.05684, lng: -2.71482 };

test('shows a labelled street map with the API stopped, and contacts no other host', async ({
  page,
}) => {
  const backend = await startBackend();
  const account = await backend.createAccount('Maya').finally(backend.stop);
  const origins = new Set<string>();
  page.context().on('request', request => origins.add(new URL(request.url()).origin));
  const phone = await launchPhone(page, backend.apiUrl, { account });

  await phone.openTab('Record');

  await expect
    .poll(() => listDrawnNames(phone, 'region', 'symbol'))
    .toContain('Svante Olssonin puistokuja');
  expect(origins).toEqual(new Set([new URL(page.url()).origin, backend.apiUrl]));
});

test('says that street detail is unavailable outside every region', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createAccount('Maya');
  const phone = await openPhone({ account, settings: { position: HEREFORD } });

  await phone.openTab('Record');

  await expect(phone.getText('Street detail is unavailable here')).toBeVisible();
});

test('a favourite outside the bundle shows its street map offline', async ({
  backend,
  openPhone,
}) => {
  const start = { ...SAMPLE_POSITION, lat: 51.45, lng: -2.6 };
  await importStreet(backend, 'Harbour Road', [start, offsetCoordinate(start, 0, 800)]);
  const account = await backend.createAccount('Maya');
  const route = await publishRoute(account, { start, distanceM: 800 });
  await account.api.put('/me/favourites/{id}', { path: { id: route.id } });
  const phone = await openPhone({ account });
  await waitForOfflineTiles(phone);

  await phone.updateSettings({ isOnline: false });
  await phone.forceQuitAndRelaunch();
  await phone.openLink(`pramble://routes/${route.id}`);

  await expect.poll(() => listDrawnNames(phone, 'server', 'line')).toContain('Harbour Road');
});
