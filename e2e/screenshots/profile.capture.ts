import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { logInToSeed } from '../support/seed';

const SUBSCREENS = [
  { button: 'Edit profile', name: 'edit-profile', exit: 'Close' },
  { button: 'Confirm', name: 'verify-email', exit: 'Close' },
  { button: /^Home location/, name: 'home-location', exit: 'Close' },
  { button: 'Your privacy', name: 'privacy', exit: 'Back' },
  { button: 'Community guidelines', name: 'guidelines', exit: 'Back' },
  { button: 'About and contact', name: 'about', exit: 'Back' },
  { button: 'Change password', name: 'change-password', exit: 'Close' },
  { button: 'Delete my account and data', name: 'delete-account', exit: 'Back' },
];

test('profile tab', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.openTab('Profile');
  await expect(phone.page.getByRole('link', { name: /\d followers/ })).toBeVisible();
  await captureScreen(phone, 'profile');

  await phone.chooseOption('Miles');
  await expect(phone.getText(/ mi$/).first()).toBeVisible();
  await phone.updateSettings({ isOnline: false });
  await phone.getText('Maya Okafor').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-offline-miles');
});

test('settings screens', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Maximiliana Featherstonehaugh');
  const bio = 'Mum to Ada (2). Always hunting for a flat path and a café.';
  await account.api.patch('/me', { body: { bio, homeLat: 60.169, homeLng: 24.945 } });
  const phone = await openPhone({ account });
  await phone.openTab('Profile');
  await expect(phone.getText(bio)).toBeVisible();
  await captureScreen(phone, 'profile-long-text');

  for (const { button, name, exit } of SUBSCREENS) {
    await phone.pressButton(button);
    await captureScreen(phone, name);
    await phone.pressButton(exit);
  }

  await phone.getButton('Sign out').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-settings');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'sign-out');
});
