import { render, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestApi } from '../../dev/testing/testDevice';
import { App } from '../App';
import { getAppRuntime } from './appRuntime';

it('receives a link that opens a new activity in a running process', async () => {
  const { services } = await renderApp(await startTestApi(), { isSignedIn: false });
  const { incomingLinkStore } = await getAppRuntime(services);
  screen.unmount();
  services.links.getInitialUrl = async () => 'pramble://events/1';

  render(<App services={services} />);

  await waitFor(() => expect(incomingLinkStore.getState().pendingUrl).toBe('pramble://events/1'));
});
