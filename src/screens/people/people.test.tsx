import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { routeKeys } from '../../api/routeCache';
import { getAppRuntime } from '../../runtime/appRuntime';

async function pressLink(name) {
  await userEvent.press(await screen.findByRole('link', { name }));
}

async function openProfile() {
  const api = await startTestApi();
  const profile = api.community.addProfile({ followerCount: 4 });
  api.community.addProfile({ displayName: 'Tom', isFollower: true });
  await renderApp(api);
  await openTab('Feed');
  await pressButton('Search for parents');
  await fillField('Search by name', 'Pri');
  await pressLink(/Priya/);
  await screen.findByRole('link', { name: '4 followers' });
  return { api, profile };
}

async function openReport() {
  await pressButton('Profile options');
  await pressButton('Report profile');
}

test('following from a profile also updates the search results', async () => {
  await openProfile();

  await pressButton('Follow Priya');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Unfollow Priya' })).toBeVisible();
});

test('a failed follow is rolled back', async () => {
  const { api } = await openProfile();
  api.failNext('POST /follows', 'lostRequest');

  await pressButton('Follow Priya');

  await screen.findByText(/Can’t reach Pramble. Check/);
  expect(screen.getByRole('button', { name: 'Follow Priya' })).toBeVisible();
  expect(screen.getByRole('link', { name: '4 followers' })).toBeVisible();
});

test('the follower count opens the list', async () => {
  await openProfile();

  await pressLink('4 followers');

  expect(await screen.findByRole('button', { name: 'Follow Tom' })).toBeVisible();
});

test('a report needs a reason', async () => {
  await openProfile();
  await openReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});

test('a report sends its category and details', async () => {
  const { api, profile } = await openProfile();
  await openReport();
  await userEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));
  await fillField('Details (optional)', 'Sells prams');

  await pressButton('Send report');

  await screen.findByText(/Our moderators will take a look/);
  expect(api.listRequests('POST /reports').map(request => request.body)).toEqual([
    { targetType: 'user', targetId: profile.id, reason: 'Spam or advertising: Sells prams' },
  ]);
});

test('unblocking empties the Blocked users list', async () => {
  const api = await startTestApi();
  api.community.blockedIds.add(api.community.addProfile().id);
  await renderApp(api);
  await openTab('Profile');
  await pressButton(/Blocked users/);

  await pressButton('Unblock Priya');
  await pressButton('Yes, unblock');

  await waitFor(() => expect(screen.getByText('Nobody is blocked')).toBeVisible());
});

test('blocking removes the person’s route from what can be opened offline', async () => {
  const api = await startTestApi();
  const route = api.routes.addRoute({ owner: api.community.addProfile() });
  const device = await renderApp(api, { initialUrl: `pramble://users/${route.owner.id}` });
  const { scope } = (await getAppRuntime(device.services)).scopeStore.getState();
  scope.queryClient.setQueryData(routeKeys.detail(route.id), route);

  await pressButton('Profile options');
  await pressButton('Block Priya');
  await pressButton('Block');

  await screen.findByText('Priya is blocked.');
  expect(scope.queryClient.getQueryData(routeKeys.detail(route.id))).toBeUndefined();
});
