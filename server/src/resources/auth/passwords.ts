import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with photo and file work, which must not wait behind it.
const runExclusively = pLimit(1);

// Keyboards differ in how they compose accented characters.
const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return runExclusively(() => hash(normalizePassword(password)));
}

/** Takes as long without `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return runExclusively(() => verify(passwordHash, normalizePassword(password)));
}
