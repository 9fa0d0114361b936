import { act, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { buildWalk } from '../../../dev/testing/buildWalk';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { generateTrack } from '../../../dev/tracks/generateTrack';
import { writeGpx } from '../../gpx/writeGpx';

const GPX = writeGpx('Canal walk', [generateTrack([{ seconds: 600 }])]);

async function openMyWalks(walks = []) {
  const api = await startTestApi();
  walks.forEach(walk => api.walks.addWalk(walk));
  const device = await renderApp(api);
  await openTab('Profile');
  await pressButton(/My walks/);
  await screen.findByText(walks[0]?.title ?? 'No walks yet');
  const setOnline = isOnline => act(() => device.settings.setState({ isOnline }));
  return { api, device, setOnline };
}

async function importFile(device, content = GPX) {
  const readText = async () => content;
  device.dialogs.selection.document = { name: 'walk.gpx', sizeBytes: content.length, readText };
  await pressButton('Import GPX');
}

async function chooseMenuItem(name) {
  await pressButton('Walk options');
  await pressButton(name);
}

async function deleteOpenWalk() {
  await chooseMenuItem(/Delete walk/);
  await screen.findByText('Delete this walk?');
  await pressButton('Delete walk');
}

async function saveTitle(title) {
  await fillField('Title', title);
  await pressButton('Save changes');
}

const waitForTitles = (api, titles) =>
  waitFor(() => expect([...api.walks.rows.values()].map(walk => walk.title)).toEqual(titles));

test('counts a queued walk in the totals', async () => {
  const { device, setOnline } = await openMyWalks([buildWalk({ distanceM: 1000 })]);
  await screen.findByLabelText('Total distance: 1.0 km');
  setOnline(false);
  await importFile(device);
  await pressButton('Back');
  expect(await screen.findByLabelText('Total distance: 1.6 km')).toBeVisible();
});

test('gives the reason why a file cannot be imported', async () => {
  const { device } = await openMyWalks();
  await importFile(device, '<kml/>');
  expect(await screen.findByText(/That isn’t a GPX file/)).toBeVisible();
});

test('uploads the edited version of a queued walk', async () => {
  const { api, device, setOnline } = await openMyWalks();
  setOnline(false);
  await importFile(device);
  await chooseMenuItem(/Edit walk/);
  await saveTitle('Towpath');
  setOnline(true);
  await waitForTitles(api, ['Towpath']);
});

test('queues an offline edit of an uploaded walk', async () => {
  const { api, setOnline } = await openMyWalks([buildWalk()]);
  await pressButton(/Morning walk/);
  await screen.findByRole('button', { name: 'Walk options' });
  setOnline(false);
  await chooseMenuItem(/Edit walk/);
  await saveTitle('Towpath');
  await screen.findByText('waiting to upload');
  setOnline(true);
  await waitForTitles(api, ['Towpath']);
});

test('keeps a refused walk as a draft that can be edited and sent', async () => {
  const { api, device } = await openMyWalks();
  api.failNext('POST /walks', new Refusal(400, { code: 'invalid_input', message: 'Bad title.' }));
  await importFile(device);
  await screen.findByText('Bad title.');
  await pressButton('Edit');
  await saveTitle('Towpath');
  await waitForTitles(api, ['Towpath']);
});

test('keeps a just-uploaded walk in the list when the refetch fails', async () => {
  const { api, device } = await openMyWalks();
  api.failNext('GET /walks', 'lostRequest');
  await importFile(device);
  await waitFor(() => expect(api.listRequests('GET /walks')).toHaveLength(2));
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /Canal walk/ })).toBeVisible();
});

test('deletes an uploaded walk', async () => {
  const { api } = await openMyWalks([buildWalk()]);
  await pressButton(/Morning walk/);
  await deleteOpenWalk();
  expect(await screen.findByText('No walks yet')).toBeVisible();
  expect(api.walks.rows.size).toBe(0);
});

test('deletes the server’s copy of a queued walk whose response was lost', async () => {
  const { api, device, setOnline } = await openMyWalks();
  const saveWalk = api.handlers['POST /walks'];
  api.handlers['POST /walks'] = request => {
    setOnline(false);
    return saveWalk(request);
  };
  api.failNext('POST /walks', 'lostResponse');
  await importFile(device);
  await waitForTitles(api, ['Canal walk']);
  await deleteOpenWalk();
  await screen.findByText('No walks yet');
  setOnline(true);
  await waitForTitles(api, []);
});

test('warns that deleting an uploaded walk also deletes its queued route', async () => {
  const attributes = { buggyFriendly: true, stepFree: true, surface: 'paved', difficulty: 'easy' };
  const { setOnline } = await openMyWalks([buildWalk(attributes)]);
  await pressButton(/Morning walk/);
  await pressButton('Publish as route');
  setOnline(false);
  await pressButton('Publish route');
  await screen.findByRole('button', { name: 'Edit route' });
  await chooseMenuItem(/Delete walk/);
  expect(await screen.findByText(/waiting to upload goes too/)).toBeOnTheScreen();
});

test('says so when the walk was deleted on another phone', async () => {
  const { api } = await openMyWalks([buildWalk()]);
  api.walks.rows.clear();
  await pressButton(/Morning walk/);
  expect(await screen.findByText('This walk has been deleted.')).toBeVisible();
});

test('publishes an uploaded walk later', async () => {
  const attributes = { buggyFriendly: true, stepFree: true, surface: 'paved', difficulty: 'easy' };
  const { api } = await openMyWalks([buildWalk(attributes)]);
  await pressButton(/Morning walk/);
  await pressButton('Publish as route');
  await fillField('Route name', 'Park loop');
  await pressButton('Publish route');
  await screen.findByRole('button', { name: 'View route' });
  expect([...api.walks.publishedRoutes.values()]).toMatchObject([
    { name: 'Park loop', ...attributes },
  ]);
});

test('offers no publishing for a walk under 500 m', async () => {
  await openMyWalks([buildWalk({ distanceM: 400 })]);
  await pressButton(/Morning walk/);
  await screen.findByRole('button', { name: 'Share to feed' });
  expect(screen.queryByRole('button', { name: 'Publish as route' })).toBeNull();
});
