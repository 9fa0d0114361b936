import { refreshStaleAccessibilityJob } from '../accessibility/jobs.js';
import { purgeDeletedUsersJob } from '../resources/accountDeletion/jobs.js';
import { deleteExpiredCredentialsJob, sendVerificationCodeJob } from '../resources/auth/jobs.js';
import { deleteOrphanedMediaJob } from '../resources/media/jobs.js';
import {
  deleteOldNotificationsJob,
  sendNotificationEmailJob,
} from '../resources/notifications/jobs.js';
import type { Job } from './defineJob.js';

export const jobs: Job[] = [
  // Accounts
  sendVerificationCodeJob,
  deleteExpiredCredentialsJob,
  purgeDeletedUsersJob,
  // Media
  deleteOrphanedMediaJob,
  // Notifications
  sendNotificationEmailJob,
  deleteOldNotificationsJob,
  // Routes
  refreshStaleAccessibilityJob,
];
