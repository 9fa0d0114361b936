import { z } from 'zod';
import { limits } from '../../limits.js';
import { createTextSchema, createVerbatimTextSchema, idSchema } from '../../schemas/common.js';
import { createPageQuerySchema, createPageSchema } from '../../schemas/pagination.js';
import { userSummarySchema } from './userSummary.js';

const personSchema = z
  .object({ ...userSummarySchema.shape, bio: z.string(), isFollowed: z.boolean() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const personPageSchema = createPageSchema('PersonPage', personSchema);

export const profileSchema = z
  .object({
    ...personSchema.shape,
    isFollower: z.boolean().meta({ description: 'This user follows the viewer.' }),
    followerCount: z.int(),
    followingCount: z.int(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const userSearchQuerySchema = createPageQuerySchema(
  z.tuple([z.int32(), createVerbatimTextSchema('Name', limits.displayName), idSchema]),
).extend({ q: createTextSchema('Name', { ...limits.searchText, minLength: 1 }) });
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;
