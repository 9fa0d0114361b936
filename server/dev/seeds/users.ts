import type { Database } from '../../src/database/connection.js';
import { hashPassword } from '../../src/resources/auth/passwords.js';

export const TEST_PASSWORD = 'pramble-test';

function defineUser(index: number, displayName: string, bio: string) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    email: `${displayName.split(' ')[0]?.toLowerCase()}@pramble.test`,
    displayName,
    bio,
  };
}

/** Fictional test logins. Maya is the one to sign in as. */
export const seedUsers = {
  maya: defineUser(1, 'Maya Okafor', 'Mum to Ada (2). Always hunting for a flat path and a café.'),
  tom: defineUser(2, 'Tom Hartley', 'Twins, a double buggy and a very patient spaniel.'),
  priya: defineUser(3, 'Priya Nair', 'On leave with baby Arun. Happy to walk most mornings.'),
  aino: defineUser(4, 'Aino Lehtonen', 'I know every playground in town, by order of my son.'),
  sam: defineUser(5, 'Sam Whitfield', 'Nap-time walker. Step-free or nothing.'),
  hannah: defineUser(6, 'Hannah Brooks', 'Childminder. Short loops for short legs.'),
};

export async function insertSeedUsers(database: Database): Promise<void> {
  const credentials = {
    passwordHash: await hashPassword(TEST_PASSWORD),
    emailVerifiedAt: new Date(),
  };
  await database
    .insertInto('users')
    .values(Object.values(seedUsers).map(user => ({ ...user, ...credentials })))
    .execute();
}
