import type { Services } from '../services';
import type { KeyValueStorage } from '../services/storage';
import { eraseUserData } from './eraseUserData';
import type { UserScope } from './userScope';

const DELETION_REQUEST_KEY = 'deletionRequested';

const RECORDING_STOPPED_MESSAGE = {
  id: 'recording-stopped',
  title: 'Recording has stopped',
  body: 'You’ve been signed out. Your walk so far is safe: sign in to carry on.',
  url: 'pramble://',
};

/** When a deletion's response is lost, the only sign of it is that the session ends. */
export function rememberDeletionRequest(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(DELETION_REQUEST_KEY, 'true');
}

/** Call whenever the server shows that the account still exists. */
export function forgetDeletionRequest(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(DELETION_REQUEST_KEY);
}

/** Runs after the server has ended the session and `scope` has been disposed. */
export async function completeForcedSignOut(services: Services, scope: UserScope): Promise<void> {
  if ((await scope.storage.getItem(DELETION_REQUEST_KEY)) !== null) {
    await eraseUserData(services, scope.userId);
  } else if (scope.recorder.store.getState().status === 'recording') {
    // The phone is probably in a pocket, where the rest of the walk would go unrecorded unnoticed.
    await services.push.showLocal(RECORDING_STOPPED_MESSAGE);
  }
}
