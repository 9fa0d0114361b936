import { GRANTED_LOCATION } from '../../dev/fakes/deviceSettings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  finishWalk,
  openRouteWithSteps,
  startWalk,
  walkAlongRoute,
  walkLegs,
} from '../support/recording';

test('recording a walk', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await phone.openTab('Record');
  await expect(phone.getText('GPS good')).toBeVisible();
  await captureScreen(phone, 'record-idle');

  await startWalk(phone);
  await walkLegs(phone, [
    { seconds: 200, headingDegrees: 95 },
    { seconds: 130, headingDegrees: 20 },
    { seconds: 90, headingDegrees: 300 },
  ]);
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

test('recording with problems', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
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
  await walkLegs(phone, [{ seconds: 30 }]);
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
});
