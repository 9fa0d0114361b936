import type { Operation } from '../http/defineOperation.js';
import { aboutOperations } from './about/router.js';
import { accountDeletionOperations } from './accountDeletion/router.js';
import { attendanceOperations } from './attendance/router.js';
import { authOperations } from './auth/router.js';
import { blockOperations } from './blocks/router.js';
import { commentOperations } from './comments/router.js';
import { eventOperations } from './events/router.js';
import { favouriteOperations } from './favourites/router.js';
import { feedOperations } from './feed/router.js';
import { followOperations } from './follows/router.js';
import { geocodeOperations } from './geocode/router.js';
import { healthOperations } from './health/router.js';
import { meOperations } from './me/router.js';
import { mediaOperations } from './media/router.js';
import { notificationOperations } from './notifications/router.js';
import { postOperations } from './posts/router.js';
import { reportOperations } from './reports/router.js';
import { reviewOperations } from './reviews/router.js';
import { routePublishingOperations } from './routePublishing/router.js';
import { routeOperations } from './routes/router.js';
import { tileOperations } from './tiles/router.js';
import { userOperations } from './users/router.js';
import { walkOperations } from './walks/router.js';

/** Every operation of the API, by resource in alphabetical order. */
export const operations: Operation[] = [
  ...aboutOperations,
  ...accountDeletionOperations,
  ...attendanceOperations,
  ...authOperations,
  ...blockOperations,
  ...commentOperations,
  ...eventOperations,
  ...favouriteOperations,
  ...feedOperations,
  ...followOperations,
  ...geocodeOperations,
  ...healthOperations,
  ...meOperations,
  ...mediaOperations,
  ...notificationOperations,
  ...postOperations,
  ...reportOperations,
  ...reviewOperations,
  ...routeOperations,
  ...routePublishingOperations,
  ...tileOperations,
  ...userOperations,
  ...walkOperations,
];
