import { z } from 'zod';
import { limits } from '../../limits.js';
import {
  createPhotoIdsSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { userSummarySchema } from '../users/userSummary.js';

const RATING_MESSAGE = `Choose ${limits.rating.min} to ${limits.rating.max} stars.`;

export const reviewTagSchema = z
  .enum([
    'buggy-friendly',
    'step-free',
    'playground nearby',
    'benches',
    'toilets',
    'café',
    'muddy when wet',
    'dog-friendly',
  ])
  .meta({ id: 'ReviewTag' });

export const reviewSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    author: userSummarySchema.or(z.null()).meta({ description: 'Null is “Former member”.' }),
    rating: z.int(),
    text: z.string(),
    tags: z.array(reviewTagSchema),
    photoUrls: z.array(z.string()),
    photoIds: z.array(idSchema).optional().meta({ description: 'For the author only.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });

export const reviewPageSchema = createPageSchema('ReviewPage', reviewSchema);

export const reviewInputSchema = z
  .object({
    rating: z
      .int(RATING_MESSAGE)
      .min(limits.rating.min, RATING_MESSAGE)
      .max(limits.rating.max, RATING_MESSAGE),
    text: createTextSchema('Review', limits.reviewText).default(''),
    tags: z
      .array(reviewTagSchema)
      .overwrite(tags => reviewTagSchema.options.filter(tag => tags.includes(tag)))
      .default([]),
    photoIds: createPhotoIdsSchema(limits.reviewPhotos).default([]),
  })
  .meta({ id: 'ReviewInput' });

export type Review = z.infer<typeof reviewSchema>;
export type ReviewInput = z.infer<typeof reviewInputSchema>;
export type ReviewTag = z.infer<typeof reviewTagSchema>;
