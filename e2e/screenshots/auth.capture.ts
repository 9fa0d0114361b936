import { TEST_PASSWORD } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign-up screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getText('Pramble')).toBeVisible();
  await captureScreen(phone, 'welcome');

  await phone.pressButton('Create a free account');
  await phone.fillField('Email', 'sam@');
  await phone.pressButton('Create account');
  await captureScreen(phone, 'sign-up-invalid');

  await phone.fillField('Display name', 'Sam');
  await phone.fillField('Email', 'sam@example.com');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Create account');
  await expect(phone.getText('Find walks near you')).toBeVisible();
  await captureScreen(phone, 'location-permission');
});

test('sign-in screens', async ({ backend, openPhone }) => {
  const phone = await openPhone({ settings: { isOnline: false } });
  await phone.pressButton('Sign in');
  await phone.fillField('Email', 'sam@example.com');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Sign in');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'sign-in-unreachable');

  await phone.updateSettings({ isOnline: true });
  await phone.pressButton('Forgotten your password?');
  await captureScreen(phone, 'request-code');

  await phone.pressButton('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  await captureScreen(phone, 'enter-code');

  await phone.fillField('6-digit code', await backend.waitForCode('sam@example.com', 'sign-in'));
  await phone.pressButton('Sign in');
  await phone.fillField('Display name', 'Sam');
  await captureScreen(phone, 'enter-code-new-account');

  await phone.pressButton('Create account');
  await expect(phone.getText('You’re in')).toBeVisible();
  await captureScreen(phone, 'new-password');
});
