import { expect, test } from './support/fixtures';
import { getFigure, startWalk, walkLegs } from './support/recording';

// The phone's clock also runs in real time, so durations allow for the test's own seconds.

test('acceptance check 3: the distance includes five minutes with the screen locked', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await startWalk(phone);
  await walkLegs(phone, [{ seconds: 102 }]);

  await phone.setLocked(true);
  await phone.page.evaluate(() => setTimeout(() => (document.title = 'Timer fired')));
  await walkLegs(phone, [{ seconds: 300 }]);
  const notification = await phone.page.evaluate(() =>
    window.device.recordingNotification.getContent(),
  );
  const titleWhileLocked = await phone.page.title();
  await phone.setLocked(false);

  expect(titleWhileLocked).not.toBe('Timer fired');
  expect(notification?.body).toContain('0.40 km');
  await expect(getFigure(phone, 'Distance')).toHaveAccessibleName('Distance: 0.40 km');
});

test('acceptance check 4: the duration excludes a two-minute pause', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await startWalk(phone);
  await walkLegs(phone, [{ seconds: 120 }]);

  await phone.pressButton('Pause');
  await walkLegs(phone, [{ seconds: 120, speedMPerS: 0 }]);
  await phone.pressButton('Resume');
  await expect(phone.getText('Recording')).toBeVisible();
  await walkLegs(phone, [{ seconds: 60 }]);
  await phone.pressButton('Pause');

  await expect(getFigure(phone, 'Duration')).toHaveAccessibleName(/Duration: 3:[0-3]\d/);
});

test('acceptance check 5: Resume after a force-quit keeps the earlier points', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  await startWalk(phone);
  await walkLegs(phone, [{ seconds: 302 }]);
  await expect(getFigure(phone, 'Distance')).toHaveAccessibleName('Distance: 0.30 km');

  await phone.forceQuitAndRelaunch();
  await expect(phone.getText('We kept your walk')).toBeVisible();
  await phone.pressButton('Resume');
  await expect(phone.getButton('Pause')).toBeVisible();
  await walkLegs(phone, [{ seconds: 202 }]);

  await expect(getFigure(phone, 'Distance')).toHaveAccessibleName('Distance: 0.50 km');
});
