import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { getAppRuntime } from '../../runtime/appRuntime';

const WALK = {
  id: 'walk',
  title: 'Park loop',
  distanceM: 3200,
  movingSeconds: 2880,
  avgPaceSecPerKm: 900,
  polyline: '',
  segmentStarts: [],
};

async function arrangePost(values = {}) {
  const api = await startTestApi();
  const author = api.community.addProfile();
  return { api, author, post: api.community.addPost(author, values) };
}

async function openFeed(api) {
  const device = await renderApp(api);
  await openTab('Feed');
  return device;
}

test('an empty Following feed says to follow parents', async () => {
  await openFeed(await startTestApi());

  expect(await screen.findByText('Follow parents to see their walks here.')).toBeVisible();
});

test('shows a walk’s statistics in the reader’s units', async () => {
  const { api } = await arrangePost({ walk: WALK });
  api.accounts.user.units = 'mi';

  await openFeed(api);

  expect(await screen.findByLabelText('Distance: 2.0 mi')).toBeVisible();
  expect(screen.getByLabelText('min/mi: 24:08')).toBeVisible();
});

test('explains a wholly masked map', async () => {
  const { api } = await arrangePost({ walk: WALK });

  await openFeed(api);

  expect(
    await screen.findByLabelText('Map hidden to protect where this walk starts'),
  ).toBeVisible();
});

test('Retry loads a feed that failed', async () => {
  const { api } = await arrangePost();
  api.failNext('GET /feed', 'lostRequest');
  await openFeed(api);

  await pressButton('Retry');

  expect(await screen.findByText('Fed the ducks')).toBeVisible();
});

test('a like shows before the server answers', async () => {
  const { api } = await arrangePost({ likeCount: 2 });
  let sendResponse;
  api.handlers['PUT /posts/{id}/like'] = () => new Promise(resolve => (sendResponse = resolve));
  await openFeed(api);

  await pressButton('Like, 2 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 3 likes' })).toBeVisible();
  await waitFor(() => sendResponse());
});

test('a refused like is rolled back with the reason', async () => {
  const { api } = await arrangePost({ likeCount: 2 });
  api.failNext('PUT /posts/{id}/like', new Refusal(404, { code: 'not_found', message: 'Gone.' }));
  await openFeed(api);

  await pressButton('Like, 2 likes');

  expect(await screen.findByText('Gone.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Like, 2 likes' })).toBeVisible();
});

test('deleting one’s own post removes it', async () => {
  const api = await startTestApi();
  api.community.addPost(api.accounts.user);
  await openFeed(api);

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('Follow parents to see their walks here.')).toBeVisible();
  expect(api.community.posts.size).toBe(0);
});

test('blocking an author removes their posts, even when the refetch fails', async () => {
  const { api } = await arrangePost();
  await openFeed(api);
  await pressButton('Post options');
  api.failNext('GET /feed', 'lostRequest');

  await pressButton('Block Priya');
  await pressButton('Block');

  expect(await screen.findByText('Follow parents to see their walks here.')).toBeVisible();
});

test('Nearby keeps the last posts when the phone has moved without a network', async () => {
  const { api } = await arrangePost();
  const device = await openFeed(api);
  await userEvent.press(await screen.findByRole('radio', { name: 'Nearby' }));
  await screen.findByText('Fed the ducks');
  api.failNext('GET /feed', 'lostRequest');
  const { scope } = (await getAppRuntime(device.services)).scopeStore.getState();

  act(() => scope.searchOrigin.originStore.setState({ deviceOrigin: { lat: 51.6, lng: -3 } }));

  await waitFor(() => expect(api.listRequests('GET /feed').at(-1).query.get('lat')).toBe('51.6'));
  expect(await screen.findByText('Fed the ducks')).toBeVisible();
});

test('returning to the tab fetches newer posts', async () => {
  const { api, author } = await arrangePost();
  await openFeed(api);
  await screen.findByText('Fed the ducks');
  await openTab('Profile');
  api.community.addPost(author, { caption: 'Puddles!' });

  await openTab('Feed');

  expect(await screen.findByText('Puddles!')).toBeVisible();
});

test('loads the next page at the end of the list', async () => {
  const { api, author, post } = await arrangePost();
  const olderPost = api.community.addPost(author, { caption: 'Puddles!' });
  api.handlers['GET /feed'] = ({ query }) =>
    query.get('cursor') === 'second-page'
      ? { items: [olderPost], nextCursor: null }
      : { items: [post], nextCursor: 'second-page' };

  await openFeed(api);

  expect(await screen.findByText('Puddles!')).toBeVisible();
});

test('the photo viewer opens at the pressed photo and moves to the next', async () => {
  const { api } = await arrangePost({ photoUrls: ['/media/1?s', '/media/2?s', '/media/3?s'] });
  await openFeed(api);
  await pressButton('Open photo 2 of 3');

  await pressButton('Next photo');

  expect(screen.getByText('3 of 3')).toBeVisible();
});
