import { screen } from '@testing-library/react-native';
import { pressButton, renderDevice } from '../../dev/testing/renderApp';
import { createTestDevice, startTestApi } from '../../dev/testing/testDevice';

async function launchWithFailingKeychain() {
  const device = createTestDevice(await startTestApi());
  jest.spyOn(device.services.keychain, 'readSecret').mockRejectedValueOnce(new Error('Locked'));
  await renderDevice(device);
}

it('offers a restart when the keychain cannot be read at launch', async () => {
  await launchWithFailingKeychain();
  expect(screen.getByRole('button', { name: 'Restart Pramble' })).toBeVisible();
});

it('restores the session on a restart after a keychain failure', async () => {
  await launchWithFailingKeychain();
  await pressButton('Restart Pramble');
  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeVisible();
});

it('starts when the location permission cannot be checked', async () => {
  const device = createTestDevice(await startTestApi());
  jest.spyOn(device.services.permissions, 'checkLocation').mockRejectedValueOnce(new Error('Busy'));
  await renderDevice(device);
  expect(await screen.findByText('Find walks near you')).toBeVisible();
});

it('starts when storage cannot be read', async () => {
  const device = createTestDevice(await startTestApi());
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValue(new Error('Corrupt'));
  await renderDevice(device);
  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeVisible();
});
