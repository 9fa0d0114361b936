import type { Account, Backend } from './backend';

/** Loads the development seed and signs in as its main user. */
export async function logInToSeed(backend: Backend): Promise<Account> {
  await backend.seed();
  return backend.logIn('maya@pramble.test', 'pramble-test');
}
