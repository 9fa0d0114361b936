import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { getAppRuntime } from '../../runtime/appRuntime';

async function openProfile() {
  const api = await startTestApi();
  const device = await renderApp(api);
  await openTab('Profile');
  return { api, device };
}

async function confirmDeletion() {
  await pressButton('Delete my account and data');
  await screen.findByText('What goes');
  await pressButton('Delete my account and data');
  await pressButton('Delete for good');
}

function listUserEntries(api, device) {
  return [...device.disk.entries.keys()].filter(key => key.includes(api.accounts.user.id));
}

it('shows an edited bio after saving', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await fillField('Bio', '  Twins and a spaniel ');
  await pressButton('Save');
  expect(await screen.findByText('Twins and a spaniel')).toBeVisible();
});

it('asks before discarding an edited bio', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await fillField('Bio', 'Twins');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows totals in miles after the units change', async () => {
  await openProfile();
  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  expect(await screen.findByText('0.0 mi')).toBeVisible();
});

it('restores the units when the change fails', async () => {
  const { api } = await openProfile();
  api.failNext('PATCH /me', 'lostRequest');
  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await screen.findByText('Can’t reach Pramble. Check your connection and try again.');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Kilometres' })).toBeChecked());
});

it('warns at sign-out about a walk in progress', async () => {
  await openProfile();
  await openTab('Record');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
  await openTab('Profile');
  await pressButton('Sign out');
  expect(await screen.findByText(/You have 1 item not uploaded yet/)).toBeOnTheScreen();
});

it('opens the followers from their count', async () => {
  const api = await startTestApi();
  api.community.addProfile({ id: api.accounts.user.id, followerCount: 1 });
  api.community.addProfile({ displayName: 'Priya', isFollower: true });
  await renderApp(api);
  await openTab('Profile');
  await userEvent.press(await screen.findByRole('link', { name: '1 follower' }));
  expect(await screen.findByText('Priya')).toBeVisible();
});

describe('avatar', () => {
  async function pickAvatar(device) {
    device.dialogs.selection.photos = [{ uri: 'file:///avatar.jpg', mimeType: 'image/jpeg' }];
    await pressButton('Edit profile');
    await pressButton('Add a photo');
    await pressButton(/Choose from library/);
    await screen.findByRole('button', { name: 'Change photo' });
  }

  async function waitForProfileUpdate(api) {
    await waitFor(() => expect(api.listRequests('PATCH /me')).toHaveLength(1));
    return api.listRequests('PATCH /me')[0].body;
  }

  it('saves the ID of the uploaded photo', async () => {
    const { api, device } = await openProfile();
    await pickAvatar(device);
    await pressButton('Save');
    const { avatarPhotoId } = await waitForProfileUpdate(api);
    expect([...api.media.ids]).toEqual([avatarPhotoId]);
  });

  it('keeps the chosen photo for a retry when its upload fails', async () => {
    const { api, device } = await openProfile();
    await pickAvatar(device);
    api.failNext('POST /media', 'lostRequest');
    await pressButton('Save');
    await pressButton('Retry');
    const { avatarPhotoId } = await waitForProfileUpdate(api);
    expect([...api.media.ids]).toEqual([avatarPhotoId]);
  });

  it('clears a removed photo', async () => {
    const api = await startTestApi();
    api.accounts.user.avatarUrl = '/media/avatar?signature=test';
    await renderApp(api);
    await openTab('Profile');
    await pressButton('Edit profile');
    await pressButton('Change photo');
    await pressButton(/Remove photo/);
    await screen.findByRole('button', { name: 'Add a photo' });
    await pressButton('Save');
    expect((await waitForProfileUpdate(api)).avatarPhotoId).toBeNull();
  });
});

it('warns that moving the home location uncovers the previous one', async () => {
  const api = await startTestApi();
  Object.assign(api.accounts.user, { homeLat: 51.5, homeLng: -3.1 });
  await renderApp(api);
  await openTab('Profile');
  await pressButton(/Home location/);
  await pressButton(/^Home: /);
  await fillField('Address or postcode', 'belle');
  await pressButton(/Belle Vue Park/);
  await pressButton('Use this spot');
  await pressButton('Save');
  expect(await screen.findByText(/pass your previous home may become visible/)).toBeOnTheScreen();
});

describe('account deletion', () => {
  it("erases the user's local data", async () => {
    const { api, device } = await openProfile();
    await device.services.files.writeText(`users/${api.accounts.user.id}/photo.jpg`, 'content');
    await confirmDeletion();
    await screen.findByText('Your account has been deleted.');
    expect(listUserEntries(api, device)).toEqual([]);
  });

  it('completes when the response is lost', async () => {
    const { api } = await openProfile();
    api.failNext('DELETE /me', 'lostResponse');
    await confirmDeletion();
    expect(await screen.findByText('Your account has been deleted.')).toBeVisible();
  });

  async function requestDeletionWithoutAnswer() {
    const { api, device } = await openProfile();
    await device.services.files.writeText(`users/${api.accounts.user.id}/photo.jpg`, 'content');
    api.failNext('DELETE /me', 'lostRequest');
    api.failNext('DELETE /me', 'lostRequest');
    await confirmDeletion();
    await screen.findByText('Can’t reach Pramble. Check your connection and try again.');
    return { api, device, runtime: await getAppRuntime(device.services) };
  }

  it('erases local data when the session ends after an unanswered request', async () => {
    const { api, device, runtime } = await requestDeletionWithoutAnswer();

    await act(() => runtime.session.expire(api.accounts.user.id));

    await waitFor(() => expect(listUserEntries(api, device)).toEqual([]));
  });

  it('keeps local data when the account outlived an unanswered request', async () => {
    const { api, device, runtime } = await requestDeletionWithoutAnswer();
    await act(() => runtime.scopeStore.getState().scope.queryClient.refetchQueries());

    await act(() => runtime.session.expire(api.accounts.user.id).then(runtime.synchronizeScope));

    expect(listUserEntries(api, device)).toContainEqual(expect.stringContaining('photo.jpg'));
  });

  it('keeps the session when the server fails', async () => {
    const { api, device } = await openProfile();
    api.failNext('DELETE /me', new Refusal(500, { code: 'internal_error', message: 'Try later.' }));
    await confirmDeletion();
    await screen.findByText('Try later.');
    expect(device.settings.getState().keychainSecret).not.toBeNull();
  });
});
