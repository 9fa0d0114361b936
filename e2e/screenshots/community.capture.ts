import path from 'node:path';
import type { Backend } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { addPhotos } from '../support/walks';

const PHOTO_PATH = path.join(__dirname, '../../server/dev/data/photos/aitzgorri.jpg');

async function logInToSeed(backend: Backend) {
  await backend.seed();
  return backend.logIn('maya@pramble.test', 'pramble-test');
}

test('feed, post and people', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.openTab('Feed');
  await expect(phone.getText(/Asleep before/)).toBeVisible();
  await captureScreen(phone, 'feed');

  await phone.page.getByRole('radio', { name: 'Nearby' }).click();
  await phone.getText(/Both twins/).hover();
  await phone.page.mouse.wheel(0, 800);
  await captureScreen(phone, 'feed-nearby');

  await phone.page.getByRole('radio', { name: 'Following' }).click();
  await phone.pressButton('Comment, 3 comments');
  await expect(phone.getText(/double buggy fit/)).toBeVisible();
  await captureScreen(phone, 'post');

  await phone.page.getByRole('link', { name: 'Priya Nair’s profile' }).click();
  await expect(phone.getButton('Unfollow Priya Nair')).toBeVisible();
  await captureScreen(phone, 'user');

  await phone.page.getByRole('link', { name: /followers/ }).click();
  await expect(phone.getButton('Follow Sam Whitfield')).toBeVisible();
  await captureScreen(phone, 'followers');

  await phone.pressButton('Back');
  await phone.pressButton('Profile options');
  await phone.pressButton('Report profile');
  await phone.page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(phone, 'report');

  await phone.pressButton('Close');
  await phone.pressButton('Profile options');
  await phone.pressButton('Block Priya Nair');
  await phone.pressButton('Block');
  await expect(phone.getText('This post is no longer available.')).toBeVisible();
  await captureScreen(phone, 'post-removed');

  await phone.pressButton('Go back');
  await phone.openTab('Profile');
  await phone.pressButton(/Blocked users/);
  await expect(phone.getButton('Unblock Priya Nair')).toBeVisible();
  await captureScreen(phone, 'blocked-users');
});

test('new post', async ({ backend, openPhone }) => {
  const account = await logInToSeed(backend);
  await account.api.patch('/me', {
    body: { units: 'mi', displayName: 'Maya Okafor-Featherstonehaugh' },
  });
  const phone = await openPhone({ account });
  await phone.openTab('Feed');
  await phone.pressButton('New post');
  await phone.pressButton('Post');
  await captureScreen(phone, 'new-post-invalid');

  await phone.pressButton(/Attach a walk/);
  await phone.pressButton(/Kiasma/);
  await phone.fillField('Caption', 'Story time at the library, then once round the lawn.');
  await addPhotos(phone, [PHOTO_PATH]);
  await captureScreen(phone, 'new-post');

  await phone.updateSettings({ isOnline: false });
  await phone.pressButton('Post');
  await expect(phone.getText('waiting to upload')).toBeVisible();
  await captureScreen(phone, 'feed-queued');
});

test('empty feed and search', async ({ backend, openPhone }) => {
  await backend.createAccount('Samira Haddad-Montgomery');
  await backend.createAccount('Sam');
  const phone = await openPhone({ account: await backend.createAccount('Robin') });
  await phone.openTab('Feed');
  await expect(phone.getButton('Find parents')).toBeVisible();
  await captureScreen(phone, 'feed-empty');

  await phone.pressButton('Find parents');
  await captureScreen(phone, 'find-parents-empty');
  await phone.page.getByRole('searchbox', { name: 'Search by name' }).fill('sam');
  await phone.pressButton('Follow Sam');
  await captureScreen(phone, 'find-parents');
});
