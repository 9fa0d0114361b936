import type { Operation } from '../http/defineOperation.js';
import { authOperations } from './auth/router.js';
import { healthOperations } from './health/router.js';
import { meOperations } from './me/router.js';
import { tileOperations } from './tiles/router.js';

/** Every operation of the API, by resource in alphabetical order. */
export const operations: Operation[] = [
  ...authOperations,
  ...healthOperations,
  ...meOperations,
  ...tileOperations,
];
