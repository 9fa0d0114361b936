import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import type { SignPhotoUrl } from '../media/photoUrls.js';

export const userSummarySchema = z
  .object({ id: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });

export type UserSummary = z.infer<typeof userSummarySchema>;

export interface UserSummaryRow {
  id: string;
  displayName: string;
  avatarPhotoId: string | null;
}

/** For routes and reviews: null is "Former member". */
export function selectOptionalUserSummary(userIdColumn: string): RawBuilder<UserSummaryRow | null> {
  return sql`(
    SELECT json_build_object(
      'id', summary.id, 'displayName', summary.display_name, 'avatarPhotoId', summary.avatar_photo_id)
    FROM users AS summary WHERE summary.id = ${sql.ref(userIdColumn)} AND summary.is_active)`;
}

/** For rows that a visibility predicate already limits to active users. */
export function selectUserSummary(userIdColumn: string): RawBuilder<UserSummaryRow> {
  return selectOptionalUserSummary(userIdColumn).$notNull();
}

export function toUserSummary(row: UserSummaryRow, signPhotoUrl: SignPhotoUrl): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarPhotoId && signPhotoUrl(row.avatarPhotoId),
  };
}
