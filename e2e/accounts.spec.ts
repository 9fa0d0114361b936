import { expect, test } from './support/fixtures';

async function enterEmailedCode(phone, backend, email) {
  await phone.fillField('Email', email);
  await phone.pressButton('Send code');
  await phone.fillField('6-digit code', await backend.waitForCode(email, 'sign-in'));
  await phone.pressButton('Sign in');
}

test('a new address signs up with an emailed code', async ({ backend, openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Email me a code instead');
  await enterEmailedCode(phone, backend, 'sam@example.com');
  await phone.fillField('Display name', 'Sam');
  await phone.pressButton('Create account');
  await phone.pressButton('Not now');

  await expect(phone.getText('Find walks near you')).toBeVisible();
});

test('a forgotten password is replaced through an emailed code', async ({ backend, openPhone }) => {
  const { user } = await backend.createAccount('Sam');
  const phone = await openPhone();
  await phone.pressButton('Sign in');
  await phone.pressButton('Forgotten your password?');
  await enterEmailedCode(phone, backend, user.email);
  await phone.fillField('New password', 'a brand new password');
  await phone.pressButton('Save password');
  await expect(phone.getText('Find walks near you')).toBeVisible();

  const account = await backend.logIn(user.email, 'a brand new password');

  expect(account.user.id).toBe(user.id);
});
