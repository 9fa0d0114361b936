import { expect, test } from './support/fixtures';
import { recordWalk } from './support/recording';
import { saveWalkAs } from './support/walks';
import { createId } from '../src/utils/createId';

test('acceptance check 12: deleting an account signs out and removes its posts', async ({
  backend,
  openPhone,
}) => {
  const [author, follower] = [
    await backend.createAccount('Sam'),
    await backend.createAccount('Alex'),
  ];
  await follower.api.post('/follows', { body: { followeeId: author.user.id } });
  const authorPhone = await openPhone({ account: author });
  await recordWalk(authorPhone, [{ seconds: 900 }]);
  await saveWalkAs(authorPhone, 'To the swings');
  await expect.poll(async () => (await author.api.get('/walks')).items).toHaveLength(1);
  const [walk] = (await author.api.get('/walks')).items;
  await author.api.post('/posts', { body: { id: createId(), walkId: walk.id, caption: 'Ducks!' } });
  const followerPhone = await openPhone({ account: follower });
  await followerPhone.openTab('Feed');
  await expect(followerPhone.getText('Ducks!')).toBeVisible();

  await authorPhone.pressButton('Back');
  await authorPhone.openTab('Profile');
  await authorPhone.pressButton('Delete my account and data');
  await authorPhone.getText('What goes').waitFor();
  await authorPhone.pressButton('Delete my account and data');
  await authorPhone.pressButton('Delete for good');

  await expect(authorPhone.getButton('Create a free account')).toBeVisible();
  await followerPhone.forceQuitAndRelaunch();
  await followerPhone.openTab('Feed');
  await expect(followerPhone.getText('Follow parents to see their walks here.')).toBeVisible();
});
