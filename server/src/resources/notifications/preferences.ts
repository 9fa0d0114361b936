import type { Database } from '../../database/connection.js';
import { limits } from '../../limits.js';
import type { Preferences } from './schemas.js';

const DEFAULT_PREFERENCES: Preferences = {
  isChangeAlertEnabled: true,
  isChangeEmailEnabled: true,
  isJoinAlertEnabled: true,
  reminderLeadMin: limits.reminderLeadMin.default,
};

export async function getPreferences(database: Database, userId: string): Promise<Preferences> {
  const preferences = await database
    .selectFrom('notificationPreferences')
    .select([
      'isChangeAlertEnabled',
      'isChangeEmailEnabled',
      'isJoinAlertEnabled',
      'reminderLeadMin',
    ])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  database: Database,
  userId: string,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  await database
    .insertInto('notificationPreferences')
    .values({ userId, ...DEFAULT_PREFERENCES, ...changes })
    // userId keeps the SET clause valid when `changes` is empty.
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ userId, ...changes }))
    .execute();
  return getPreferences(database, userId);
}
