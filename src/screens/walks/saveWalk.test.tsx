import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { walkOnDevice } from '../../../dev/testing/walkOnDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO = { uri: 'file:///tmp/ducks.jpg', mimeType: 'image/jpeg' };

async function openSaveWalk(distanceM = 800) {
  const api = await startTestApi();
  const device = await renderApp(api);
  await openTab('Record');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
  act(() => walkOnDevice(device, [{ seconds: distanceM }]));
  await pressButton('Finish');
  await pressButton('Finish walk');
  await fillField('Title', 'Duck pond');
  return { api, device };
}

async function addPhotos(device, photoCount) {
  device.dialogs.selection.photos = Array(photoCount).fill(PHOTO);
  await pressButton('Add photos');
  await pressButton(/Choose from library/);
}

async function answerQuestions() {
  const answers = {
    'Buggy-friendly': 'Yes',
    'Step-free': 'No',
    Surface: 'Gravel',
    Difficulty: 'Easy',
  };
  for (const [question, name] of Object.entries(answers)) {
    await userEvent.press(within(screen.getByLabelText(question)).getByRole('radio', { name }));
  }
}

test('requires a title', async () => {
  await openSaveWalk();
  await fillField('Title', '  ');
  await pressButton('Save');
  expect(await screen.findByText('Give your walk a title.')).toBeVisible();
});

test('requires the four answers only for publishing', async () => {
  await openSaveWalk();
  await pressControl('switch', 'Publish as route');
  await pressButton('Save');
  expect(await screen.findAllByText('A route needs this answer.')).toHaveLength(4);
});

test('publishes with private ends and only the ticked photo', async () => {
  const { api, device } = await openSaveWalk();
  await addPhotos(device, 2);
  await answerQuestions();
  await pressControl('switch', 'Publish as route');
  await pressControl('checkbox', 'Share photo 2');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'View route' });
  const [walk] = api.walks.rows.values();
  expect([...api.walks.publishedRoutes.values()]).toMatchObject([
    {
      name: 'Duck pond',
      stepFree: false,
      isStartPublic: false,
      isEndPublic: false,
      photoIds: [walk.photoIds[1]],
    },
  ]);
});

test('requires the area’s name where no town is known', async () => {
  const { api } = await openSaveWalk();
  api.handlers['GET /geocode/reverse'] = () => ({ areaName: null, label: null });
  await pressControl('switch', 'Publish as route');
  await screen.findByPlaceholderText('Name the town or area');
  await answerQuestions();
  await pressButton('Save');
  expect(await screen.findByText(/^Name the area/)).toBeVisible();
});

test('posts the walk to the feed with its caption', async () => {
  const { api } = await openSaveWalk();
  await pressControl('switch', 'Post to feed');
  await fillField('Caption', 'Ducks!');
  await pressButton('Save');

  await waitFor(() => expect(api.community.posts.size).toBe(1));
  const [walkId] = api.walks.rows.keys();
  expect(api.listRequests('POST /posts')[0].body).toMatchObject({ walkId, caption: 'Ducks!' });
});

test('turns publishing off when cropping takes the walk under 500 m', async () => {
  await openSaveWalk();
  await pressControl('switch', 'Publish as route');
  await pressButton('Crop the start or end');
  fireEvent(screen.getByLabelText('Walk end'), 'valueChange', 20);
  expect(
    await screen.findByRole('switch', { name: 'Publish as route', checked: false }),
  ).toBeDisabled();
});

test('withdraws “public spot” when undoing a crop moves the start back to the door', async () => {
  await openSaveWalk();
  await pressButton('Crop the start or end');
  fireEvent(screen.getByLabelText('Walk start'), 'valueChange', 20);
  await pressControl('switch', 'Publish as route');
  await pressControl('switch', 'Starts at a public spot');

  await pressButton('Undo crop');

  expect(screen.getByRole('switch', { name: 'Starts at a public spot' })).not.toBeChecked();
});

test('sends the start that cropping removed, for masking', async () => {
  const { api } = await openSaveWalk();
  await pressButton('Crop the start or end');
  fireEvent(screen.getByLabelText('Walk start'), 'valueChange', 20);
  await pressButton('Save');

  await waitFor(() => expect(api.walks.rows.size).toBe(1));
  expect([...api.walks.rows.values()]).toMatchObject([
    { uncroppedStart: { lat: expect.closeTo(60.1745, 4) }, uncroppedEnd: null },
  ]);
});

test('asks for a crop instead of queueing a walk that the server would refuse as too long', async () => {
  const api = await startTestApi();
  const device = await renderApp(api);
  await openTab('Record');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
  act(() => {
    walkOnDevice(device, [{ seconds: 60 }]);
    const position = device.settings.getState().position;
    device.location.moveTo({ ...position, lat: position.lat + 2 }, 3 * DAY_MS);
  });
  await pressButton('Finish');
  await pressButton('Finish walk');

  expect(await screen.findByText('Crop this walk to 200 km or less to save it.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('stops offering photos at six', async () => {
  const { device } = await openSaveWalk();
  await addPhotos(device, 7);
  expect(await screen.findByText('6/6')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('retries a photo that could not be copied', async () => {
  const { device } = await openSaveWalk();
  jest.spyOn(device.services.files, 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await addPhotos(device, 1);
  await pressButton('Retry');
  expect(await screen.findByText('1/6')).toBeVisible();
});

test('keeps the form and says why when the storage is full', async () => {
  const { device } = await openSaveWalk();
  device.settings.setState({ isDiskFull: true });
  await pressButton('Save');
  expect(await screen.findByText(/Free up some storage/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Duck pond');
});

test('discards the walk after a confirmation', async () => {
  const { api } = await openSaveWalk();
  await pressButton('Discard');
  await pressButton('Discard walk');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
  expect(api.listRequests('POST /walks')).toEqual([]);
});
