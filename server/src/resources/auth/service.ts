import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { redeemEmailCode } from './emailCodes.js';
import { sendVerificationCodeJob } from './jobs.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { insertUser, selectAccountByEmail } from './queries.js';
import { enforceRateLimit, resetRateLimit } from './rateLimits.js';
import type { CodeSignInRequest, LogInRequest, SignUpRequest } from './schemas.js';
import { createSession, revokeUserSessions, type IssuedTokens } from './sessions.js';

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'That email and password don’t match.');
}

function assertNotSuspended(account: { hidden: boolean }): void {
  if (account.hidden) {
    throw new ApiError(403, 'account_suspended', 'This account has been suspended.');
  }
}

export async function signUpWithPassword(
  { database, config, jobQueue }: Dependencies,
  { email, password, displayName }: SignUpRequest,
): Promise<IssuedTokens> {
  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async transaction => {
    const userId = await insertUser(transaction, { email, passwordHash, displayName });
    await jobQueue.enqueue(transaction, sendVerificationCodeJob, { userId });
    return createSession(transaction, config, userId, 'password');
  });
}

export async function signInWithPassword(
  dependencies: Dependencies,
  { email, password }: LogInRequest,
): Promise<IssuedTokens> {
  const { database, config } = dependencies;
  await enforceRateLimit(dependencies, 'passwordAttemptsByEmail', email);
  const account = await selectAccountByEmail(database, email).executeTakeFirst();
  if (!(await verifyPassword(account?.passwordHash, password)) || !account) {
    throw createCredentialsError();
  }
  assertNotSuspended(account);
  await resetRateLimit(dependencies, 'passwordAttemptsByEmail', email);
  return database.transaction().execute(async transaction => {
    // The password may have been revoked while it was being verified.
    await selectAccountByEmail(transaction, email)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return createSession(transaction, config, account.id, 'password');
  });
}

/** Whoever registered an unverified address may not be its owner, so they lose access. */
async function claimUnverifiedAccount(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ emailVerifiedAt: new Date(), passwordHash: null })
    .where('id', '=', userId)
    .execute();
  await revokeUserSessions(transaction, userId);
}

async function findOrCreateVerifiedUser(
  transaction: Database,
  { email, displayName }: CodeSignInRequest,
): Promise<string> {
  const account = await selectAccountByEmail(transaction, email).executeTakeFirst();
  if (account) {
    assertNotSuspended(account);
    if (!account.emailVerifiedAt) {
      await claimUnverifiedAccount(transaction, account.id);
    }
    return account.id;
  }
  if (!displayName) {
    const message = 'Choose a display name to finish creating your account.';
    throw new ApiError(400, 'display_name_required', message, { displayName: message });
  }
  return insertUser(transaction, { email, displayName, emailVerifiedAt: new Date() });
}

export async function signInWithCode(
  dependencies: Dependencies,
  request: CodeSignInRequest,
): Promise<IssuedTokens> {
  const tokens = await redeemEmailCode(
    dependencies,
    { ...request, purpose: 'sign_in' },
    async transaction => {
      const userId = await findOrCreateVerifiedUser(transaction, request);
      return createSession(transaction, dependencies.config, userId, 'code');
    },
  );
  await resetRateLimit(dependencies, 'passwordAttemptsByEmail', request.email);
  return tokens;
}
