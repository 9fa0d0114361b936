import path from 'node:path';
import { expect, test } from './support/fixtures';
import { recordWalk } from './support/recording';
import { addPhotos, saveWalkAs, toggleSwitch } from './support/walks';

const PHOTO_PATH = path.join(__dirname, '../server/dev/data/photos/sunset.jpg');

test('acceptance check 8: a posted walk appears in a follower’s Following feed', async ({
  backend,
  openPhone,
}) => {
  const authorPhone = await openPhone({ account: await backend.createAccount('Bea') });
  const followerPhone = await openPhone({ account: await backend.createAccount('Ali') });
  await followerPhone.openTab('Feed');
  await expect(followerPhone.getText('Follow parents to see their walks here.')).toBeVisible();
  await followerPhone.pressButton('Find parents');
  await followerPhone.page.getByRole('searchbox', { name: 'Search by name' }).fill('bea');
  await followerPhone.pressButton('Follow Bea');
  await followerPhone.pressButton('Back');

  await recordWalk(authorPhone, [{ seconds: 900 }]);
  await toggleSwitch(authorPhone, 'Post to feed');
  await authorPhone.fillField('Caption', 'Asleep by the second corner');
  await saveWalkAs(authorPhone, 'Nap lap');

  await expect(async () => {
    await followerPhone.openTab('Feed');
    await expect(followerPhone.getText('Nap lap')).toBeVisible({ timeout: 2000 });
  }).toPass();
  const post = followerPhone.page.getByRole('article');
  await expect(post).toContainText('Bea');
  await expect(post).toContainText('0.9 km');
  await expect(post).toContainText('Asleep by the second corner');
  await expect(post.getByTestId('track-outline')).toBeVisible();
});

test('a photo post waits offline, uploads, and shows another parent’s comment live', async ({
  backend,
  openPhone,
}) => {
  const authorPhone = await openPhone({ account: await backend.createAccount('Bea') });
  await authorPhone.openTab('Feed');
  await expect(authorPhone.getText('Follow parents to see their walks here.')).toBeVisible();
  await authorPhone.updateSettings({ isOnline: false });
  await authorPhone.pressButton('New post');
  await authorPhone.fillField('Caption', 'Home before dark');
  await addPhotos(authorPhone, [PHOTO_PATH]);
  await authorPhone.pressButton('Post');
  await expect(authorPhone.getText('waiting to upload')).toBeVisible();
  await authorPhone.updateSettings({ isOnline: true });
  await authorPhone.pressButton('Comment, 0 comments');
  await expect(authorPhone.getText(/No comments yet/)).toBeVisible();

  const readerPhone = await openPhone({ account: await backend.createAccount('Ali') });
  await readerPhone.openTab('Feed');
  await readerPhone.page.getByRole('radio', { name: 'Nearby' }).click();
  await readerPhone.getText('Home before dark').click();
  await readerPhone.fillField('Add a comment', 'What a sky!');
  await readerPhone.pressButton('Send comment');

  await expect(authorPhone.getText('What a sky!')).toBeVisible();
});
