import * as Keychain from 'react-native-keychain';
import { createKeychainService } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

function createService({ isNewInstallation = false } = {}) {
  let hasMarker = !isNewInstallation;
  return createKeychainService({
    exists: async () => hasMarker,
    writeText: async () => (hasMarker = true),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.getGenericPassword.mockResolvedValue({ password: 'secret' });
  Keychain.setGenericPassword.mockResolvedValue({ service: 'com.pramble.session' });
});

test('stores the secret on this device only, readable while locked', async () => {
  await createService().writeSecret('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    service: 'com.pramble.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('discards the secret of a previous installation', async () => {
  expect(await createService({ isNewInstallation: true }).readSecret()).toBeNull();
  expect(Keychain.resetGenericPassword).toHaveBeenCalled();
});

test('reads a secret that this installation stored', async () => {
  const service = createService({ isNewInstallation: true });
  await service.writeSecret('secret');

  expect(await service.readSecret()).toBe('secret');
});

test('retries one failed decryption', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await createService().readSecret()).toBe('secret');
});

test('returns null when decryption keeps failing', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await createService().readSecret()).toBeNull();
});

test('rejects a write that the keychain refuses', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(createService().writeSecret('secret')).rejects.toThrow('did not store');
});
