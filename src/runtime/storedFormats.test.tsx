import { screen, waitFor } from '@testing-library/react-native';
import { GRANTED_LOCATION } from '../../dev/fakes/deviceSettings';
import { renderApp } from '../../dev/testing/renderApp';
import phoneData from '../../dev/testing/storedFormats/version1.json';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';

// The fixture is what a released app stored. Never edit it: migrate, and add one for a new version.
const { refreshToken, user } = JSON.parse(phoneData.keychainSecret);
const REVIEWED_ROUTE_ID = '22541b09-7d0b-46d0-866b-959cf62a0690';

function createPhoneOptions({ isOnline }) {
  const { keychainSecret, entries } = phoneData;
  return {
    disk: { entries: new Map(Object.entries(entries)) },
    settings: { keychainSecret, isOnline, locationPermission: GRANTED_LOCATION },
  };
}

async function startStoppedApi() {
  const api = await startTestApi();
  await api.close();
  return api;
}

async function openOffline() {
  return startTestRuntime(await startStoppedApi(), createPhoneOptions({ isOnline: false }));
}

it('keeps the user signed in', async () => {
  const { scope } = await openOffline();
  expect(scope.userStore.getState().displayName).toBe('Alex');
});

it('keeps the theme', async () => {
  const { runtime } = await openOffline();
  expect(runtime.preferencesStore.getState().theme).toBe('dark');
});

it('keeps the filters', async () => {
  const { scope } = await openOffline();
  expect(scope.routeFilterStore.getState().stepFree).toBe(true);
});

it('recovers the paused recording', async () => {
  const { recorder } = (await openOffline()).scope;
  expect(recorder.store.getState().status).toBe('paused');
  expect(recorder.liveStore.getState().distanceM).toBeCloseTo(120, -1);
});

it('uploads the queued walk, photo, route, post and review', async () => {
  const api = await startTestApi();
  api.accounts.user = user;
  api.accounts.refreshTokens.add(refreshToken);
  api.routes.addRoute({ id: REVIEWED_ROUTE_ID });

  const { scope } = await startTestRuntime(api, createPhoneOptions({ isOnline: true }));
  await waitFor(() => expect(scope.uploadQueue.store.getState().items).toEqual([]));

  const getLastBody = operation => api.listRequests(operation).at(-1).body;
  expect(getLastBody('POST /walks')).toMatchObject({
    title: 'Café loop',
    photoIds: [getLastBody('POST /media').get('id')],
  });
  expect(getLastBody('POST /routes')).toMatchObject({ name: 'Café loop', surface: 'paved' });
  expect(getLastBody('POST /posts')).toMatchObject({ caption: 'Ducks!' });
  expect(getLastBody('POST /routes/{id}/reviews')).toMatchObject({ text: 'Flat all the way' });
});

it('opens the saved favourite offline', async () => {
  await renderApp(await startStoppedApi(), {
    ...createPhoneOptions({ isOnline: false }),
    initialUrl: `pramble://routes/${REVIEWED_ROUTE_ID}`,
  });
  expect(await screen.findByText('Start this route')).toBeOnTheScreen();
});
