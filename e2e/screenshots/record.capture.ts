import { GRANTED_LOCATION } from '../../dev/fakes/deviceSettings';
import { createSampleWalk } from '../../dev/tracks/sampleWalk';
import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  finishWalk,
  openRouteWithSteps,
  startWalk,
  walkAlongRoute,
  walkLegs,
} from '../support/recording';
import { getRouteItem, publishRoute } from '../support/routes';
import { scrollToText } from '../support/scroll';
import { saveWalkAs } from '../support/walks';

test('recording a walk', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.openTab('Record');
  await expect(phone.getText('GPS good')).toBeVisible();
  await captureScreen(phone, 'record-idle');

  await startWalk(phone);
  await phone.replayTrack(createSampleWalk().slice(0, 800));
  await captureScreen(phone, 'record-recording');

  await walkLegs(phone, [{ seconds: 150, speedMPerS: 0 }]);
  await phone.pressButton('Finish');
  await captureScreen(phone, 'record-finish');

  await phone.pressButton('Keep walking');
  await phone.openTab('Profile');
  await captureScreen(phone, 'record-indicator');

  await phone.forceQuitAndRelaunch();
  await expect(phone.getText('We kept your walk')).toBeVisible();
  await captureScreen(phone, 'record-recovery');
});

test('recording with problems, in miles', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Sam');
  const user = await account.api.patch('/me', { body: { units: 'mi' } });
  const phone = await openPhone({ account: { ...account, user } });
  await phone.openTab('Record');
  await phone.updateSettings({ locationPermission: { ...GRANTED_LOCATION, isPrecise: false } });
  await expect(phone.getText('Precise location is off')).toBeVisible();
  await captureScreen(phone, 'record-approximate');

  await phone.updateSettings({
    locationPermission: { ...GRANTED_LOCATION, isBackgroundGranted: false },
  });
  await phone.pressButton('Start');
  await expect(phone.getButton('Not now')).toBeVisible();
  await captureScreen(phone, 'record-background-prompt');

  await phone.pressButton('Not now');
  await expect(phone.getButton('Pause')).toBeVisible();
  await phone.replayTrack(createSampleWalk().slice(0, 20));
  await phone.pressButton('Pause');
  await captureScreen(phone, 'record-paused-foreground-only');

  await phone.updateSettings({ isDiskFull: true });
  await finishWalk(phone);
  await expect(phone.getButton('Discard')).toBeVisible();
  await captureScreen(phone, 'record-too-short');
});

test('following a route', async ({ backend, openPhone }) => {
  const { phone, route } = await openRouteWithSteps(backend, openPhone);
  await phone.pressButton('Start this route');
  await expect(phone.getButton('Start')).toBeVisible();
  await captureScreen(phone, 'record-route-ready');

  await startWalk(phone);
  await walkAlongRoute(phone, route, 0, 700);
  await captureScreen(phone, 'record-route');

  await walkLegs(phone, [{ seconds: 90, headingDegrees: 20 }]);
  await phone.getText('Off route').waitFor();
  await captureScreen(phone, 'record-off-route');

  await finishWalk(phone);
  await saveWalkAs(phone, 'Round the university');
  await scrollToText(phone, 'The route you followed');
  await captureScreen(phone, 'walk-followed-route');
});

test('following a route that does not load', async ({ backend, openPhone }) => {
  const owner = await backend.createAccount('Priya');
  const name = 'Harbour path';
  const { id } = await publishRoute(owner, { name });
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await captureLoadingAndError(phone, 'record-route', /^\/routes\/[\w-]+$/, async () => {
    await getRouteItem(phone, name).getByText(name).click();
    await phone.pressButton('Start this route');
    await owner.api.delete('/routes/{id}', { path: { id } });
  });
  await phone.getText(/no longer available/).waitFor();
  await captureScreen(phone, 'record-route-removed');
});
