import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { openTab, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

it('loads a failed photo again when the connection returns', async () => {
  const api = await startTestApi();
  api.accounts.user.avatarUrl = '/media/avatar?signature=test';
  const device = await renderApp(api);
  await openTab('Profile');
  act(() => device.settings.setState({ isOnline: false }));
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await act(async () => device.settings.setState({ isOnline: true }));

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('/media/avatar');
});
