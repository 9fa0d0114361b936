import type { ViewerContext } from '../../http/defineOperation.js';
import { createFieldError } from '../../http/errors.js';
import { remaskUserContent } from '../../privacy/remaskUserContent.js';
import { redeemEmailCode } from '../auth/emailCodes.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { enforceRateLimit } from '../auth/rateLimits.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { getSignIn, getUser, updateUser, type UserRow } from './queries.js';
import type { PasswordUpdate, ProfileUpdate } from './schemas.js';

// Code sign-in is the forgotten-password path: for this long it stands in for the old password.
const PASSWORD_RESET_WINDOW_MS = 30 * 60 * 1000;

export function updateProfile(
  { database, viewerId }: ViewerContext,
  changes: ProfileUpdate,
): Promise<UserRow> {
  return database.transaction().execute(async transaction => {
    if (changes.avatarPhotoId) {
      await assertOwnsPhotos(transaction, viewerId, [changes.avatarPhotoId]);
    }
    const user = await updateUser(transaction, viewerId, changes);
    if (changes.homeLat !== undefined) {
      await remaskUserContent(transaction, viewerId);
    }
    return user;
  });
}

async function assertMayChangePassword(context: ViewerContext, currentPassword = '') {
  const { email, passwordHash } = await getUser(context.database, context.viewerId);
  await enforceRateLimit(context, 'passwordAttemptsByEmail', email);
  const { signInMethod, createdAt } = await getSignIn(context.database, context.sessionId);
  const isReset =
    signInMethod === 'code' && Date.now() - createdAt.getTime() < PASSWORD_RESET_WINDOW_MS;
  if (passwordHash && !isReset && !(await verifyPassword(passwordHash, currentPassword))) {
    throw createFieldError('currentPassword', 'That isn’t your current password.');
  }
}

/** Signs out the user's other devices. */
export async function changePassword(
  context: ViewerContext,
  { currentPassword, newPassword }: PasswordUpdate,
): Promise<UserRow> {
  const { database, viewerId, sessionId } = context;
  await assertMayChangePassword(context, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  return database.transaction().execute(async transaction => {
    const user = await updateUser(transaction, viewerId, { passwordHash });
    // Throws if this session was revoked while the password was being hashed.
    await getSignIn(transaction, sessionId);
    await revokeUserSessions(transaction, viewerId, sessionId);
    return user;
  });
}

export async function confirmEmail(context: ViewerContext, code: string): Promise<UserRow> {
  const user = await getUser(context.database, context.viewerId);
  if (user.emailVerifiedAt) {
    return user;
  }
  return redeemEmailCode(
    context,
    { email: user.email, purpose: 'verification', code },
    transaction => updateUser(transaction, user.id, { emailVerifiedAt: new Date() }),
  );
}
