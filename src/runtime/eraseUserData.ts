import { createPrefixedStorage } from '../offline/prefixedStorage';
import type { Services } from '../services';

/** The user's directory in the file service, and the prefix of their storage keys. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Removes recordings, queued uploads, preferences and saved maps. The scope must be disposed. */
export async function eraseUserData(services: Services, userId: string): Promise<void> {
  const directory = getUserDirectory(userId);
  const storage = createPrefixedStorage(services.storage, `${directory}/`);
  await services.files.remove(directory);
  await Promise.all((await storage.getAllKeys()).map(key => storage.removeItem(key)));
  // Other users of this phone download their favourites' maps again when they sign in.
  for (const areaId of await services.map.listOfflineAreaIds()) {
    await services.map.removeOfflineArea(areaId);
  }
}
