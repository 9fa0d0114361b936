import * as Keychain from 'react-native-keychain';
import type { FileService } from '../files';
import type { KeychainService } from '../storage';

const KEYCHAIN_ITEM = { service: 'com.pramble.session' };
/** iOS keeps keychain items after an uninstall, but removes this file. */
const INSTALLATION_MARKER_PATH = 'installation-marker';

async function readPassword(): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword(KEYCHAIN_ITEM);
  return credentials ? credentials.password : null;
}

async function clearSecret(): Promise<void> {
  await Keychain.resetGenericPassword(KEYCHAIN_ITEM);
}

export function createKeychainService(files: FileService): KeychainService {
  return {
    async readSecret() {
      if (!(await files.exists(INSTALLATION_MARKER_PATH))) {
        await clearSecret();
        return null;
      }
      // Android's keystore fails sporadically, so one failure is retried.
      return readPassword()
        .catch(readPassword)
        .catch(() => null);
    },
    async writeSecret(secret) {
      if (!(await files.exists(INSTALLATION_MARKER_PATH))) {
        await files.writeText(INSTALLATION_MARKER_PATH, '');
      }
      const result = await Keychain.setGenericPassword('session', secret, {
        ...KEYCHAIN_ITEM,
        // Tokens are refreshed while a recording runs with the screen locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item ${KEYCHAIN_ITEM.service}`);
      }
    },
    clearSecret,
  };
}
