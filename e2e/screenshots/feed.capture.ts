import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { logInToSeed } from '../support/seed';
import { addPhotos, SAMPLE_PHOTO_PATHS } from '../support/walks';

test('feed and post', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.openTab('Feed');
  await expect(phone.getText(/Asleep before/)).toBeVisible();
  await captureScreen(phone, 'feed');

  await phone.page.getByRole('button', { name: 'Open photo 1 of 2' }).first().click();
  await expect(phone.getText('1 of 2')).toBeVisible();
  await captureScreen(phone, 'photo-viewer');

  await phone.pressButton('Close');
  await phone.pressButton('Comment, 3 comments');
  await expect(phone.getText(/double buggy fit/)).toBeVisible();
  await captureScreen(phone, 'post');

  await phone.pressButton('Post options');
  await captureScreen(phone, 'post-menu');

  await phone.pressButton('Report post');
  await phone.chooseOption('Spam or advertising');
  await captureScreen(phone, 'report');

  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.chooseOption('Nearby');
  await expect(phone.getText('Posts around')).toBeVisible();
  await captureScreen(phone, 'feed-nearby');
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
  await expect(phone.getButton(/Kiasma/)).toBeVisible();
  await captureScreen(phone, 'walk-picker');

  await phone.pressButton(/Kiasma/);
  await addPhotos(phone, SAMPLE_PHOTO_PATHS);
  await phone.fillField('Caption', 'Story time at the library, then round the lawn. '.repeat(10));
  await captureScreen(phone, 'new-post');

  await phone.updateSettings({ isOnline: false });
  await phone.pressButton('Post');
  await expect(phone.getText('waiting to upload')).toBeVisible();
  await captureScreen(phone, 'feed-queued');

  await phone.page.route('**/posts', route =>
    route.fulfill({
      status: 404,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'not_found', message: 'That walk is no longer available.' },
    }),
  );
  await phone.updateSettings({ isOnline: true });
  await expect(phone.getButton('Edit')).toBeVisible();
  await captureScreen(phone, 'feed-refused-draft');
});

test('feed loading, empty, error and removed states', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Robin') });
  const resumeRequests = await stallRequests(phone, /^\/feed$/);
  await phone.openTab('Feed');
  await captureScreen(phone, 'feed-loading');

  await resumeRequests();
  await expect(phone.getButton('Find parents')).toBeVisible();
  await captureScreen(phone, 'feed-empty');

  await failRequests(phone, /^\/feed$/);
  await phone.chooseOption('Nearby');
  await expect(phone.getText('That didn’t load')).toBeVisible();
  await captureScreen(phone, 'feed-error');

  await phone.openLink(`pramble://posts/${crypto.randomUUID()}`);
  await expect(phone.getText('This post is no longer available.')).toBeVisible();
  await captureScreen(phone, 'post-removed');
});

test('render error', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Robin') });
  await phone.page.route('**/feed?*', route =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { items: [{ id: 'post-without-fields' }], nextCursor: null },
    }),
  );
  await phone.openTab('Feed');
  await expect(phone.getButton('Restart Pramble')).toBeVisible();
  await captureScreen(phone, 'restart');
});
