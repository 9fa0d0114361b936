import type { SignPhotoUrl } from '../media/photoUrls.js';
import { toUserSummary } from '../users/userSummary.js';
import type { UserRow } from './queries.js';
import type { CurrentUser } from './schemas.js';

/** Includes the email address and home location, so it is for that user only. */
export function toCurrentUser(row: UserRow, signPhotoUrl: SignPhotoUrl): CurrentUser {
  return {
    ...toUserSummary(row, signPhotoUrl),
    email: row.email,
    isEmailVerified: row.emailVerifiedAt !== null,
    hasPassword: row.passwordHash !== null,
    bio: row.bio,
    homeLat: row.homeLat,
    homeLng: row.homeLng,
    units: row.units,
    createdAt: row.createdAt.toISOString(),
  };
}
