import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

const WALK = {
  id: 'walk',
  title: 'Park loop',
  startedAt: '2026-05-01T09:00:00.000Z',
  endedAt: '2026-05-01T09:30:00.000Z',
  movingSeconds: 1800,
  distanceM: 2000,
  polyline: '_p~iF~ps|U_ulLnnqC',
  segmentStarts: [0],
  photoIds: ['first-photo', 'second-photo'],
};

async function openNewPost() {
  const api = await startTestApi();
  api.walks.addWalk(WALK);
  const device = await renderApp(api);
  await openTab('Feed');
  await screen.findByText('Follow parents to see their walks here.');
  await pressButton('New post');
  return { api, device };
}

async function attachWalk() {
  await pressButton(/Attach a walk/);
  await pressButton(/Park loop/);
  await screen.findByRole('checkbox', { name: 'Share photo 1' });
}

async function waitForPostBody(api, requestCount = 1) {
  await waitFor(() => expect(api.listRequests('POST /posts')).toHaveLength(requestCount));
  return api.listRequests('POST /posts').at(-1).body;
}

test('asks for a walk or a photo', async () => {
  await openNewPost();
  await fillField('Caption', 'Hello');

  await pressButton('Post');

  expect(await screen.findByText('Add a walk or a photo.')).toBeVisible();
});

test('keeps the caption while a walk is chosen, and posts both', async () => {
  const { api } = await openNewPost();
  await fillField('Caption', 'Slept all the way');
  await attachWalk();

  await pressButton('Post');

  expect(await waitForPostBody(api)).toMatchObject({
    walkId: 'walk',
    caption: 'Slept all the way',
  });
});

test('shares only the walk’s photos that were ticked', async () => {
  const { api } = await openNewPost();
  await attachWalk();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Share photo 2' }));
  await pressButton('Post');

  expect((await waitForPostBody(api)).photoIds).toEqual(['second-photo']);
});

test('an offline post waits to upload until the connection returns', async () => {
  const { api, device } = await openNewPost();
  await attachWalk();
  act(() => device.settings.setState({ isOnline: false }));
  await pressButton('Post');
  await screen.findByText('waiting to upload');

  act(() => device.settings.setState({ isOnline: true }));

  await waitFor(() => expect(screen.queryByText('waiting to upload')).toBeNull());
  expect(api.community.posts.size).toBe(1);
});

test('a refused post stays as a draft that can be edited and sent', async () => {
  const { api } = await openNewPost();
  api.failNext('POST /posts', new Refusal(400, { code: 'invalid_input', message: 'Not that.' }));
  await fillField('Caption', 'First try');
  await attachWalk();
  await pressButton('Post');
  await screen.findByText('Not that.');

  await pressButton('Edit');
  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('First try');
  await fillField('Caption', 'Second try');
  await pressButton('Post');

  expect(await waitForPostBody(api, 2)).toMatchObject({ walkId: 'walk', caption: 'Second try' });
});

test('asks before discarding a caption', async () => {
  await openNewPost();
  await fillField('Caption', 'Hello');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Share to feed on a route posts that route', async () => {
  const api = await startTestApi();
  const route = api.routes.addRoute();
  await renderApp(api, { initialUrl: `pramble://routes/${route.id}` });
  await pressButton(/Share to feed/);

  await pressButton('Post');

  expect((await waitForPostBody(api)).routeId).toBe(route.id);
});
