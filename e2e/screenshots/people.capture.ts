import { stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { logInToSeed } from '../support/seed';

test('profiles, followers and blocks', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.openTab('Feed');
  const resumeRequests = await stallRequests(phone, /^\/users\//);
  await phone.page.getByRole('link', { name: 'Priya Nair' }).first().click();
  await captureScreen(phone, 'user-loading');

  await resumeRequests();
  await expect(phone.getButton('Unfollow Priya Nair')).toBeVisible();
  await captureScreen(phone, 'user');

  await phone.page.getByRole('link', { name: /followers/ }).click();
  await expect(phone.getButton('Follow Sam Whitfield')).toBeVisible();
  await captureScreen(phone, 'followers');

  await phone.pressButton('Back');
  await phone.pressButton('Profile options');
  await phone.pressButton('Block Priya Nair');
  await expect(phone.getText('Block Priya Nair?')).toBeVisible();
  await captureScreen(phone, 'block-confirmation');

  await phone.pressButton('Block');
  await phone.openTab('Profile');
  await phone.pressButton(/Blocked users/);
  await expect(phone.getButton('Unblock Priya Nair')).toBeVisible();
  await captureScreen(phone, 'blocked-users');
});

test('search and the longest profile', async ({ backend, openPhone }) => {
  const samira = await backend.createAccount('Samira Featherstonehaugh-Ahmed');
  const bio = 'Twins, a double buggy and a spaniel who stops at every lamp post. '.repeat(3);
  await samira.api.patch('/me', { body: { bio: bio.slice(0, 160) } });
  await backend.createAccount('Sam');
  const phone = await openPhone({ account: await backend.createAccount('Robin') });
  await phone.openTab('Feed');
  await phone.pressButton('Find parents');
  await captureScreen(phone, 'find-parents-empty');

  await phone.page.getByRole('searchbox', { name: 'Search by name' }).fill('sam');
  await phone.pressButton('Follow Sam');
  await captureScreen(phone, 'find-parents');

  await phone.page.getByRole('link', { name: 'Samira' }).click();
  await expect(phone.getText('No posts yet.')).toBeVisible();
  await captureScreen(phone, 'user-long-text');
});
