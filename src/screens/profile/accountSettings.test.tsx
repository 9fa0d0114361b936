import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

async function openSetting(buttonName, userOverrides = {}) {
  const api = await startTestApi();
  Object.assign(api.accounts.user, userOverrides);
  await renderApp(api);
  await openTab('Profile');
  await pressButton(buttonName);
  return api;
}

async function submitPasswordChange() {
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Save password');
}

it('sends the current and the new password', async () => {
  const api = await openSetting(/Change password/);
  await submitPasswordChange();
  await screen.findByText('Password saved.');
  expect(api.listRequests('PUT /me/password').map(request => request.body)).toEqual([
    { currentPassword: 'old password', newPassword: 'new password' },
  ]);
});

it('shows why the current password was refused', async () => {
  const api = await openSetting(/Change password/);
  const fields = { currentPassword: 'That isn’t your current password.' };
  api.failNext('PUT /me/password', new Refusal(400, { code: 'invalid', message: '', fields }));
  await submitPasswordChange();
  expect(await screen.findByText(fields.currentPassword)).toBeVisible();
});

it('stops asking for a confirmation once the email is confirmed', async () => {
  await openSetting('Confirm', { isEmailVerified: false });
  await fillField('6-digit code', '123456');
  await pressButton('Confirm email');
  await screen.findByText('Email confirmed.');
  expect(screen.queryByText(/Confirm your email/)).toBeNull();
});

it('removes the home location after a confirmation', async () => {
  const api = await openSetting(/Home location/, { homeLat: 60.17, homeLng: 24.94 });
  await pressButton('Remove home location');
  await pressButton('Remove');
  await screen.findByText('Home location removed.');
  expect(api.accounts.user).toMatchObject({ homeLat: null, homeLng: null });
});
